import type { ProfileUpdate } from '../api/generated/schema';
import { saveProfile } from '../api/profile';
import { queueLocation } from './locationStore';
import { clearDraft } from './profileDraftStore';
import { setMe } from './sessionStore';

/** Creates the profile, after which the navigator shows the tabs. Rejects with an `ApiError` and keeps the draft. */
export async function completeOnboarding(update: ProfileUpdate, geohash5: string | null): Promise<void> {
  setMe(await saveProfile(update));
  clearDraft();
  if (geohash5 !== null) queueLocation(geohash5);
}
