import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ReceivedVisit } from '../../api/generated/schema';
import { EmptyState } from '../../components/EmptyState';
import { getListProps } from '../../components/listProps';
import { ListStateView } from '../../components/ListStateView';
import { useCachedList } from '../../hooks/useCachedList';
import { visitList } from '../../store/likesStore';
import { useMe } from '../../store/sessionStore';
import { sizes } from '../../theme';
import { LockedList } from './LockedList';
import { VisitorPlaceholders } from './VisitorPlaceholders';
import { VisitorRow } from './VisitorRow';

const SKELETON_ROW_COUNT = 6;
const MAX_LOCKED_ROW_COUNT = 4;

function isOnOtherDay(visit: ReceivedVisit, adjacentVisit: ReceivedVisit | undefined): boolean {
  return adjacentVisit === undefined || !isSameDay(visit.at, adjacentVisit.at);
}

export function Visitors(): ReactElement {
  const navigation = useNavigation();
  const { isUpgraded } = useMe();
  const list = useCachedList(visitList);
  const visitCount = list.totalCount ?? 0;

  return (
    <ListStateView
      list={list}
      isEmpty={(isUpgraded ? list.items.length : visitCount) === 0}
      skeleton={<VisitorPlaceholders count={SKELETON_ROW_COUNT} isLocked={false} />}
      errorTitle="We couldn’t load your visitors"
      empty={
        <EmptyState
          art="visitors"
          title="No visitors yet"
          body="Stop by a few profiles. People often return the visit."
          action={{
            label: 'Browse Discover',
            icon: 'compass-outline',
            onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
          }}
        />
      }
    >
      {isUpgraded ? (
        <FlashList
          data={list.items}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <VisitorRow
              visit={item}
              isFirstOfDay={isOnOtherDay(item, list.items[index - 1])}
              isLastOfDay={isOnOtherDay(item, list.items[index + 1])}
            />
          )}
          contentContainerStyle={styles.content}
          {...getListProps(list)}
        />
      ) : (
        <LockedList list={list} countSuffix={visitCount === 1 ? 'profile visit' : 'profile visits'} feature="visitors">
          <VisitorPlaceholders count={Math.min(visitCount, MAX_LOCKED_ROW_COUNT)} isLocked />
        </LockedList>
      )}
    </ListStateView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingBottom: sizes.tabBarClearance },
});
