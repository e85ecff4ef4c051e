import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { isToday } from 'date-fns';
import type { ReactElement } from 'react';

import type { MatchSummary } from '../../api/generated/schema';
import { EmptyState } from '../../components/EmptyState';
import { GRID_COLUMN_COUNT, gridStyles } from '../../components/grid/gridLayout';
import { GridSkeleton } from '../../components/grid/GridSkeleton';
import { MemberCell } from '../../components/grid/MemberCell';
import { IconButton } from '../../components/IconButton';
import { getListProps } from '../../components/listProps';
import { ListStateView } from '../../components/ListStateView';
import { useCachedList } from '../../hooks/useCachedList';
import { matchList } from '../../store/matchStore';
import { shadows } from '../../theme';
import { formatShortDate } from '../../utils/dates';
import { navigateToConversation } from '../../utils/memberNavigation';

function MatchCell({ match, index }: { match: MatchSummary; index: number }): ReactElement {
  const navigation = useNavigation();
  const { profile, hasConversation, createdAt } = match;
  const day = isToday(createdAt) ? 'today' : formatShortDate(createdAt);
  const tape = { label: 'Say hello', rotationDegrees: index % GRID_COLUMN_COUNT === 0 ? -1 : 1 };

  return (
    <MemberCell
      profile={profile}
      subtitle={`Matched ${day}`}
      pillLabel={undefined}
      tape={hasConversation ? undefined : tape}
      action={
        <IconButton
          icon="chatbubble-outline"
          label={`Message ${profile.displayName}`}
          variant={hasConversation ? 'outlined' : 'primary'}
          onPress={() => navigateToConversation(navigation, profile.userId)}
          style={shadows.raised}
        />
      }
    />
  );
}

export function MatchGrid(): ReactElement {
  const navigation = useNavigation();
  const list = useCachedList(matchList);

  return (
    <ListStateView
      list={list}
      skeleton={<GridSkeleton />}
      errorTitle="We couldn’t load your matches"
      empty={
        <EmptyState
          art="likes"
          title="No matches yet"
          body="When you and someone like each other, you’ll find them here."
          action={{
            label: 'Start swiping',
            icon: 'flame-outline',
            onPress: () => navigation.navigate('Tabs', { screen: 'Swipe' }),
          }}
        />
      }
    >
      <FlashList
        data={list.items}
        numColumns={GRID_COLUMN_COUNT}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => <MatchCell match={item} index={index} />}
        contentContainerStyle={gridStyles.content}
        {...getListProps(list)}
      />
    </ListStateView>
  );
}
