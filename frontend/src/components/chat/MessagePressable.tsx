import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { stateStyles } from '../../theme';

const LONG_PRESS_DELAY_MS = 350;
/** Extends a one-line bubble, which is 40 points tall, to the minimum touch target. */
const HIT_SLOP = 2;

export interface MessagePressableProps {
  isOwn: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Aligns a message to its sender's side, and offers its long press to screen readers too. */
export function MessagePressable({
  isOwn,
  accessibilityLabel,
  onPress,
  onLongPress,
  style,
  children,
}: MessagePressableProps): ReactElement {
  return (
    <Pressable
      role={onPress ? 'button' : undefined}
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      delayLongPress={LONG_PRESS_DELAY_MS}
      hitSlop={HIT_SLOP}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: 'Message options' }]}
      onAccessibilityAction={onLongPress}
      style={({ pressed }) => [
        styles.message,
        isOwn ? styles.own : styles.other,
        style,
        pressed && stateStyles.pressed,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1 },
  own: { alignSelf: 'flex-end' },
  other: { alignSelf: 'flex-start' },
});
