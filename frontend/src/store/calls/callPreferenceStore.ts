import { ApiError } from '../../api/ApiError';
import { fetchCallPreferences, saveCallPreferences } from '../../api/calls';
import type { CallPreferences } from '../../api/generated/schema';
import { createMemberStore } from '../memberStore';

export const useCallPreferenceStore = createMemberStore<CallPreferences>(
  { isContactsOnly: false },
  { name: 'callPreferences' },
);

/** The cached preferences stay in use if the request fails. */
export async function refreshCallPreferences(): Promise<void> {
  try {
    useCallPreferenceStore.setState(await fetchCallPreferences());
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
}

export async function setIsContactsOnly(isContactsOnly: boolean): Promise<void> {
  useCallPreferenceStore.setState(await saveCallPreferences({ isContactsOnly }));
}
