import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CommunityScreen } from '../screens/community/CommunityScreen';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { LikesScreen } from '../screens/likes/LikesScreen';
import { SwipeScreen } from '../screens/swipe/SwipeScreen';
import { useUnreadCount } from '../store/inboxStore';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const unreadCount = useUnreadCount();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Swipe" component={SwipeScreen} />
      <Tab.Screen name="Likes" component={LikesScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} options={{ tabBarBadge: unreadCount }} />
      <Tab.Screen name="Community" component={CommunityScreen} />
    </Tab.Navigator>
  );
}
