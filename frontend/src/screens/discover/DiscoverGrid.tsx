import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { NoResultsState, WIDEN_ACTION } from '../../components/filters/NoResultsState';
import { GRID_COLUMN_COUNT, gridStyles } from '../../components/grid/gridLayout';
import { GridSkeleton } from '../../components/grid/GridSkeleton';
import { MemberCell } from '../../components/grid/MemberCell';
import { getListProps } from '../../components/listProps';
import { ListStateView } from '../../components/ListStateView';
import { useCachedList } from '../../hooks/useCachedList';
import { useSearchResults } from '../../hooks/useSearchResults';
import { adList, discoverList } from '../../store/discoverStore';
import { useActiveFilters } from '../../store/filterStore';
import { spacing } from '../../theme';
import { getWiderBand } from '../../utils/searchFilters';
import { AdCell } from './AdCell';
import { buildDiscoverCells, type DiscoverCell } from './discoverCells';

function renderCell({ item, index }: ListRenderItemInfo<DiscoverCell>): ReactElement {
  if (item.type === 'ad') return <AdCell ad={item.ad} />;
  const { profile, isSpotlight } = item.result;
  const tape = { label: 'Spotlight', rotationDegrees: index % GRID_COLUMN_COUNT === 0 ? -1 : 1 };
  return <MemberCell profile={profile} tape={isSpotlight ? tape : undefined} />;
}

function EndOfResults(): ReactElement {
  const canWiden = getWiderBand(useActiveFilters().distanceBand) !== null;
  return (
    <View style={styles.end}>
      <AppText color="textMuted" align="center">
        {canWiden ? 'That’s everyone this close to you.' : 'That’s everyone for now.'}
      </AppText>
      {canWiden && <Button {...WIDEN_ACTION} variant="secondary" size="compact" />}
    </View>
  );
}

export function DiscoverGrid(): ReactElement {
  const results = useSearchResults(discoverList);
  const ads = useCachedList(adList, { isRefreshedOnFocus: false });
  const cells = useMemo(() => buildDiscoverCells(results.items, ads.items), [results.items, ads.items]);
  const listRef = useRef<FlashListRef<DiscoverCell>>(null);
  useScrollToTop(listRef);
  const listProps = getListProps(results);
  const isComplete = results.pageCount > 0 && results.nextCursor === null;

  return (
    <ListStateView
      list={results}
      skeleton={<GridSkeleton />}
      empty={<NoResultsState list={results} />}
      errorTitle="We couldn’t load profiles"
    >
      <FlashList
        ref={listRef}
        data={cells}
        numColumns={GRID_COLUMN_COUNT}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderCell}
        contentContainerStyle={gridStyles.content}
        {...listProps}
        ListFooterComponent={isComplete ? EndOfResults : listProps.ListFooterComponent}
      />
    </ListStateView>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
});
