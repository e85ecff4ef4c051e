import { getServices, type SocketConnection } from '../services/services';
import { getRetryDelayMs } from '../utils/backoff';
import { createEmitter, type Unsubscribe } from '../utils/createEmitter';
import { ApiError } from './ApiError';
import { getCredentials } from './credentials';
import type { ClientEvent, ServerEvent } from './generated/schema';

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;
const SUSPENDED_CLOSE_CODE = 4403;

export type ServerEventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;

const eventEmitter = createEmitter<ServerEvent>();
const statusEmitter = createEmitter<boolean>();

let isStarted = false;
let isNetworkAvailable = true;
let connection: SocketConnection | null = null;
let isAuthenticated = false;
let failureCount = 0;
/** The one pending step: a reconnection, a heartbeat, or the deadline for a response. */
let timer: ReturnType<typeof setTimeout> | undefined;

function scheduleStep(callback: () => void, delayMs: number): void {
  clearTimeout(timer);
  timer = setTimeout(callback, delayMs);
}

function closeConnection(): void {
  clearTimeout(timer);
  connection?.close();
  connection = null;
  if (isAuthenticated) {
    isAuthenticated = false;
    statusEmitter.emit(false);
  }
}

function reconnectWithBackoff(): void {
  closeConnection();
  failureCount += 1;
  scheduleStep(openConnection, getRetryDelayMs(failureCount));
}

// Android has no read timeout, so only a missing response reveals a dead connection.
function sendHeartbeat(): void {
  scheduleStep(reconnectWithBackoff, RESPONSE_TIMEOUT_MS);
  send({ type: 'ping' });
}

function handleFrame(frame: string): void {
  const event: ServerEvent = JSON.parse(frame);
  scheduleStep(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  if (event.type === 'auth.ok') {
    isAuthenticated = true;
    failureCount = 0;
    statusEmitter.emit(true);
  }
  eventEmitter.emit(event);
}

function handleClose(code: number): void {
  if (code === UNAUTHORIZED_CLOSE_CODE) {
    stopSocket();
    getCredentials().onUnauthorized();
    return;
  }
  reconnectWithBackoff();
  if (code === SUSPENDED_CLOSE_CODE) getCredentials().onSuspended();
}

function openConnection(): void {
  const token = getCredentials().getToken();
  if (!isStarted || !isNetworkAvailable || connection !== null || token === null) return;
  const { apiUrl, openSocket } = getServices();
  const authEvent: ClientEvent = { type: 'auth', token };
  scheduleStep(reconnectWithBackoff, RESPONSE_TIMEOUT_MS);
  connection = openSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`, {
    onOpen: () => connection?.send(JSON.stringify(authEvent)),
    onFrame: handleFrame,
    onClose: handleClose,
  });
}

/** Connects, and keeps reconnecting until `stopSocket`. */
export function startSocket(): void {
  if (isStarted) return;
  isStarted = true;
  failureCount = 0;
  openConnection();
}

export function stopSocket(): void {
  isStarted = false;
  closeConnection();
}

export function setSocketNetworkAvailable(isAvailable: boolean): void {
  isNetworkAvailable = isAvailable;
  failureCount = 0;
  if (isAvailable) {
    openConnection();
  } else {
    closeConnection();
  }
}

/** Checks the connection, or reconnects, without waiting for timers that stopped in the background. */
export function verifySocket(): void {
  if (isAuthenticated) {
    sendHeartbeat();
  } else {
    openConnection();
  }
}

export function onSocketStatusChange(listener: (isConnected: boolean) => void): Unsubscribe {
  return statusEmitter.subscribe(listener);
}

function hasType<Type extends ServerEvent['type']>(event: ServerEvent, type: Type): event is ServerEventOf<Type> {
  return event.type === type;
}

export function subscribe<Type extends ServerEvent['type']>(
  type: Type,
  listener: (event: ServerEventOf<Type>) => void,
): Unsubscribe {
  return eventEmitter.subscribe((event) => {
    if (hasType(event, type)) listener(event);
  });
}

/** Returns false, and sends nothing, while the socket is disconnected. */
export function send(event: ClientEvent): boolean {
  if (connection === null || !isAuthenticated) return false;
  connection.send(JSON.stringify(event));
  return true;
}

/**
 * Sends `event` and resolves with the first event of `responseType` that satisfies `isResponse`. Rejects with an
 * `ApiError` on an `error` event with the same `clientId`, on disconnection, and after `RESPONSE_TIMEOUT_MS`.
 */
export function sendAndWait<Type extends ServerEvent['type']>(
  event: ClientEvent & { clientId: string },
  responseType: Type,
  isResponse: (response: ServerEventOf<Type>) => boolean,
): Promise<ServerEventOf<Type>> {
  const subscriptions: Unsubscribe[] = [];
  const response = new Promise<ServerEventOf<Type>>((resolve, reject) => {
    const rejectAsUnreachable = (reason: string) => reject(ApiError.createUnreachable(`${event.type}: ${reason}`));
    const timeout = setTimeout(
      () => rejectAsUnreachable(`no ${responseType} within RESPONSE_TIMEOUT_MS=${RESPONSE_TIMEOUT_MS}`),
      RESPONSE_TIMEOUT_MS,
    );
    subscriptions.push(
      () => clearTimeout(timeout),
      subscribe(responseType, (candidate) => {
        if (isResponse(candidate)) resolve(candidate);
      }),
      subscribe('error', ({ error, status, clientId }) => {
        if (clientId === event.clientId) reject(new ApiError(error, status));
      }),
      onSocketStatusChange(() => rejectAsUnreachable('the socket closed before the response')),
    );
    if (!send(event)) rejectAsUnreachable('the socket is not connected');
  });
  return response.finally(() => subscriptions.forEach((unsubscribe) => unsubscribe()));
}
