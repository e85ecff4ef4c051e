import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from '../../../components/ScreenFooter';
import { colors, sizes, spacing } from '../../../theme';

const FOOTER_CLEARANCE = sizes.button + 2 * spacing.md + spacing.xxxl;

interface FormLayoutProps {
  children: ReactNode;
  footer: ReactNode;
}

/** A scrolling form that keeps the focused input and the footer above the keyboard. */
export function FormLayout({ children, footer }: FormLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={FOOTER_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: Math.max(insets.bottom - spacing.md, 0) }}>
        <ScreenFooter style={styles.footer}>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, padding: sizes.gutter },
  footer: { backgroundColor: colors.background },
});
