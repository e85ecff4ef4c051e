import { useFocusEffect, useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ProfileDetail } from '../../api/generated/schema';
import { Button, type ButtonProps } from '../../components/Button';
import { HeartBadge } from '../../components/HeartBadge';
import { IconButton } from '../../components/IconButton';
import { MotionView } from '../../components/MotionView';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { rateMember, requestUnmatch, requestWithdrawal } from '../../store/verdictStore';
import { spacing } from '../../theme';
import { navigateToConversation } from '../../utils/memberNavigation';

const HEART_SIZE = 56;

function getLikeButtonProps({ profile, verdict, match }: ProfileDetail, onLike: () => void): ButtonProps {
  if (match !== null) {
    return { label: 'Matched', icon: 'heart', variant: 'tint', onPress: () => void requestUnmatch(match) };
  }
  if (verdict === 'hot') {
    return { label: 'Liked', icon: 'heart', variant: 'tint', onPress: () => void requestWithdrawal(profile) };
  }
  return { label: 'Like', icon: 'heart-outline', onPress: onLike };
}

export function ProfileActions({ detail }: { detail: ProfileDetail }): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const { userId } = detail.profile;
  // Keys the heart, so that each like plays its animation once.
  const [likeCount, setLikeCount] = useState(0);
  useFocusEffect(useCallback(() => () => setLikeCount(0), []));

  function handleLike(): void {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    setLikeCount(likeCount + 1);
    rateMember(detail.profile, 'hot');
  }

  const likeProps = getLikeButtonProps(detail, handleLike);
  return (
    <ScreenFooter isRaised style={styles.footer}>
      <IconButton
        icon="gift-outline"
        label="Send a gift"
        variant="square"
        onPress={() => navigation.navigate('GiftCatalog', { userId })}
      />
      <Button
        label="Message"
        icon={isNarrow ? undefined : 'chatbubble-outline'}
        variant={detail.match === null ? 'secondary' : 'primary'}
        onPress={() => navigateToConversation(navigation, userId)}
        style={styles.button}
      />
      <Button
        {...likeProps}
        icon={isNarrow && detail.match !== null ? undefined : likeProps.icon}
        style={styles.button}
      />
      {likeCount > 0 && (
        <MotionView key={likeCount} animation="floatUp" aria-hidden style={styles.heart}>
          <HeartBadge size={HEART_SIZE} />
        </MotionView>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  button: { flex: 1, paddingHorizontal: spacing.xs },
  heart: { position: 'absolute', top: 0, right: '15%', opacity: 0, pointerEvents: 'none' },
});
