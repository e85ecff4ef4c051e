import { fetchAds, searchMembers } from '../api/discover';
import type { AdCard, SearchResult } from '../api/generated/schema';
import { createCachedList } from './cachedList';
import { onEntitlementChange } from './entitlement';
import { getActiveFilters, onSearchChange } from './filterStore';
import { getMemberId, reloadList, removeMember } from './memberLists';
import { onMemberRemoved } from './memberRemoval';

export interface ScheduledAd extends AdCard {
  cellInterval: number;
}

export const discoverList = createCachedList<SearchResult>({
  name: 'discover',
  fetchPage: (cursor) => searchMembers({ ...getActiveFilters(), cursor }),
  getItemId: getMemberId,
});

export const adList = createCachedList<ScheduledAd>({
  name: 'ads',
  async fetchPage() {
    const { items, nextCursor, cellInterval } = await fetchAds();
    return { items: items.map((ad) => ({ ...ad, cellInterval })), nextCursor };
  },
  getItemId: ({ id }) => id,
});

export function subscribeToDiscoverEvents(): void {
  onSearchChange(() => reloadList(discoverList));
  onMemberRemoved((userId) => removeMember(discoverList, userId));
  onEntitlementChange(() => reloadList(adList));
}
