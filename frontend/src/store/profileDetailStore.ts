import { hasErrorCode } from '../api/ApiError';
import { fetchProfileDetail } from '../api/discover';
import type { ProfileDetail } from '../api/generated/schema';
import { createCachedListGroup, type Page } from './cachedList';
import { onMatchChange } from './matchStore';
import { getMemberId, refreshIfUsed } from './memberLists';
import { onMemberRemoved } from './memberRemoval';
import { getPendingVerdicts, onVerdictChange, onVerdictRefused } from './verdictStore';

async function fetchDetailPage(userId: string): Promise<Page<ProfileDetail>> {
  const pendingVerdict = getPendingVerdicts().get(userId);
  try {
    const detail = await fetchProfileDetail(userId);
    const verdict = pendingVerdict === undefined ? detail.verdict : pendingVerdict;
    return { items: [{ ...detail, verdict, match: verdict === 'hot' ? detail.match : null }], nextCursor: null };
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return { items: [], nextCursor: null };
    throw error;
  }
}

/** A list for each user id, which holds that member's profile or is empty when the profile is unavailable. */
export const profileDetailLists = createCachedListGroup<ProfileDetail>({
  name: 'profileDetails',
  fetchPage: (_cursor, userId) => fetchDetailPage(userId),
  getItemId: getMemberId,
});

function updateDetail(userId: string, changes: Partial<ProfileDetail>): void {
  profileDetailLists.getList(userId).updateItems((details) => details.map((detail) => ({ ...detail, ...changes })));
}

export function subscribeToProfileDetailEvents(): void {
  onVerdictChange(({ userId, verdict }) => updateDetail(userId, { verdict }));
  onVerdictRefused(({ userId }) => refreshIfUsed(profileDetailLists.getList(userId)));
  onMatchChange(({ userId, match }) => updateDetail(userId, match ? { match, verdict: 'hot' } : { match: null }));
  onMemberRemoved((userId) => profileDetailLists.getList(userId).updateItems(() => []));
}
