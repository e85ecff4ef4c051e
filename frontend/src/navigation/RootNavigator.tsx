import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { ChatroomScreen } from '../screens/chatrooms/ChatroomScreen';
import { RoomMembersScreen } from '../screens/chatrooms/RoomMembersScreen';
import { CityScreen } from '../screens/city/CityScreen';
import { ConversationScreen } from '../screens/conversation/ConversationScreen';
import { GameScreen } from '../screens/games/GameScreen';
import { LeaderboardScreen } from '../screens/games/LeaderboardScreen';
import { GiftCatalogScreen } from '../screens/gifts/GiftCatalogScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { ProfileDetailScreen } from '../screens/profileDetail/ProfileDetailScreen';
import { BlockedMembersScreen } from '../screens/safety/BlockedMembersScreen';
import { RecentSendersScreen } from '../screens/safety/RecentSendersScreen';
import { SuspendedScreen } from '../screens/safety/SuspendedScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { MyProfileScreen } from '../screens/profile/MyProfileScreen';
import { ProfilePreviewScreen } from '../screens/profile/ProfilePreviewScreen';
import { HelpArticleScreen } from '../screens/settings/HelpArticleScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SupportScreen } from '../screens/settings/SupportScreen';
import { CallScreen } from '../screens/calls/CallScreen';
import { UnreachableScreen } from '../screens/startup/UnreachableScreen';
import { UpgradeScreen } from '../screens/upgrade/UpgradeScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { useAccountStore, useSessionStore } from '../store/sessionStore';
import { getMemberRouteId } from '../utils/memberNavigation';
import { MemberOverlays } from './MemberOverlays';
import type { RootStackParamList } from './routes';
import { ScreenContainer } from './ScreenContainer';
import { TabNavigator } from './TabNavigator';

type Stage = 'unreachable' | 'signedOut' | 'suspended' | 'onboarding' | 'member';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useStage(): Stage {
  const status = useSessionStore((state) => state.status);
  return useAccountStore(({ me }) => {
    if (status === 'unreachable') return 'unreachable';
    if (status !== 'signedIn' || me === null) return 'signedOut';
    if (me.status === 'suspended') return 'suspended';
    return me.profile === null ? 'onboarding' : 'member';
  });
}

export function RootNavigator(): ReactElement {
  const stage = useStage();
  const isMotionReduced = useReducedMotion();
  if (stage === 'unreachable') return <UnreachableScreen />;

  return (
    <>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        layout={({ children }) => <ScreenContainer>{children}</ScreenContainer>}
      >
        {stage === 'signedOut' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}

        {stage === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}

        {stage === 'suspended' && <Stack.Screen name="Suspended" component={SuspendedScreen} />}

        {stage === 'member' && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ProfileDetail" component={ProfileDetailScreen} getId={getMemberRouteId} />
            <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
            <Stack.Screen name="RecentSenders" component={RecentSendersScreen} />
            <Stack.Screen name="Call" component={CallScreen} options={{ animation: 'fade', gestureEnabled: false }} />
            <Stack.Screen name="Conversation" component={ConversationScreen} getId={getMemberRouteId} />
            <Stack.Screen name="Chatroom" component={ChatroomScreen} />
            <Stack.Screen name="RoomMembers" component={RoomMembersScreen} />
            {/* A swipe to the right is a move in the game, not Back. */}
            <Stack.Screen name="City" component={CityScreen} options={{ gestureEnabled: false }} />
            <Stack.Screen name="Game" component={GameScreen} options={{ gestureEnabled: false }} />
            <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
            <Stack.Screen name="MyProfile" component={MyProfileScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="ProfilePreview" component={ProfilePreviewScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Notifications" component={NotificationsScreen} />
            <Stack.Screen name="GiftCatalog" component={GiftCatalogScreen} />
            {/* Not a native modal, which would cover dialogs and toasts on iOS. */}
            <Stack.Screen
              name="Upgrade"
              component={UpgradeScreen}
              options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
            />
            <Stack.Screen name="HelpArticle" component={HelpArticleScreen} />
            <Stack.Screen name="Support" component={SupportScreen} />
          </Stack.Group>
        )}

        {stage !== 'signedOut' && (
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} navigationKey={stage} />
        )}
      </Stack.Navigator>
      {stage === 'member' && <MemberOverlays />}
    </>
  );
}
