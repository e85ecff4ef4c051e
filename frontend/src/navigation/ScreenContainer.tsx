import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOverlayOpen } from '../store/overlayStore';

/** A sheet is a view in the same window as the screens, so screen readers would reach the controls behind it. */
export function ScreenContainer({ children }: PropsWithChildren): ReactElement {
  const isCovered = useIsOverlayOpen();
  return (
    <View
      // A view that stops being flattened would have its native children moved into it.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.container}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
