import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, iconSizes, radii, sizes, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const DOT_SIZE = 7;

const TONE_COLORS = {
  light: { background: 'surface', content: 'heading' },
  dark: { background: 'scrim', content: 'surface' },
  onDark: { background: 'fillOnDark', content: 'surface' },
  tint: { background: 'primaryTint', content: 'primary' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface PillProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: IconName;
  iconColor?: ColorName;
  dotColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone = 'light', icon, iconColor, dotColor, style }: PillProps): ReactElement {
  const { background, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
      {icon && <Icon name={icon} size={iconSizes.xs} color={iconColor ?? content} />}
      <AppText variant="captionStrong" color={content} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
});
