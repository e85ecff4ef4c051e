import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorText } from '../../api/errorText';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ExportDataRow } from '../../components/ExportDataRow';
import { FieldError } from '../../components/FieldError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RowContent } from '../../components/RowContent';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SettingsCard } from '../../components/SettingsCard';
import { StackHeader } from '../../components/StackHeader';
import { deleteAccount } from '../../store/accountDeletion';
import { useIsOnline } from '../../store/connectivityStore';
import { useMe } from '../../store/sessionStore';
import { spacing } from '../../theme';
import { confirmAction } from '../../utils/dialog';

const SUBSCRIPTION_WARNING =
  'Deleting your account doesn’t stop Porchlight Gold. Cancel it in your app store first, or you’ll keep being charged.';

export function DeleteAccountScreen(): ReactElement {
  const { subscription } = useMe();
  const isOnline = useIsOnline();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);
  const isRenewing = subscription?.status === 'active' || subscription?.status === 'grace';

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      body: isRenewing ? `This can’t be undone. ${SUBSCRIPTION_WARNING}` : 'This can’t be undone.',
      confirmLabel: 'Delete forever',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    setErrorText(null);
    try {
      await deleteAccount();
    } catch (error) {
      setErrorText(getErrorText(error));
      setIsDeleting(false);
    }
  }

  return (
    <Screen>
      <StackHeader title="Delete account" />
      {!isOnline && <OfflineBanner detail="Connect to delete your account." />}
      <ScreenScrollView contentContainerStyle={styles.content}>
        {isRenewing && (
          <Card tone="tint" style={styles.warning}>
            <AppText variant="name" role="heading">
              Cancel your subscription first
            </AppText>
            <AppText>{SUBSCRIPTION_WARNING}</AppText>
          </Card>
        )}
        <SettingsCard title="Gone right away">
          <RowContent icon="person-outline" label="Your profile and photos" subtitle="Photos you sent in chats, too" />
          <RowContent icon="heart-outline" label="Likes, matches and visits" subtitle="Along with gifts and scores" />
          <RowContent icon="key-outline" label="Your email and your area" subtitle="You’re signed out everywhere" />
        </SettingsCard>
        <SettingsCard title="What stays">
          <RowContent
            icon="chatbubble-outline"
            label="Messages you sent"
            subtitle="They’ll show as from “Deleted member”"
          />
          <RowContent
            icon="shield-checkmark-outline"
            label="Safety records"
            subtitle="Reported content stays until 90 days after we decide. An open report or a suspension carries over if you rejoin."
          />
        </SettingsCard>
        <SettingsCard title="Before you go">
          <ExportDataRow />
        </SettingsCard>
      </ScreenScrollView>
      <ScreenFooter isRaised>
        <FieldError message={errorText} />
        <Button
          label="Delete my account"
          variant="danger"
          isBusy={isDeleting}
          isDisabled={!isOnline}
          onPress={() => void handleDelete()}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  warning: { gap: spacing.xs },
});
