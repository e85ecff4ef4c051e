import { randomUUID } from 'expo-crypto';

import type { ChatMessage, Me, OwnProfile, ProfileCard } from '../api/generated/schema';

export function createOwnProfile(overrides: Partial<OwnProfile> = {}): OwnProfile {
  return {
    displayName: 'Daniel',
    birthDate: '1992-05-15',
    age: 34,
    gender: 'man',
    seeking: ['woman'],
    leaning: 'conservative',
    religion: 'protestant',
    education: 'bachelor',
    hobbies: ['hiking'],
    bio: 'Early riser.',
    photoKeys: ['own-photo'],
    hiddenPhotoKeys: [],
    geohash5: null,
    hideVisits: false,
    hideProfile: false,
    isUnderReview: false,
    ...overrides,
  };
}

export function createMe(overrides: Partial<Me> = {}): Me {
  return {
    userId: randomUUID(),
    status: 'active',
    suspensionReason: null,
    profile: createOwnProfile(),
    isUpgraded: false,
    subscription: null,
    limits: {
      minAge: 18,
      minDisplayNameLength: 2,
      maxDisplayNameLength: 30,
      maxBioLength: 500,
      maxHobbyCount: 10,
      maxPhotoCount: 6,
      maxMessageLength: 2000,
      maxReportNoteLength: 500,
    },
    supportEmail: 'support@porchlight.example',
    serverTime: new Date().toISOString(),
    ...overrides,
  };
}

export function createProfileCard(overrides: Partial<ProfileCard> = {}): ProfileCard {
  return {
    userId: randomUUID(),
    displayName: 'Grace',
    age: 30,
    leaning: 'conservative',
    photoKey: randomUUID(),
    distanceBand: null,
    ...overrides,
  };
}

export function createChatMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: randomUUID(),
    conversationId: randomUUID(),
    sequenceNumber: 1,
    senderId: randomUUID(),
    clientId: randomUUID(),
    kind: 'text',
    body: '',
    mediaKey: null,
    mediaWidth: null,
    mediaHeight: null,
    sentAt: new Date().toISOString(),
    readAt: null,
    isHidden: false,
    hasScamWarning: false,
    ...overrides,
  };
}
