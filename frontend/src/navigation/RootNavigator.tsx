import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BlockedMembersScreen } from '../screens/safety/BlockedMembersScreen';
import { RecentSendersScreen } from '../screens/safety/RecentSendersScreen';
import { SuspendedScreen } from '../screens/safety/SuspendedScreen';
import { UnreachableScreen } from '../screens/startup/UnreachableScreen';
import { useAccountStore, useSessionStore } from '../store/sessionStore';
import { MemberOverlays } from './MemberOverlays';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { UnregisteredScreen } from './UnregisteredScreen';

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

function getMemberRouteId({ params }: { params: { userId: string } }): string {
  return params.userId;
}

export function RootNavigator(): ReactElement {
  const stage = useStage();
  if (stage === 'unreachable') return <UnreachableScreen />;

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === 'signedOut' && <Stack.Screen name="Welcome" component={UnregisteredScreen} />}

        {stage === 'onboarding' && <Stack.Screen name="Onboarding" component={UnregisteredScreen} />}

        {stage === 'suspended' && <Stack.Screen name="Suspended" component={SuspendedScreen} />}

        {stage === 'member' && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
            <Stack.Screen name="RecentSenders" component={RecentSendersScreen} />
            <Stack.Screen name="Conversation" component={UnregisteredScreen} getId={getMemberRouteId} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      {stage === 'member' && <MemberOverlays />}
    </>
  );
}
