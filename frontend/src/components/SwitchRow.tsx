import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durationsMs, radii, shadows, stateStyles } from '../theme';
import { RowContent, type RowDescription } from './RowContent';

const TRACK_WIDTH = 51;
const TRACK_HEIGHT = 31;
const TRACK_PADDING = 2;
const THUMB_SIZE = TRACK_HEIGHT - 2 * TRACK_PADDING;
const THUMB_TRAVEL = TRACK_WIDTH - TRACK_HEIGHT;

interface SwitchRowProps extends RowDescription {
  value: boolean;
  onValueChange: (value: boolean) => void;
  isBusy?: boolean;
  isDisabled?: boolean;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({
  value,
  onValueChange,
  isBusy = false,
  isDisabled = false,
  ...description
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.short }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={description.label}
      accessibilityHint={description.subtitle}
      aria-checked={value}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onValueChange(!value)}
      style={({ pressed }) => [pressed && stateStyles.pressed, isDisabled && stateStyles.disabled]}
    >
      <RowContent {...description}>
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]}>
            {isBusy && <ActivityIndicator color={colors.primary} aria-hidden />}
          </Animated.View>
        </View>
      </RowContent>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.white,
    ...shadows.card,
  },
});
