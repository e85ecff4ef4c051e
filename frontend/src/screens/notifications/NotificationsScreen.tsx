import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../../api/errorText';
import { notificationKindValues, type NotificationKind } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RetryCard } from '../../components/RetryCard';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SettingsCard } from '../../components/SettingsCard';
import { Skeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useCachedValue } from '../../hooks/useCachedValue';
import { useIsOnline } from '../../store/connectivityStore';
import { notificationSettings, setNotificationEnabled, usePushStore } from '../../store/notificationStore';
import { sizes, spacing } from '../../theme';
import { showToast } from '../../utils/toast';
import { NOTIFICATIONS } from './notificationTexts';

function NotificationSwitch({ kind, isEnabled }: { kind: NotificationKind; isEnabled: boolean }): ReactElement {
  const isOnline = useIsOnline();
  const [isSaving, setIsSaving] = useState(false);

  async function saveChoice(value: boolean): Promise<void> {
    setIsSaving(true);
    try {
      await setNotificationEnabled(kind, value);
    } catch (error) {
      showToast('That setting didn’t change.', { tone: 'error', detail: getErrorText(error) });
    }
    setIsSaving(false);
  }

  return (
    <SwitchRow
      icon={NOTIFICATIONS[kind].icon}
      label={NOTIFICATIONS[kind].settingLabel}
      value={isEnabled}
      isBusy={isSaving}
      isDisabled={!isOnline}
      onValueChange={(value) => void saveChoice(value)}
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const isOnline = useIsOnline();
  const isPushUnavailable = usePushStore((state) => state.isUnavailable);
  const { value: settings, error } = useCachedValue(notificationSettings);

  function renderSettings(): ReactElement {
    if (settings !== null) {
      return (
        <SettingsCard title="Tell me about">
          {notificationKindValues.map((kind) => (
            <NotificationSwitch key={kind} kind={kind} isEnabled={!settings.disabledKinds.includes(kind)} />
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
