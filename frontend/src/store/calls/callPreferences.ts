import { fetchCallPreferences, saveCallPreferences } from '../../api/calls';
import { createCachedValue } from '../cachedValue';

export const callPreferences = createCachedValue('callPreferences', fetchCallPreferences);

export async function setIsContactsOnly(isContactsOnly: boolean): Promise<void> {
  callPreferences.setValue(await saveCallPreferences({ isContactsOnly }));
}
