import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ListStateView } from '../../components/ListStateView';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { useCachedList } from '../../hooks/useCachedList';
import { roomList } from '../../store/chatroomStore';
import { confirmVisibility } from '../../store/confirmVisibility';
import { useConnectivityStore } from '../../store/connectivityStore';
import { radii, sizes, spacing } from '../../theme';
import { ROOM_CARD_HEIGHT, RoomCard } from './RoomCard';

export const COUNT_REFRESH_INTERVAL_MS = 5000;

/** The chatrooms, whose member counts refresh while the tab is on screen. */
export function RoomSection(): ReactElement {
  const navigation = useNavigation();
  const list = useCachedList(roomList);
  const isConnected = useConnectivityStore((state) => state.isOnline && state.isAppActive);
  const isCountLive = isConnected && list.pageCount > 0 && list.failure === null;

  useFocusEffect(
    useCallback(() => {
      if (!isCountLive) return undefined;
      const timer = setInterval(() => {
        if (roomList.getState().activeRequest === null) void roomList.refresh();
      }, COUNT_REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isCountLive]),
  );

  async function openRoom(roomId: string): Promise<void> {
    if (await confirmVisibility('this room')) navigation.navigate('Chatroom', { roomId });
  }

  return (
    <View style={styles.section}>
      <SectionHeader title="Chatrooms" detail="Free for everyone" style={styles.header} />
      <ListStateView
        list={list}
        hasTabBar={false}
        errorTitle="We couldn’t load the chatrooms"
        empty={<EmptyState art="inbox" title="No rooms are open" body="Please check back a little later." />}
        skeleton={
          <View style={styles.cards}>
            <Skeleton height={ROOM_CARD_HEIGHT} radius={radii.lg} />
            <Skeleton height={ROOM_CARD_HEIGHT} radius={radii.lg} />
            <Skeleton height={ROOM_CARD_HEIGHT} radius={radii.lg} />
          </View>
        }
      >
        <View style={styles.cards}>
          {list.items.map((room) => (
            <RoomCard key={room.id} room={room} isCountLive={isCountLive} onPress={() => void openRoom(room.id)} />
          ))}
        </View>
      </ListStateView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The offline banner spans the screen, so the section cancels the gutter and its parts restore it.
  section: { gap: spacing.xs, marginTop: spacing.md, marginHorizontal: -sizes.gutter },
  header: { paddingHorizontal: sizes.gutter },
  cards: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: sizes.gutter },
});
