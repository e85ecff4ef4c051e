import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { borderWidths } from '../theme';

interface DividedListProps extends ViewProps {
  children: ReactNode;
}

/**
 * Holds rows that each start with a Divider, and clips the first one.
 * Rows can then be nested in fragments or render nothing without leaving a stray line.
 */
export function DividedList({ children, style, ...viewProps }: DividedListProps): ReactElement {
  return (
    <View style={[styles.clip, style]} {...viewProps}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  rows: { marginTop: -borderWidths.thin },
});
