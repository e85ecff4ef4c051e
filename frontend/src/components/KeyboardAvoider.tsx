import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

interface KeyboardAvoiderProps {
  children: ReactNode;
}

/**
 * Shrinks its children above the keyboard, which edge-to-edge Android does not do by itself.
 * Render it as a direct child of Screen, around the body and a footer that pads the bottom safe area.
 */
export function KeyboardAvoider({ children }: KeyboardAvoiderProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The keyboard covers the bottom safe area, so the footer's padding for it can slide behind the keyboard.
  const keyboardVerticalOffset = -Math.max(insets.bottom - spacing.md, 0);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardVerticalOffset} style={styles.container}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
