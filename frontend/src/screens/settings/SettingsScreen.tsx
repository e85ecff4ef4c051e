import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DeleteAccountRow } from '../../components/DeleteAccountRow';
import { ExportDataRow } from '../../components/ExportDataRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { StackHeader } from '../../components/StackHeader';
import { useIsOnline } from '../../store/connectivityStore';
import { signOut } from '../../store/sessionStore';
import { spacing } from '../../theme';
import { confirmAction } from '../../utils/dialog';
import { CallPreferenceRow } from '../calls/CallPreferenceRow';
import { SubscriptionRow } from '../upgrade/SubscriptionRow';
import { BlockedMembersRow } from './BlockedMembersRow';
import type { HelpTopic } from './helpArticles';
import { PrivacyRows } from './PrivacyRows';

async function confirmSignOut(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Sign out?',
    body: 'We’ll clear this phone, including anything still waiting to send. Your profile and chats will be here when you’re back.',
    confirmLabel: 'Sign out',
  });
  if (isConfirmed) await signOut();
}

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openArticle = (topic: HelpTopic) => navigation.navigate('HelpArticle', { topic });

  return (
    <Screen>
      <StackHeader title="Settings" />
      {!isOnline && <OfflineBanner detail="Some settings need a connection." />}
      <ScreenScrollView contentContainerStyle={styles.content}>
        <SettingsCard title="Account">
          <SettingsRow icon="person-outline" label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
          <SubscriptionRow />
          <SettingsRow
            icon="notifications-outline"
            label="Notifications"
            onPress={() => navigation.navigate('Notifications')}
          />
        </SettingsCard>

        <SettingsCard title="Privacy">
          <PrivacyRows />
          <CallPreferenceRow />
          <BlockedMembersRow />
          <SettingsRow
            icon="flag-outline"
            label="Recent senders"
            subtitle="Block or report anyone who wrote"
            onPress={() => navigation.navigate('RecentSenders')}
          />
        </SettingsCard>

        <SettingsCard title="Your data">
          <ExportDataRow />
          <DeleteAccountRow />
        </SettingsCard>

        <SettingsCard title="Help">
          <SettingsRow icon="shield-checkmark-outline" label="Safety tips" onPress={() => openArticle('safety')} />
          <SettingsRow icon="people-outline" label="Community rules" onPress={() => openArticle('rules')} />
          <SettingsRow icon="lock-closed-outline" label="Privacy" onPress={() => openArticle('privacy')} />
          <SettingsRow icon="help-buoy-outline" label="Support" onPress={() => navigation.navigate('Support')} />
        </SettingsCard>

        <Button
          label="Sign out"
          icon="log-out-outline"
          variant="secondary"
          onPress={() => void confirmSignOut()}
          style={styles.signOut}
        />
        <AppText variant="caption" color="textMuted" align="center">
          Porchlight {Constants.expoConfig?.version}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  signOut: { marginTop: spacing.md },
});
