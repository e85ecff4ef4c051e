import type { APIRequestContext } from '@playwright/test';

import type { ProfileUpdate } from '../../frontend/src/api/generated/schema';

/** The fields of `MemberTemplate` in backend/dev/members.py. */
export interface MemberFields extends Partial<Omit<ProfileUpdate, 'photoKeys'>> {
  email?: string;
  /** Names of seed images, such as `woman-03` and `scene-01`. */
  photos?: string[];
  geohash5?: string;
  hideVisits?: boolean;
  hideProfile?: boolean;
  hasProfile?: boolean;
  isUpgraded?: boolean;
  isModerator?: boolean;
  accountAgeDays?: number;
  inactiveMinutes?: number;
}

export interface Member {
  userId: string;
  token: string;
  /** Calls the API as this member, and throws unless the response is a success. */
  api: APIRequestContext;
}
