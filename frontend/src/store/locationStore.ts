import { saveLocation } from '../api/profile';
import { getLocationPermission, readGeohash, requestLocationPermission } from '../services/deviceLocation';
import { onResync } from './connectivityStore';
import { createMemberStore } from './memberStore';
import { defineOutboxKind } from './outbox';
import { getMe, setMe, useMe } from './sessionStore';

export type LocateResult = { status: 'located'; geohash5: string } | { status: 'denied' | 'unavailable' };

/** Tells a revoked permission from a device that never had it, which must not erase what another device shared. */
const usePermissionStore = createMemberStore({ wasGranted: false }, { name: 'locationPermission' });

const locationOutbox = defineOutboxKind<{ geohash5: string | null }>({
  kind: 'location',
  getQueueKey: () => 'location',
  send: async ({ geohash5 }) => setMe(await saveLocation(geohash5)),
  // A refused geohash is stale by the time the daily limit lifts, and `syncLocation` then reads a new one.
  onRefused: (entry) => locationOutbox.discard(entry.id),
});

function getGeohash(): string | null {
  const queuedEntry = locationOutbox.getEntries().at(-1);
  return queuedEntry ? queuedEntry.payload.geohash5 : (getMe()?.profile?.geohash5 ?? null);
}

export function useIsLocationShared(): boolean {
  const { profile } = useMe();
  const queuedEntry = locationOutbox.useEntries().at(-1);
  return Boolean(queuedEntry ? queuedEntry.payload.geohash5 : profile?.geohash5);
}

/** Queues `geohash5`, or the removal of the location for null. Earlier entries are dropped, to keep no history. */
export function queueLocation(geohash5: string | null): void {
  locationOutbox.getEntries().forEach((entry) => locationOutbox.discard(entry.id));
  locationOutbox.enqueue({ geohash5 });
}

/** Asks for the permission if necessary, and reads the device's geohash. */
export async function locateDevice(): Promise<LocateResult> {
  if ((await requestLocationPermission()) !== 'granted') return { status: 'denied' };
  usePermissionStore.setState({ wasGranted: true });
  const geohash5 = await readGeohash();
  return geohash5 === null ? { status: 'unavailable' } : { status: 'located', geohash5 };
}

/** Shares the current location at the member's request. Rejects with an `ApiError` if the server does not accept it. */
export async function shareLocation(): Promise<LocateResult['status']> {
  const userId = getMe()?.userId;
  const result = await locateDevice();
  if (result.status === 'located' && getMe()?.userId === userId) {
    const me = await saveLocation(result.geohash5);
    locationOutbox.getEntries().forEach((entry) => locationOutbox.discard(entry.id));
    setMe(me);
  }
  return result.status;
}

/** Follows a member who shares a location when they move or revoke the permission. It never prompts. */
async function syncLocation(): Promise<void> {
  const userId = getMe()?.userId;
  const isStillShared = () => getMe()?.userId === userId && getGeohash() !== null;
  if (!isStillShared()) return;

  const permission = await getLocationPermission();
  if (!isStillShared()) return;
  if (permission === 'denied' && usePermissionStore.getState().wasGranted) {
    usePermissionStore.setState({ wasGranted: false });
    queueLocation(null);
  } else if (permission === 'granted') {
    usePermissionStore.setState({ wasGranted: true });
    const geohash5 = await readGeohash();
    if (geohash5 !== null && isStillShared() && geohash5 !== getGeohash()) queueLocation(geohash5);
  }
}

export function subscribeLocationToResync(): void {
  onResync(() => void syncLocation());
}
