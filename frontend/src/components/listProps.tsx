import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native';

import type { CachedListResult } from '../hooks/useCachedList';
import { colors, spacing } from '../theme';
import { Button } from './Button';

type PagedList = Pick<CachedListResult<unknown>, 'activeRequest' | 'failure' | 'loadMore'>;
type RefreshableList = Pick<CachedListResult<unknown>, 'isRefreshing' | 'refresh'>;

interface PagingProps {
  onEndReached: () => void;
  onEndReachedThreshold: number;
  ListFooterComponent: ReactElement | null;
}

function renderFooter({ activeRequest, failure, loadMore }: PagedList): ReactElement | null {
  if (activeRequest === 'loadMore') {
    return <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.footer} />;
  }
  if (failure?.request === 'loadMore') {
    return <Button label="Load more" icon="refresh" variant="text" onPress={loadMore} style={styles.footer} />;
  }
  return null;
}

/** Returns the FlashList props that load the next page and show its progress. */
export function getPagingProps(list: PagedList): PagingProps {
  return {
    onEndReached: () => {
      if (list.failure === null) void list.loadMore();
    },
    onEndReachedThreshold: 1,
    ListFooterComponent: renderFooter(list),
  };
}

/** Returns the FlashList props for paging and pull to refresh, for a list that may reorder. */
export function getListProps(
  list: PagedList & RefreshableList,
): PagingProps & Pick<FlashListProps<unknown>, 'refreshControl' | 'maintainVisibleContentPosition'> {
  return {
    ...getPagingProps(list),
    maintainVisibleContentPosition: { disabled: true },
    refreshControl: (
      <RefreshControl
        refreshing={list.isRefreshing}
        onRefresh={list.refresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    ),
  };
}

const styles = StyleSheet.create({
  footer: { marginVertical: spacing.lg },
});
