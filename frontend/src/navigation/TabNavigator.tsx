import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CommunityScreen } from '../screens/community/CommunityScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { useUnreadCount } from '../store/inboxStore';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { UnregisteredScreen } from './UnregisteredScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const unreadCount = useUnreadCount();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Discover" component={UnregisteredScreen} />
      <Tab.Screen name="Swipe" component={UnregisteredScreen} />
      <Tab.Screen name="Likes" component={UnregisteredScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} options={{ tabBarBadge: unreadCount }} />
      <Tab.Screen name="Community" component={CommunityScreen} />
    </Tab.Navigator>
  );
}
