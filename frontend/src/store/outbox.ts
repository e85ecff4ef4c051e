import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import { ApiError, type ApiErrorCode } from '../api/ApiError';
import { getErrorText } from '../api/errorText';
import { getRetryDelayMs } from '../utils/backoff';
import { onResync, useConnectivityStore } from './connectivityStore';
import { createMemberStore, waitForPersistence } from './memberStore';
import { useSessionStore } from './sessionStore';

export interface OutboxEntry<Payload = unknown> {
  /** A UUID that is the same for every attempt, so it serves as the client id of the write. */
  id: string;
  kind: string;
  queueKey: string;
  payload: Payload;
  createdAt: string;
  /** Set when the server refused the entry, which then waits for `retry` or `discard`. */
  refusal: { code: ApiErrorCode | null; text: string } | null;
}

interface OutboxKindOptions<Payload> {
  kind: string;
  /** Entries with the same key are sent one at a time and in order, whatever their kind. */
  getQueueKey(payload: Payload): string;
  /** Resolves on acknowledgement. It can run more than once for an entry, so the write must be idempotent. */
  send(payload: Payload, entryId: string): Promise<void>;
  /** Entries of a priority kind are sent before all others. */
  isPriority?: boolean;
  /** Called after a refusal is recorded, for kinds whose entries are not on screen. */
  onRefused?(entry: OutboxEntry<Payload>, error: unknown): void;
  /** Called after an entry is acknowledged or discarded. */
  onRemoved?(payload: Payload): void;
}

export interface OutboxKind<Payload> {
  /** Stores the write and returns its entry id. It is sent as soon as the server is reachable. */
  enqueue(payload: Payload): string;
  getEntries(): OutboxEntry<Payload>[];
  useEntries(): OutboxEntry<Payload>[];
  /** Saves progress, such as the key of a finished upload, for later attempts. */
  updatePayload(entryId: string, payload: Payload): void;
  /** Moves a refused entry to the end of its queue, with the same id. */
  retry(entryId: string): void;
  discard(entryId: string): void;
}

