import { ApiError } from '../api/ApiError';
import type { ScamWarningItem } from '../api/generated/schema';
import { deleteScamWarning, fetchScamWarnings } from '../api/safety';
import { subscribe } from '../api/socket';
import { onResync } from './connectivityStore';
import { createMemberStore } from './memberStore';
import { defineOutboxKind } from './outbox';

const useScamWarningStore = createMemberStore<{ warnings: ScamWarningItem[]; acknowledgedIds: string[] }>({
  warnings: [],
  acknowledgedIds: [],
});

const acknowledgementOutbox = defineOutboxKind<string>({
  kind: 'scamWarningAcknowledgement',
  getQueueKey: (warningId) => `scamWarning:${warningId}`,
  send: (warningId) => deleteScamWarning(warningId),
  onRefused: ({ id }) => acknowledgementOutbox.discard(id),
});

/** The server keeps a warning until it is acknowledged, so one that a request misses arrives with the next. */
async function refreshScamWarnings(): Promise<void> {
  try {
    useScamWarningStore.setState({ warnings: (await fetchScamWarnings()).items });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
}

export function useNextScamWarning(): ScamWarningItem | undefined {
  return useScamWarningStore(({ warnings, acknowledgedIds }) =>
    warnings.find(({ id }) => !acknowledgedIds.includes(id)),
  );
}

export function acknowledgeScamWarning(warningId: string): void {
  useScamWarningStore.setState(({ acknowledgedIds }) => ({ acknowledgedIds: [...acknowledgedIds, warningId] }));
  acknowledgementOutbox.enqueue(warningId);
}

export function subscribeToScamWarnings(): void {
  subscribe('scam_warning.new', () => void refreshScamWarnings());
  onResync(() => void refreshScamWarnings());
}
