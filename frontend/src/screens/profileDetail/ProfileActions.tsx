import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ProfileDetail } from '../../api/generated/schema';
import { Button, type ButtonProps } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScreenFooter } from '../../components/ScreenFooter';
import { rateMember, requestUnmatch, requestWithdrawal } from '../../store/verdictStore';
import { spacing } from '../../theme';

function getLikeButtonProps({ profile, verdict, match }: ProfileDetail): ButtonProps {
  if (match !== null) {
    return { label: 'Matched', icon: 'heart', variant: 'tint', onPress: () => void requestUnmatch(match) };
  }
  if (verdict === 'hot') {
    return { label: 'Liked', icon: 'heart', variant: 'tint', onPress: () => void requestWithdrawal(profile) };
  }
  return {
    label: 'Like',
    icon: 'heart-outline',
    onPress() {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
      rateMember(profile, 'hot');
    },
  };
}

export function ProfileActions({ detail }: { detail: ProfileDetail }): ReactElement {
  const navigation = useNavigation();
  const { userId } = detail.profile;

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
        icon="chatbubble-outline"
        variant={detail.match === null ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('Conversation', { userId })}
        style={styles.button}
      />
      <Button {...getLikeButtonProps(detail)} style={styles.button} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
