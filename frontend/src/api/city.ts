import { randomUUID } from 'expo-crypto';

import { request } from './client';
import type { CityLocationPage } from './generated/schema';
import { sendAndWait } from './socket';

export function fetchCityLocations(): Promise<CityLocationPage> {
  return request('get', '/city/locations');
}

/** Resolves when the server has delivered the bubble. */
export async function sendBubble(body: string): Promise<void> {
  const clientId = randomUUID();
  await sendAndWait({ type: 'city.say', clientId, body }, 'city.bubble', (bubble) => bubble.clientId === clientId);
}
