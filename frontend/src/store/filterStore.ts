import { getApplicableFilters, getWiderBand, type SearchFilters } from '../utils/searchFilters';
import { createMemberStore } from './memberStore';
import { getMe, useAccountStore, useMe, useSessionStore } from './sessionStore';

/** The filters that Discover and Swipe share. Those that do not apply now are kept for when they do again. */
const useFilterStore = createMemberStore<{ filters: SearchFilters }>({ filters: {} }, { name: 'filters' });

export function useSavedFilters(): SearchFilters {
  return useFilterStore((state) => state.filters);
}

export function useActiveFilters(): SearchFilters {
  return getApplicableFilters(useSavedFilters(), useMe());
}

export function getSavedFilters(): SearchFilters {
  return useFilterStore.getState().filters;
}

export function getActiveFilters(): SearchFilters {
  const me = getMe();
  return me === null ? {} : getApplicableFilters(getSavedFilters(), me);
}

export function saveFilters(filters: SearchFilters): void {
  useFilterStore.setState({ filters });
}

export function widenDistance(): void {
  const filters = getSavedFilters();
  saveFilters({ ...filters, distanceBand: getWiderBand(filters.distanceBand) });
}

/** Returns a string that changes with everything that decides a search's results, or null without a session. */
function getSearchKey(): string | null {
  const profile = getMe()?.profile;
  if (!profile || useSessionStore.getState().status !== 'signedIn') return null;
  return JSON.stringify([getActiveFilters(), profile.gender, profile.seeking, profile.geohash5]);
}

/** Calls `listener` when, within a session, a change of the filters or the account outdates all search results. */
export function onSearchChange(listener: () => void): void {
  let searchKey = getSearchKey();
  function compareSearchKey(): void {
    const previousKey = searchKey;
    searchKey = getSearchKey();
    if (previousKey !== null && searchKey !== null && searchKey !== previousKey) listener();
  }
  useFilterStore.subscribe(compareSearchKey);
  useAccountStore.subscribe(compareSearchKey);
  useSessionStore.subscribe(compareSearchKey);
}
