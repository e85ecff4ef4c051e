import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { bubbleStyles } from '../../components/chat/TextBubble';
import { colors, radii, spacing } from '../../theme';

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_DURATION_MS = 480;
const MIN_OPACITY = 0.3;

function Dot({ delayMs }: { delayMs: number }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true)));
    return () => cancelAnimation(opacity);
  }, [opacity, delayMs]);

  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

export function TypingIndicator(): ReactElement {
  return (
    <View accessible role="status" aria-label="Typing" style={[bubbleStyles.bubble, bubbleStyles.other, styles.bubble]}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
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
