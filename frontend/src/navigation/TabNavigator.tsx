import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useCachedList } from '../hooks/useCachedList';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { LikesScreen } from '../screens/likes/LikesScreen';
import { SwipeScreen } from '../screens/swipe/SwipeScreen';
import { useUnreadCount } from '../store/inboxStore';
import { receivedLikeList } from '../store/likesStore';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const unreadCount = useUnreadCount();
  const likeCount = useCachedList(receivedLikeList).totalCount ?? 0;
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Swipe" component={SwipeScreen} />
      <Tab.Screen name="Likes" component={LikesScreen} options={{ tabBarBadge: likeCount }} />
      <Tab.Screen name="Inbox" component={InboxScreen} options={{ tabBarBadge: unreadCount }} />
      <Tab.Screen name="Community" component={CommunityScreen} />
    </Tab.Navigator>
  );
}
