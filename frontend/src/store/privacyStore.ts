import { getErrorText } from '../api/errorText';
import type { PrivacyUpdate } from '../api/generated/schema';
import { putPrivacy } from '../api/privacy';
import { showToast } from '../utils/toast';
import { getMe, setMe, useAccountStore } from './sessionStore';

/** Whether a privacy flag has outlasted the subscription. The server then refuses to list or open profiles. */
export function useIsBrowsingLocked(): boolean {
  return useAccountStore(({ me }) => !me?.isUpgraded && Boolean(me?.profile?.hideVisits || me?.profile?.hideProfile));
}

/** Saves `changes` and returns whether that succeeded. It is never queued: a member must know if they are hidden. */
export async function savePrivacy(changes: Partial<PrivacyUpdate>): Promise<boolean> {
  const profile = getMe()?.profile;
  if (!profile) return false;
  try {
    setMe(await putPrivacy({ hideVisits: profile.hideVisits, hideProfile: profile.hideProfile, ...changes }));
    return true;
  } catch (error) {
    showToast('Your privacy settings didn’t change.', { tone: 'error', detail: getErrorText(error) });
    return false;
  }
}
