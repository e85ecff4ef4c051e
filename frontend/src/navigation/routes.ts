import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CityLocation, Game } from '../api/generated/schema';

import type { HelpTopic } from '../screens/settings/helpArticles';
import type { UpgradeFeature } from '../utils/upgradeFeatures';

export type LikesSegment = 'matches' | 'likesYou' | 'visitors';

export type TabParamList = {
  Discover: undefined;
  Swipe: undefined;
  Likes: { segment?: LikesSegment } | undefined;
  Inbox: undefined;
  Community: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Onboarding: undefined;
  Suspended: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProfileDetail: { userId: string };
  Conversation: { userId: string };
  Call: undefined;
  GiftCatalog: { userId: string };
  MyProfile: undefined;
  EditProfile: undefined;
  ProfilePreview: undefined;
  Settings: undefined;
  Notifications: undefined;
  HelpArticle: { topic: HelpTopic };
  Support: undefined;
  BlockedMembers: undefined;
  RecentSenders: undefined;
  DeleteAccount: undefined;
  Upgrade: { feature?: UpgradeFeature } | undefined;
  Chatroom: { roomId: string };
  RoomMembers: undefined;
  City: { location: CityLocation };
  Game: { game: Game };
  Leaderboard: { game: Game };
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` from it.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
