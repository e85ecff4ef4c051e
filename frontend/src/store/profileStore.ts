import { ApiError } from '../api/ApiError';
import type { OwnProfile, ProfileUpdate } from '../api/generated/schema';
import { saveProfile } from '../api/profile';
import { showToast } from '../utils/toast';
import { useConnectivityStore } from './connectivityStore';
import { defineOutboxKind, type OutboxEntry } from './outbox';
import { getMe, setMe, useMe } from './sessionStore';

async function sendProfile(update: ProfileUpdate): Promise<void> {
  setMe(await saveProfile(update));
}

const profileOutbox = defineOutboxKind<ProfileUpdate>({
  kind: 'profile',
  getQueueKey: () => 'profile',
  send: sendProfile,
  onRefused: ({ refusal }) =>
    showToast('Your profile changes weren’t saved.', { tone: 'error', detail: refusal?.text }),
});

/** Returns the newest edit that the server has not accepted: one that is queued or was refused. */
export function useUnsentEdit(): OutboxEntry<ProfileUpdate> | undefined {
  return profileOutbox.useEntries().at(-1);
}

export function discardRefusedEdits(): void {
  profileOutbox
    .getEntries()
    .filter((entry) => entry.refusal !== null)
    .forEach((entry) => profileOutbox.discard(entry.id));
}

/** Returns the values that an edit starts from, which are null during onboarding. */
export function getEditBaseline(): ProfileUpdate | null {
  return profileOutbox.getEntries().at(-1)?.payload ?? getMe()?.profile ?? null;
}

export function useEditBaseline(): ProfileUpdate | null {
  const { profile } = useMe();
  return useUnsentEdit()?.payload ?? profile;
}

/** Returns the member's profile with a queued edit applied. Only for screens that follow onboarding. */
export function useOwnProfile(): OwnProfile {
  const { profile } = useMe();
  const unsentEdit = useUnsentEdit();
  if (profile === null) throw new Error('useOwnProfile was called for an account without a profile');
  return unsentEdit?.refusal === null ? { ...profile, ...unsentEdit.payload } : profile;
}

/** Saves `update`, or queues it when the server is out of reach. Rejects with the `ApiError` of a refusal. */
export async function submitProfileEdit(update: ProfileUpdate): Promise<'saved' | 'queued'> {
  // Sending directly would let an older queued edit overwrite this one.
  const hasQueuedEdit = profileOutbox.getEntries().some((entry) => entry.refusal === null);
  const userId = getMe()?.userId;
  if (useConnectivityStore.getState().isOnline && !hasQueuedEdit) {
    try {
      await sendProfile(update);
      discardRefusedEdits();
      return 'saved';
    } catch (error) {
      // Sign-out aborts the request, and the edit must not reach the outbox of the next member.
      const isSameMember = getMe()?.userId === userId;
      if (!(error instanceof ApiError && error.isRetryable && isSameMember)) throw error;
    }
  }
  discardRefusedEdits();
  profileOutbox.enqueue(update);
  return 'queued';
}
