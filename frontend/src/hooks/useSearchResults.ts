import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { SearchResult } from '../api/generated/schema';
import type { CachedList } from '../store/cachedList';
import { useCachedList, type CachedListResult } from './useCachedList';

/** Ranks change with every request, so regaining focus refreshes `list` only if it has nobody left to show. */
export function useSearchResults(list: CachedList<SearchResult>): CachedListResult<SearchResult> {
  const results = useCachedList(list, { isRefreshedOnFocus: false });

  useFocusEffect(
    useCallback(() => {
      const { items, activeRequest } = list.getState();
      if (items.length === 0 && activeRequest === null) void list.refresh();
    }, [list]),
  );

  return results;
}
