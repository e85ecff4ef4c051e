import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ConversationSummary, InboxFilter } from '../../api/generated/schema';
import { ConversationMenu } from '../../components/chat/ConversationMenu';
import { LightStatusBar } from '../../components/LightStatusBar';
import { getListProps } from '../../components/listProps';
import { ListStateView } from '../../components/ListStateView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { useCachedList } from '../../hooks/useCachedList';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { getInboxList, useUnreadCount } from '../../store/inboxStore';
import { colors, sizes, spacing } from '../../theme';
import { navigateToConversation } from '../../utils/memberNavigation';
import { toOptions } from '../../utils/options';
import { InboxEmptyState } from './InboxEmptyState';
import { InboxRow, InboxRowSkeleton } from './InboxRow';
import { Postmark } from './Postmark';

const HEADER_HEIGHT = 84;
const SKELETON_ROW_COUNT = 6;
const FILTERS = toOptions<InboxFilter>({ all: 'All', unread: 'Unread', matches: 'Matches', new_people: 'New people' });

function InboxHeader(): ReactElement {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const unreadCount = useUnreadCount();
  return (
    <View style={[styles.headerBackground, { paddingTop: insets.top }]}>
      <LightStatusBar />
      <TabHeader
        isOnDark
        overline={unreadCount > 0 ? `${unreadCount.toLocaleString('en-US')} unread` : 'Your letters'}
        title="Inbox"
        trailing={!isNarrow && <Postmark />}
        style={styles.header}
      />
    </View>
  );
}

export function InboxScreen(): ReactElement {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<InboxFilter>('all');
  const inbox = useCachedList(getInboxList(filter));
  // The conversation outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [menu, setMenu] = useState<{ conversation: ConversationSummary; isOpen: boolean } | null>(null);

  const openConversation = useCallback(
    ({ otherId }: ConversationSummary) => navigateToConversation(navigation, otherId),
    [navigation],
  );
  const openMenu = useCallback((conversation: ConversationSummary) => setMenu({ conversation, isOpen: true }), []);

  return (
    <Screen edges={[]}>
      <InboxHeader />
      <SegmentedControl segments={FILTERS} value={filter} onChange={setFilter} style={styles.filters} />
      <ListStateView
        list={inbox}
        errorTitle="We couldn’t load your inbox"
        empty={<InboxEmptyState filter={filter} />}
        skeleton={
          <View style={styles.list}>
            {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
              <InboxRowSkeleton key={index} />
            ))}
          </View>
        }
      >
        <FlashList
          key={filter}
          data={inbox.items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <InboxRow conversation={item} onPress={openConversation} onLongPress={openMenu} />}
          contentContainerStyle={styles.list}
          {...getListProps(inbox)}
        />
      </ListStateView>
      {menu && (
        <ConversationMenu
          userId={menu.conversation.otherId}
          profile={menu.conversation.profile}
          conversation={menu.conversation}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerBackground: { backgroundColor: colors.heading },
  header: { minHeight: HEADER_HEIGHT },
  filters: { marginHorizontal: sizes.gutter, marginTop: spacing.md, marginBottom: spacing.sm },
  list: { paddingHorizontal: sizes.gutter, paddingTop: spacing.xs, paddingBottom: sizes.tabBarClearance },
});
