import * as Location from 'expo-location';
import { encode } from 'ngeohash';

const GEOHASH_LENGTH = 5;
export const POSITION_TIMEOUT_MS = 8_000;

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export async function getLocationPermission(): Promise<LocationPermission> {
  return (await Location.getForegroundPermissionsAsync()).status;
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  return (await Location.requestForegroundPermissionsAsync()).status;
}

/**
 * Returns the device's geohash, or null if no position is available within POSITION_TIMEOUT_MS.
 * Coordinates never leave this function.
 */
export async function readGeohash(): Promise<string | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  try {
    const position = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false }),
      timeout,
    ]);
    return position && encode(position.coords.latitude, position.coords.longitude, GEOHASH_LENGTH);
  } catch {
    // expo-location rejects when the system's location services are off.
    return null;
  } finally {
    clearTimeout(timer);
  }
}