/** The progress of a queue in this run of the app. */
interface QueueState {
  isSending: boolean;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

const useOutboxStore = createMemberStore<{ entries: OutboxEntry[] }>({ entries: [] }, { name: 'outbox' });
const optionsByKind = new Map<string, OutboxKindOptions<unknown>>();
const queueStates = new Map<string, QueueState>();
let resyncCount = 0;

function updateEntries(update: (entries: OutboxEntry[]) => OutboxEntry[]): void {
  useOutboxStore.setState(({ entries }) => ({ entries: update(entries) }));
}

function updateEntry(entryId: string, changes: Partial<OutboxEntry>): void {
  updateEntries((entries) => entries.map((entry) => (entry.id === entryId ? { ...entry, ...changes } : entry)));
}

function removeEntry(entryId: string): void {
  const removedEntry = findEntry(entryId);
  if (removedEntry === undefined) return;
  updateEntries((entries) => entries.filter((entry) => entry !== removedEntry));
  optionsByKind.get(removedEntry.kind)?.onRemoved?.(removedEntry.payload);
}

function findEntry(entryId: string): OutboxEntry | undefined {
  return useOutboxStore.getState().entries.find((entry) => entry.id === entryId);
}

function scheduleRetry(queue: QueueState): void {
  queue.failureCount += 1;
  queue.retryTimer = setTimeout(() => {
    queue.retryTimer = undefined;
    flushOutbox();
  }, getRetryDelayMs(queue.failureCount));
}

async function sendEntry(entry: OutboxEntry, options: OutboxKindOptions<unknown>): Promise<void> {
  const queue = queueStates.get(entry.queueKey) ?? { isSending: false, failureCount: 0 };
  if (queue.isSending) return;
  queue.isSending = true;
  queueStates.set(entry.queueKey, queue);
  // The end of a session drops the queue state, and with it the outcome of this attempt.
  const isCurrent = () => queueStates.get(entry.queueKey) === queue;
  const initialResyncCount = resyncCount;

  try {
    await waitForPersistence();
    if (isCurrent() && findEntry(entry.id)) await options.send(entry.payload, entry.id);
    if (!isCurrent()) return;
    queueStates.delete(entry.queueKey);
    removeEntry(entry.id);
  } catch (error) {
    if (!isCurrent()) return;
    queue.isSending = false;
    if (error instanceof ApiError && error.isRetryable) {
      // A failure that predates the current connection is no reason to wait.
      if (resyncCount === initialResyncCount) scheduleRetry(queue);
    } else {
      const refusal = { code: error instanceof ApiError ? error.code : null, text: getErrorText(error) };
      queueStates.delete(entry.queueKey);
      updateEntry(entry.id, { refusal });
      options.onRefused?.({ ...entry, refusal }, error);
    }
  }
  flushOutbox();
}

/** Returns the first unrefused entry of each queue that is not waiting for a retry. */
function getQueueHeads(): OutboxEntry[] {
  const headsByQueueKey = new Map<string, OutboxEntry>();
  for (const entry of useOutboxStore.getState().entries) {
    if (entry.refusal === null && !headsByQueueKey.has(entry.queueKey)) headsByQueueKey.set(entry.queueKey, entry);
  }
  return [...headsByQueueKey.values()].filter((entry) => queueStates.get(entry.queueKey)?.retryTimer === undefined);
}

function flushOutbox(): void {
  if (useSessionStore.getState().status !== 'signedIn' || !useConnectivityStore.getState().isOnline) return;
  const heads = getQueueHeads();
  const priorityHeads = heads.filter((entry) => optionsByKind.get(entry.kind)?.isPriority);
  for (const entry of priorityHeads.length > 0 ? priorityHeads : heads) {
    const options = optionsByKind.get(entry.kind);
    if (options) void sendEntry(entry, options);
  }
}

function cancelRetryTimers(): void {
  for (const queue of queueStates.values()) {
    clearTimeout(queue.retryTimer);
    queue.retryTimer = undefined;
  }
}

export function subscribeOutboxToConnectivity(): void {
  onResync(() => {
    resyncCount += 1;
    cancelRetryTimers();
    flushOutbox();
  });
  useConnectivityStore.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) flushOutbox();
  });
  useSessionStore.subscribe(() => {
    cancelRetryTimers();
    queueStates.clear();
    flushOutbox();
  });
}

/** Registers a kind of write that survives being offline and a restart. Call it at the top level of a store file. */
export function defineOutboxKind<Payload>(options: OutboxKindOptions<Payload>): OutboxKind<Payload> {
  const { kind, getQueueKey } = options;
  optionsByKind.set(kind, options);
  const isOwnEntry = (entry: OutboxEntry): entry is OutboxEntry<Payload> => entry.kind === kind;

  function appendEntry(entry: OutboxEntry): void {
    updateEntries((entries) => [...entries.filter(({ id }) => id !== entry.id), entry]);
    flushOutbox();
  }

  return {
    enqueue(payload) {
      const id = randomUUID();
      const createdAt = new Date().toISOString();
      appendEntry({ id, kind, queueKey: getQueueKey(payload), payload, createdAt, refusal: null });
      return id;
    },
    getEntries: () => useOutboxStore.getState().entries.filter(isOwnEntry),
    useEntries: () => useOutboxStore(useShallow(({ entries }) => entries.filter(isOwnEntry))),
    updatePayload: (entryId, payload) => updateEntry(entryId, { payload }),
    retry(entryId) {
      const entry = findEntry(entryId);
      if (entry?.refusal) appendEntry({ ...entry, createdAt: new Date().toISOString(), refusal: null });
    },
    discard(entryId) {
      removeEntry(entryId);
      flushOutbox();
    },
  };
}
