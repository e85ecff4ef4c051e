import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { MemberRow } from '../../components/MemberRow';
import { Screen } from '../../components/Screen';
import { ScrollingEmptyState } from '../../components/ScrollingEmptyState';
import { StackHeader } from '../../components/StackHeader';
import { useCurrentRoomStore } from '../../store/chatroomStore';
import { sizes, spacing } from '../../theme';

export function RoomMembersScreen(): ReactElement {
  const { room, members, status } = useCurrentRoomStore();
  return (
    <Screen edges={['top', 'bottom']}>
      <StackHeader title={room?.name ?? 'Members'} />
      {status === 'joined' ? (
        <FlashList
          data={members}
          keyExtractor={(member) => member.userId}
          renderItem={({ item }) => <MemberRow profile={item} />}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <AppText variant="overline" color="textMuted" style={styles.count}>
              {`${members.length} here now`}
            </AppText>
          }
        />
      ) : (
        <ScrollingEmptyState
          art="offline"
          title="You’re not in the room"
          body={status === 'closed' ? 'This room has closed.' : 'We’ll show who’s here as soon as you reconnect.'}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.gutter },
  count: { paddingVertical: spacing.md },
});
