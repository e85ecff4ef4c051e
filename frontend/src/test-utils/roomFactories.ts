import { randomUUID } from 'expo-crypto';

import type { ProfileCard, RoomChatMessage, RoomSummary } from '../api/generated/schema';

export const frontPorch: RoomSummary = {
  id: 'front-porch-id',
  name: 'Front Porch',
  topic: 'Come and say hello',
  banner: 'front_porch',
  memberCount: 48,
};

export function createRoomMessage(sender: ProfileCard, overrides: Partial<RoomChatMessage> = {}): RoomChatMessage {
  return {
    id: randomUUID(),
    roomId: frontPorch.id,
    senderId: sender.userId,
    clientId: randomUUID(),
    profile: sender,
    body: 'Evening, all.',
    at: new Date().toISOString(),
    ...overrides,
  };
}
