import * as Location from 'expo-location';

import { POSITION_TIMEOUT_MS } from '../services/deviceLocation';
import { createOwnProfile } from '../test-utils/factories';
import { mockRoute, type MockRequest } from '../test-utils/mockServer';
import { advanceTime, goOffline, goOnline, runAndSettle, setUpTestApp, signIn } from '../test-utils/testApp';
import { setIsAppActive } from './connectivityStore';
import { locateDevice, queueLocation } from './locationStore';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const NASHVILLE = { latitude: 36.1627, longitude: -86.7816, geohash5: 'dn6m9' };
const DALLAS = { latitude: 32.7767, longitude: -96.797, geohash5: '9vg4m' };

const mockLocation = jest.requireMock<Record<keyof typeof Location, jest.Mock>>('expo-location');

function setPermission(status: string): void {
  mockLocation.getForegroundPermissionsAsync.mockResolvedValue({ status });
  mockLocation.requestForegroundPermissionsAsync.mockResolvedValue({ status });
}

function setPosition(coords: typeof NASHVILLE): void {
  mockLocation.getCurrentPositionAsync.mockResolvedValue({ coords });
}

async function signInAt(geohash5: string | null): Promise<MockRequest[]> {
  const me = await signIn({ profile: createOwnProfile({ geohash5 }) });
  return mockRoute('put', '/me/location', ({ body }) => ({ ...me, profile: createOwnProfile(body) }));
}

function returnToForeground(): Promise<void> {
  return runAndSettle(() => setIsAppActive(true));
}

setUpTestApp();

beforeEach(() => {
  setPermission('granted');
  setPosition(NASHVILLE);
});

test('a member who moved sends only the new geohash', async () => {
  const requests = await signInAt(NASHVILLE.geohash5);
  setPosition(DALLAS);

  await returnToForeground();

  expect(requests.map(({ body }) => body)).toEqual([{ geohash5: DALLAS.geohash5 }]);
});

test('a member who has not moved sends nothing', async () => {
  const requests = await signInAt(NASHVILLE.geohash5);

  await returnToForeground();

  expect(requests).toEqual([]);
});

test('revoking the permission removes the location', async () => {
  const requests = await signInAt(NASHVILLE.geohash5);
  setPermission('denied');

  await returnToForeground();

  expect(requests.map(({ body }) => body)).toEqual([{ geohash5: null }]);
});

test('a device that never had the permission leaves the location unchanged', async () => {
  setPermission('denied');
  const requests = await signInAt(NASHVILLE.geohash5);

  await returnToForeground();

  expect(requests).toEqual([]);
});

test('the position is not read while sharing is off', async () => {
  await signInAt(null);

  await returnToForeground();

  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('turning sharing off while offline is not undone by a later move', async () => {
  const requests = await signInAt(NASHVILLE.geohash5);
  await goOffline();
  queueLocation(null);
  setPosition(DALLAS);

  await goOnline();

  expect(requests.map(({ body }) => body)).toEqual([{ geohash5: null }]);
});

test('a position that never arrives times out', async () => {
  mockLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = locateDevice();
  await advanceTime(POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unavailable' });
});
