import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { borderWidths, colors, radii, sizes, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ButtonColors {
  background: ColorName;
  pressed: ColorName;
  content: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  primary: { background: 'primary', pressed: 'primaryPressed', content: 'surface' },
  secondary: { background: 'surface', pressed: 'fill', content: 'heading', border: 'borderEmphasis' },
  tint: { background: 'primaryTint', pressed: 'primaryBorder', content: 'primary' },
  danger: { background: 'danger', pressed: 'dangerPressed', content: 'surface' },
  success: { background: 'surface', pressed: 'fill', content: 'success', border: 'success' },
  dark: { background: 'heading', pressed: 'text', content: 'surface' },
  light: { background: 'surface', pressed: 'border', content: 'primary' },
  text: { background: 'transparent', pressed: 'fill', content: 'primary' },
  textMuted: { background: 'transparent', pressed: 'fill', content: 'textMuted' },
  textOnDark: { background: 'transparent', pressed: 'fillOnDark', content: 'surface' },
} as const satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Overrides `label` as the accessible name, for a label that repeats on the screen. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const variantColors = VARIANT_COLORS[variant];
  if (!isDisabled) {
    return variantColors;
  }
  const background = variantColors.background === 'transparent' ? 'transparent' : 'divider';
  return { background, pressed: background, content: 'textMuted' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { background, pressed: pressedBackground, content, border } = getButtonColors(variant, isDisabled);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        { backgroundColor: colors[pressed ? pressedBackground : background] },
        border && { borderWidth: borderWidths.thin, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <AppText variant={size === 'compact' ? 'label' : 'button'} color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  regular: { minHeight: sizes.button, borderRadius: radii.lg },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
