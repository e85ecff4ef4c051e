import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import type { CachedList, ListState } from '../store/cachedList';
import { onResync } from '../store/connectivityStore';

export interface CachedListResult<Item> extends ListState<Item> {
  /** True during `refresh` only, so that a background refresh shows no spinner. */
  isRefreshing: boolean;
  refresh(): Promise<void>;
  loadMore(): Promise<void>;
}

interface Options {
  /** Set to false for a list whose order changes with every request, and would jump under the reader. */
  isRefreshedOnFocus?: boolean;
}

/** Subscribes to `list` without loading it. */
export function useListState<Item>(list: CachedList<Item>): ListState<Item> {
  return useSyncExternalStore(list.subscribe, list.getState);
}

/** Returns the cached items at once, and refreshes them when the screen gains focus or the connection returns. */
export function useCachedList<Item>(
  list: CachedList<Item>,
  { isRefreshedOnFocus = true }: Options = {},
): CachedListResult<Item> {
  const state = useListState(list);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshIfStale = useCallback(() => {
    const { pageCount, activeRequest, failure } = list.getState();
    // A refresh keeps only the first page, which would lose the position of a reader who has scrolled further.
    const isStale = pageCount === 0 || (pageCount === 1 && (isRefreshedOnFocus || failure !== null));
    if (isStale && activeRequest === null) void list.refresh();
  }, [list, isRefreshedOnFocus]);

  useFocusEffect(refreshIfStale);
  useEffect(() => onResync(refreshIfStale), [refreshIfStale]);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await list.refresh();
    setIsRefreshing(false);
  }, [list]);

  return { ...state, isRefreshing, refresh, loadMore: list.loadMore };
}
