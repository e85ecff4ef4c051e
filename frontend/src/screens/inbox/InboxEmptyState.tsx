import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { InboxFilter } from '../../api/generated/schema';
import { EmptyState, type EmptyStateAction } from '../../components/EmptyState';

const EMPTY_TEXTS: Record<InboxFilter, { title: string; body: string }> = {
  all: { title: 'No messages yet', body: 'Messaging is free for everyone. Find someone you like and say hello.' },
  unread: { title: 'You’re all caught up', body: 'New messages will wait for you here.' },
  matches: { title: 'No chats with matches yet', body: 'When you and a match write to each other, it shows up here.' },
  new_people: { title: 'No one new right now', body: 'First messages wait here until you write back.' },
};

export function InboxEmptyState({ filter }: { filter: InboxFilter }): ReactElement {
  const navigation = useNavigation();
  const action: EmptyStateAction = {
    label: 'Meet people',
    icon: 'compass-outline',
    onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
  };
  return <EmptyState art="inbox" {...EMPTY_TEXTS[filter]} action={filter === 'all' ? action : undefined} />;
}
