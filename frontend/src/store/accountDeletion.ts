import { ApiError } from '../api/ApiError';
import { deleteMe } from '../api/personalData';
import { onSocketStatusChange } from '../api/socket';
import { showToast } from '../utils/toast';
import { createMemberStore, waitForPersistence } from './memberStore';
import { clearSession, useSessionStore } from './sessionStore';

/** Set while a request may have deleted the account without its response arriving. */
const useDeletionStore = createMemberStore({ isOutcomeUnknown: false }, { name: 'accountDeletion' });

/** Deletes the account and everything on this device. Rejects with an `ApiError` if the server refuses. */
export async function deleteAccount(): Promise<void> {
  useDeletionStore.setState({ isOutcomeUnknown: true });
  await waitForPersistence();
  try {
    await deleteMe();
  } catch (error) {
    if (error instanceof ApiError && !error.isRetryable) useDeletionStore.setState({ isOutcomeUnknown: false });
    throw error;
  }
  await clearSession();
  showToast('Your account is deleted.', { detail: 'Thank you for stopping by.' });
}

export function subscribeToDeletionOutcome(): void {
  // A 401 normally keeps the caches. After a deletion request it means that the account is gone.
  useSessionStore.subscribe(({ status }, previous) => {
    const hasSessionEnded = status === 'signedOut' && previous.status !== 'signedOut';
    if (hasSessionEnded && useDeletionStore.getState().isOutcomeUnknown) void clearSession();
  });
  onSocketStatusChange((isConnected) => {
    if (isConnected) useDeletionStore.setState({ isOutcomeUnknown: false });
  });
}
