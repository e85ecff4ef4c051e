import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { use, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FittedTitle } from '../../components/FittedTitle';
import { MotionView } from '../../components/MotionView';
import { Sheet } from '../../components/Sheet';
import { useHasCall } from '../../store/calls/callStore';
import { closeMatchSheet, useMatchSheetStore } from '../../store/matchStore';
import { useOwnProfile } from '../../store/profileStore';
import { durationsMs, spacing } from '../../theme';
import { navigateToConversation } from '../../utils/memberNavigation';
import { formatCount } from '../../utils/text';
import { MatchPhotos } from './MatchPhotos';

export function MatchSheet(): ReactElement | null {
  const navigation = useNavigation();
  const navigationContainer = use(NavigationContainerRefContext);
  const { matches, isOpen: isRequested } = useMatchSheetStore();
  const isOpen = !useHasCall() && isRequested;
  const { displayName, photoKeys } = useOwnProfile();
  const [match, ...otherMatches] = matches;

  useEffect(() => {
    if (isOpen) void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, [isOpen]);

  if (match === undefined) return null;
  const { profile } = match;
  const isSwiping = navigationContainer?.isReady() && navigationContainer.getCurrentRoute()?.name === 'Swipe';

  function openConversation(): void {
    closeMatchSheet();
    navigateToConversation(navigation, profile.userId);
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeMatchSheet} title="It’s a match" isHeaderHidden tone="dark">
      <MatchPhotos viewer={{ displayName, photoKey: photoKeys[0] ?? null }} member={profile} />
      <MotionView animation="slideUp" delayMs={durationsMs.medium} style={styles.text}>
        <AppText variant="overline" color="tabBar" align="center">
          It’s a match
        </AppText>
        <FittedTitle variant="title" color="accentOnDark" align="center">
          {`${profile.displayName} likes you too`}
        </FittedTitle>
        <AppText color="surface" align="center">
          {otherMatches.length === 0
            ? 'The light’s on. Go ahead and say hello.'
            : `You’ll find ${formatCount(otherMatches.length, 'more new match', 'more new matches')} in Likes.`}
        </AppText>
      </MotionView>
      <View style={styles.actions}>
        <Button label="Message" icon="chatbubble-outline" variant="light" onPress={openConversation} />
        <Button label={isSwiping ? 'Keep swiping' : 'Maybe later'} variant="textOnDark" onPress={closeMatchSheet} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, marginBottom: spacing.md },
  actions: { gap: spacing.xs },
});
