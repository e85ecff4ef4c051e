import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Verdict } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, iconSizes, radii, shadows, spacing } from '../../theme';
import { getVerdictDirection, VERDICT_DISTANCE } from './swipeGesture';

const STAMPS = {
  hot: { label: 'HOT', icon: 'flame-outline', color: 'primary' },
  not: { label: 'NOT', icon: 'close', color: 'heading' },
} as const;

/** Fades in as the card moves toward `verdict`. */
export function VerdictStamp({ verdict, offsetX }: { verdict: Verdict; offsetX: SharedValue<number> }): ReactElement {
  const { label, icon, color } = STAMPS[verdict];
  const direction = getVerdictDirection(verdict);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(offsetX.get() * direction, [VERDICT_DISTANCE / 10, VERDICT_DISTANCE / 2], [0, 1], 'clamp'),
  }));

  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[verdict], { borderColor: colors[color] }, fadeStyle]}>
      <Icon name={icon} size={iconSizes.xl} color={color} />
      <AppText variant="title" color={color} style={styles.label}>
        {label}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    top: spacing.xxxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 3,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  hot: { left: spacing.lg, transform: [{ rotate: '-16deg' }] },
  not: { right: spacing.lg, transform: [{ rotate: '16deg' }] },
  label: { letterSpacing: 2 },
});
