import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, MAX_COMPACT_FONT_SCALE, radii, sizes, spacing } from '../theme';
import { formatCappedCount } from '../utils/text';
import { AppText } from './AppText';

interface BadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing when `count` is 0. */
export function Badge({ count, style }: BadgeProps): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="tabSelected" color="surface" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {formatCappedCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.badge,
    minHeight: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
