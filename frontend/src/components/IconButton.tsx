import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { borderWidths, colors, iconSizes, radii, sizes, stateStyles, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';

const VARIANT_COLORS = {
  outlined: { background: 'surface', pressed: 'fill', content: 'heading', border: 'border' },
  /** Has the height and shape of a secondary Button, to sit in a row with one. */
  square: { background: 'surface', pressed: 'fill', content: 'heading', border: 'borderEmphasis' },
  primary: { background: 'primary', pressed: 'primaryPressed', content: 'surface', border: 'transparent' },
  muted: { background: 'divider', pressed: 'border', content: 'textMuted', border: 'transparent' },
  plain: { background: 'transparent', pressed: 'fill', content: 'heading', border: 'transparent' },
  onDark: { background: 'fillOnDark', pressed: 'fillOnDarkPressed', content: 'surface', border: 'transparent' },
  plainOnDark: { background: 'transparent', pressed: 'fillOnDark', content: 'accentOnDark', border: 'transparent' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Overrides the variant's icon color. */
  color?: ColorName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isBusy = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const variantColors = VARIANT_COLORS[variant];
  const contentColor = color ?? variantColors.content;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variant === 'square' && styles.square,
        {
          backgroundColor: colors[pressed ? variantColors.pressed : variantColors.background],
          borderColor: colors[variantColors.border],
        },
        isDisabled && stateStyles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[contentColor]} aria-hidden />
      ) : (
        <Icon name={icon} size={iconSizes.lg} color={contentColor} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    borderWidth: borderWidths.thin,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { width: sizes.button, height: sizes.button, borderRadius: radii.lg },
});
