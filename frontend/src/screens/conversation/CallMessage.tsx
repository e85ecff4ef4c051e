import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChatMessage } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radii, sizes, spacing } from '../../theme';
import { describeCallMessage } from '../../utils/callMessage';
import { formatTime } from '../../utils/dates';

export function CallMessage({ message, isOwn }: { message: ChatMessage; isOwn: boolean }): ReactElement {
  const { text, isVideo, isMissed } = describeCallMessage(message.body, isOwn);
  return (
    <View accessible style={styles.pill}>
      <Icon name={isVideo ? 'videocam-outline' : 'call-outline'} color={isMissed ? 'danger' : 'textMuted'} />
      <AppText variant="smallStrong" style={styles.text}>
        {text}
      </AppText>
      <AppText variant="small" color="textMuted">
        {formatTime(message.sentAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  text: { flexShrink: 1 },
});
