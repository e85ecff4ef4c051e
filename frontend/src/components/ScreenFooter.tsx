import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderWidths, colors, sizes, spacing } from '../theme';

interface ScreenFooterProps {
  children: ReactNode;
  /** Draws a surface background and a top border. */
  isRaised?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Actions pinned below a screen's scrolling body. */
export function ScreenFooter({ children, isRaised = false, style }: ScreenFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  return <View style={[styles.footer, isRaised && styles.raised, { paddingBottom }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingTop: spacing.md },
  raised: { borderTopWidth: borderWidths.thin, borderTopColor: colors.border, backgroundColor: colors.surface },
});
