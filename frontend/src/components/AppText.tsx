import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { colors, MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from '../theme';

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  display: 'heading',
  title: 'heading',
  heading: 'heading',
  quote: 'heading',
  name: 'heading',
  nameSmall: 'heading',
  button: 'heading',
  label: 'heading',
  overline: 'primary',
  accent: 'primary',
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({ variant = 'body', color, align, style, ...textProps }: AppTextProps): ReactElement {
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'text';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[colorName], textAlign: align }, style]}
      {...textProps}
    />
  );
}
