import * as Haptics from 'expo-haptics';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { giftCodeValues, type GiftCode } from '../../api/generated/schema';
import { Avatar } from '../../components/Avatar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { ScrollingEmptyState } from '../../components/ScrollingEmptyState';
import { StackHeader } from '../../components/StackHeader';
import { TitleHeader } from '../../components/TitleHeader';
import { useServerNow } from '../../hooks/useServerNow';
import type { StackScreenProps } from '../../navigation/routes';
import { useIsOnline } from '../../store/connectivityStore';
import { openConversation, useLookup } from '../../store/conversationStore';
import { giftOutbox } from '../../store/giftStore';
import { spacing } from '../../theme';
import { GIFTS } from '../../utils/giftCatalog';
import { showToast } from '../../utils/toast';
import { AllowanceCard } from './AllowanceCard';
import { GiftRow } from './GiftRow';
import { useGiftAllowance } from './useGiftAllowance';

const AVATAR_SIZE = 56;
const CLOCK_INTERVAL_MS = 30_000;

export function GiftCatalogScreen({ navigation, route }: StackScreenProps<'GiftCatalog'>): ReactElement {
  const { userId } = route.params;
  const isOnline = useIsOnline();
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const allowance = useGiftAllowance(now);
  const lookup = useLookup(userId);
  const [isRecipientAvailable, setIsRecipientAvailable] = useState(true);
  const recipient = lookup?.profile;

  useEffect(() => {
    void openConversation(userId).then(setIsRecipientAvailable);
  }, [userId]);

  function sendGift(catalogCode: GiftCode): void {
    // The screen stays tappable while it slides away.
    if (!navigation.isFocused()) return;
    giftOutbox.enqueue({ toId: userId, catalogCode });
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    if (!isOnline) showToast(`${GIFTS[catalogCode].name} will be sent when you’re back online.`, { tone: 'info' });
    navigation.goBack();
  }

  if (!isRecipientAvailable || lookup?.conversation?.isReadOnly) {
    return (
      <Screen>
        <StackHeader />
        <ScrollingEmptyState
          art="gifts"
          title="You can’t send a gift here"
          body="This member isn’t available right now."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader />
      {!isOnline && <OfflineBanner detail="Gifts are sent when you reconnect." />}
      <ScreenScrollView contentContainerStyle={styles.content}>
        <TitleHeader
          overline="Send a gift"
          title={recipient ? `For ${recipient.displayName}` : 'Pick one out'}
          trailing={recipient && <Avatar photoKey={recipient.photoKey} size={AVATAR_SIZE} hasBorder />}
        />
        {allowance && <AllowanceCard allowance={allowance} now={now} />}
        <View style={styles.rows}>
          {giftCodeValues.map((code) => (
            <GiftRow
              key={code}
              code={code}
              isDisabled={allowance?.remainingCount === 0}
              onSend={() => sendGift(code)}
            />
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  rows: { gap: spacing.sm },
});
