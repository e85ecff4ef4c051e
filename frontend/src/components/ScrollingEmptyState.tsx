import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ScreenScrollView } from './ScreenScrollView';

/** An EmptyState as the whole body of a screen. It scrolls when large text makes it taller than the screen. */
export function ScrollingEmptyState(props: EmptyStateProps): ReactElement {
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  // EmptyState has its own gutter.
  content: { paddingHorizontal: 0 },
});
