import { randomUUID } from 'expo-crypto';

import type { MatchSummary, ProfileCard, ProfileDetail, SearchResult } from '../api/generated/schema';
import { createProfileCard } from './factories';
import { getPage, mockRoute } from './mockServer';
import { emitServerEvent } from './testApp';

export function createSearchResult(displayName: string): SearchResult {
  return { profile: createProfileCard({ displayName }), isSpotlight: false };
}

/** Returns results named "Member 1", "Member 2" and so on. */
export function createSearchResults(count: number): SearchResult[] {
  return Array.from({ length: count }, (_, index) => createSearchResult(`Member ${index + 1}`));
}

export function createMatch(profile: ProfileCard = createProfileCard()): MatchSummary {
  return { id: randomUUID(), profile, createdAt: new Date().toISOString(), hasConversation: false };
}

export function createProfileDetail(overrides: Partial<ProfileDetail> = {}): ProfileDetail {
  return {
    profile: {
      ...createProfileCard(),
      gender: 'woman',
      religion: 'catholic',
      education: 'undisclosed',
      hobbies: ['hiking', 'reading'],
      bio: 'Early riser.',
      photoKeys: ['first-photo', 'second-photo'],
    },
    inCommon: { leaning: null, religion: null, hobbies: [] },
    verdict: null,
    match: null,
    likesYou: null,
    ...overrides,
  };
}

/** Serves `results` in pages of `pageSize`, and returns the requests. */
export function mockSearch(path: '/discover/search' | '/swipe/candidates', results: SearchResult[], pageSize = 30) {
  return mockRoute('post', path, ({ body }) => getPage(results, body?.cursor, pageSize));
}

export function emitMatch(match: MatchSummary): Promise<void> {
  return emitServerEvent({ type: 'match.new', match });
}
