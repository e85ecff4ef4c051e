import Constants from 'expo-constants';

import { createDeviceServices } from '../../src/services/device/createDeviceServices';
import type { Services } from '../../src/services/services';
import { getDevApiUrl } from './devApiUrl';
import { fakeBilling } from './fakeBilling';
import { fakePush } from './fakePush';

export function createPhoneServices(): Services {
  const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return { ...createDeviceServices(getDevApiUrl(metroHostname)), billing: fakeBilling, push: fakePush };
}
