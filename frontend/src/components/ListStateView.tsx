import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getErrorText } from '../api/errorText';
import type { CachedListResult } from '../hooks/useCachedList';
import { useIsOnline } from '../store/connectivityStore';
import { sizes } from '../theme';
import { EmptyState } from './EmptyState';
import { OfflineBanner } from './OfflineBanner';

interface ListStateViewProps {
  list: Pick<CachedListResult<unknown>, 'items' | 'isLoaded' | 'failure' | 'refresh'>;
  skeleton: ReactNode;
  empty: ReactNode;
  /** For example "We couldn’t load profiles". */
  errorTitle: string;
  /** Overrides `list.items.length === 0`, for a screen that filters or adds rows. */
  isEmpty?: boolean;
  /** Replaces the second sentence of the offline banner. */
  offlineDetail?: string;
  /** Keeps the empty and error states clear of the floating tab bar. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** Shows the skeleton, error, offline or empty state of a list, or else `children`. Cached items always win. */
export function ListStateView({
  list,
  skeleton,
  empty,
  errorTitle,
  isEmpty = list.items.length === 0,
  offlineDetail,
  hasTabBar = true,
  children,
}: ListStateViewProps): ReactElement {
  const isOnline = useIsOnline();
  const hasContent = list.isLoaded || !isEmpty;
  const hasRefreshFailed = list.failure?.request === 'refresh';

  function renderCentered(content: ReactNode): ReactElement {
    return (
      <ScrollView contentContainerStyle={[styles.centered, hasTabBar && styles.tabBarClearance]}>{content}</ScrollView>
    );
  }

  if (hasContent) {
    return (
      <View style={styles.container}>
        {!isOnline && <OfflineBanner detail={offlineDetail} />}
        {isOnline && hasRefreshFailed && <OfflineBanner title="Can’t connect." onRetry={list.refresh} />}
        {isEmpty ? renderCentered(empty) : children}
      </View>
    );
  }
  if (isOnline && !hasRefreshFailed) {
    return (
      <View accessible role="progressbar" aria-label="Loading" style={[styles.container, styles.skeleton]}>
        {skeleton}
      </View>
    );
  }
  return renderCentered(
    <EmptyState
      art={isOnline ? 'error' : 'offline'}
      title={isOnline ? errorTitle : 'You’re offline'}
      body={isOnline ? getErrorText(list.failure?.error) : 'This will load when you reconnect.'}
      action={{ label: 'Try again', icon: 'refresh', onPress: list.refresh }}
    />,
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  skeleton: { overflow: 'hidden' },
  centered: { flexGrow: 1, paddingBottom: sizes.gutter },
  tabBarClearance: { paddingBottom: sizes.tabBarClearance },
});
