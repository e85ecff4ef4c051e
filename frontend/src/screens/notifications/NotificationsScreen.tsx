import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { notificationKindValues } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RetryCard } from '../../components/RetryCard';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { ServerSwitchRow } from '../../components/ServerSwitchRow';
import { SettingsCard } from '../../components/SettingsCard';
import { Skeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { useCachedValue } from '../../hooks/useCachedValue';
import { useIsOnline } from '../../store/connectivityStore';
import { notificationSettings, setNotificationEnabled, usePushStore } from '../../store/notificationStore';
import { sizes, spacing } from '../../theme';
import { NOTIFICATIONS } from './notificationTexts';

export function NotificationsScreen(): ReactElement {
  const isOnline = useIsOnline();
  const isPushUnavailable = usePushStore((state) => state.isUnavailable);
  const { value: settings, error } = useCachedValue(notificationSettings);

  function renderSettings(): ReactElement {
    if (settings !== null) {
      return (
        <SettingsCard title="Tell me about">
          {notificationKindValues.map((kind) => (
            <ServerSwitchRow
              key={kind}
              icon={NOTIFICATIONS[kind].icon}
              label={NOTIFICATIONS[kind].settingLabel}
              value={!settings.disabledKinds.includes(kind)}
              onSave={(isEnabled) => setNotificationEnabled(kind, isEnabled)}
            />
          ))}
        </SettingsCard>
      );
    }
    if (error !== null) {
      return <RetryCard title="We couldn’t load your choices." onRetry={notificationSettings.refresh} />;
    }
    return (
      <View accessible role="progressbar" aria-label="Loading">
        <Card style={styles.skeleton}>
          {notificationKindValues.map((kind) => (
            <Skeleton key={kind} height={sizes.rowTile} />
          ))}
        </Card>
      </View>
    );
  }

  return (
    <Screen>
      <StackHeader title="Notifications" />
      {!isOnline && <OfflineBanner detail="Changing these needs a connection." />}
      <ScreenScrollView>
        {renderSettings()}
        <AppText variant="small" color="textMuted" style={styles.note}>
          {isPushUnavailable
            ? 'On this phone, notifications appear only while Porchlight is open.'
            : 'On your lock screen, notifications never show a name, a photo or what was said.'}
          {' To quiet one person, mute your conversation with them.'}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxl, paddingVertical: spacing.xxl },
  note: { paddingHorizontal: spacing.lg },
});
