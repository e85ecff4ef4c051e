import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, radii } from '../../src/theme';

/** Drawn as the notch of the phone, in the status bar, where the app has no control. */
export function DevMenuButton({ onPress }: { onPress: () => void }): ReactElement {
  return <Pressable role="button" aria-label="Dev menu" onPress={onPress} style={styles.notch} />;
}

const styles = StyleSheet.create({
  notch: {
    position: 'absolute',
    top: 0,
    left: '35%',
    width: '30%',
    height: 18,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    backgroundColor: colors.heading,
  },
});
