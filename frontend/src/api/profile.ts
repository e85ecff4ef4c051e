import { request } from './client';
import type { Me, ProfileUpdate } from './generated/schema';

export function saveProfile(update: ProfileUpdate): Promise<Me> {
  return request('put', '/me/profile', { body: update });
}

/** A null `geohash5` removes the member's location. */
export function saveLocation(geohash5: string | null): Promise<Me> {
  return request('put', '/me/location', { body: { geohash5 } });
}
