import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { borderWidths, colors, radii, shadows, spacing } from '../theme';

interface CardProps extends ViewProps {
  tone?: 'default' | 'upgrade' | 'tint';
}

export function Card({ tone = 'default', style, ...viewProps }: CardProps): ReactElement {
  return <View style={[styles.card, styles[tone], style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.lg, borderWidth: borderWidths.thin },
  default: { borderColor: colors.border, backgroundColor: colors.surface, ...shadows.card },
  upgrade: { borderColor: colors.upgradeAccent, backgroundColor: colors.surface, ...shadows.card },
  tint: { borderColor: colors.primaryBorder, backgroundColor: colors.primaryTint },
});
