import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderWidths, colors, sizes, spacing, withOpacity } from '../theme';

const FADE_COLORS = [withOpacity(colors.background, 0), colors.background] as const;

interface ScreenFooterProps {
  children: ReactNode;
  /** Draws a surface background and a top border. Otherwise the body fades out above the footer. */
  isRaised?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Actions pinned below a screen's scrolling body. */
export function ScreenFooter({ children, isRaised = false, style }: ScreenFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  return (
    <View style={[styles.footer, isRaised && styles.raised, { paddingBottom }, style]}>
      {!isRaised && <LinearGradient colors={FADE_COLORS} style={styles.fade} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingTop: spacing.md },
  fade: { position: 'absolute', top: -spacing.lg, left: 0, right: 0, height: spacing.lg, pointerEvents: 'none' },
  raised: { borderTopWidth: borderWidths.thin, borderTopColor: colors.border, backgroundColor: colors.surface },
});
