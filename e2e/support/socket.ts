import type { Page } from '@playwright/test';

import type { ClientEvent, ServerEvent } from '../../frontend/src/api/generated/schema';

export interface SocketClient {
  /** Sends `event` and resolves on the next event of `responseType`, with the same `clientId` if `event` has one. */
  sendAndWait(event: ClientEvent, responseType: ServerEvent['type']): Promise<void>;
  listReceivedEvents(): Promise<ServerEvent[]>;
  close(): Promise<void>;
}

interface Connection {
  socket: WebSocket;
  receivedEvents: ServerEvent[];
}

interface SocketRequest {
  event: ClientEvent;
  responseType: ServerEvent['type'];
}

/** Runs in the browser. */
function openConnection(url: string): Promise<Connection> {
  return new Promise((resolve, reject) => {
    const socket = new WebSocket(url);
    const receivedEvents: ServerEvent[] = [];
    socket.addEventListener('message', ({ data }) => receivedEvents.push(JSON.parse(data)));
    socket.onopen = () => resolve({ socket, receivedEvents });
    socket.onerror = () => reject(new Error(`cannot connect to url=${url}`));
  });
}

/** Runs in the browser. */
function sendRequest({ socket }: Connection, { event, responseType }: SocketRequest): Promise<void> {
  return new Promise((resolve, reject) => {
    socket.onclose = ({ code }) => reject(new Error(`the socket closed with code=${code} before ${responseType}`));
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      const response: ServerEvent = JSON.parse(data);
      // Events carry the id at different depths, and a UUID cannot occur in a frame by chance.
      const hasSameClientId = !('clientId' in event) || data.includes(event.clientId);
      if (response.type === 'error') reject(new Error(`${event.type} was refused: ${response.error.message}`));
      if (response.type === responseType && hasSameClientId) resolve();
    };
    socket.send(JSON.stringify(event));
  });
}

/** Authenticates a socket with `token`, without the app. `page` holds it, because Node 20 has no WebSocket client. */
export async function connectSocket(page: Page, apiUrl: string, token: string): Promise<SocketClient> {
  const connection = await page.evaluateHandle(openConnection, `${apiUrl.replace('http', 'ws')}/ws`);
  const client: SocketClient = {
    sendAndWait: (event, responseType) => connection.evaluate(sendRequest, { event, responseType }),
    listReceivedEvents: () => connection.evaluate(({ receivedEvents }) => receivedEvents),
    close: () => connection.evaluate(({ socket }) => socket.close()),
  };
  await client.sendAndWait({ type: 'auth', token }, 'auth.ok');
  return client;
}
