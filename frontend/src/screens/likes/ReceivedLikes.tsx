import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { ReceivedLike } from '../../api/generated/schema';
import { EmptyState } from '../../components/EmptyState';
import { GRID_COLUMN_COUNT, gridStyles } from '../../components/grid/gridLayout';
import { GridSkeleton } from '../../components/grid/GridSkeleton';
import { MemberCell } from '../../components/grid/MemberCell';
import { getListProps } from '../../components/listProps';
import { ListStateView } from '../../components/ListStateView';
import type { CachedListResult } from '../../hooks/useCachedList';
import { getMemberId } from '../../store/memberLists';
import { useMe } from '../../store/sessionStore';
import { LikePlaceholders } from './LikePlaceholders';
import { LockedList } from './LockedList';

export function ReceivedLikes({ list }: { list: CachedListResult<ReceivedLike> }): ReactElement {
  const navigation = useNavigation();
  const { isUpgraded } = useMe();
  const likeCount = list.totalCount ?? 0;

  return (
    <ListStateView
      list={list}
      isEmpty={(isUpgraded ? list.items.length : likeCount) === 0}
      skeleton={<GridSkeleton />}
      errorTitle="We couldn’t load your likes"
      empty={
        <EmptyState
          art="likes"
          title="No new likes yet"
          body="A fresh photo or a Boost puts you in front of more people."
          action={{ label: 'Open my profile', icon: 'person-outline', onPress: () => navigation.navigate('MyProfile') }}
        />
      }
    >
      {isUpgraded ? (
        <FlashList
          data={list.items}
          numColumns={GRID_COLUMN_COUNT}
          keyExtractor={getMemberId}
          renderItem={({ item }) => <MemberCell profile={item.profile} />}
          contentContainerStyle={gridStyles.content}
          {...getListProps(list)}
        />
      ) : (
        <LockedList list={list} countSuffix={likeCount === 1 ? 'person likes you' : 'people like you'} feature="likes">
          <LikePlaceholders count={likeCount} />
        </LockedList>
      )}
    </ListStateView>
  );
}
