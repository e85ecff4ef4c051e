import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { bubbleStyles } from '../../components/chat/TextBubble';
import { MotionView } from '../../components/MotionView';
import { colors, radii, spacing } from '../../theme';

const DOT_DELAYS_MS = [0, 300, 600];

export function TypingIndicator(): ReactElement {
  return (
    <MotionView
      animation="slideUp"
      accessible
      role="status"
      aria-label="Typing"
      style={[bubbleStyles.bubble, bubbleStyles.other, styles.bubble]}
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <MotionView key={delayMs} animation="pulse" delayMs={delayMs} style={styles.dot} />
      ))}
    </MotionView>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: spacing.xs,
    marginBottom: spacing.sm,
    paddingVertical: 15,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.textMuted },
});
