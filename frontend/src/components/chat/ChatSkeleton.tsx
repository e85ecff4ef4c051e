import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { Skeleton } from '../Skeleton';

const BUBBLE_WIDTHS = ['55%', '70%', '40%', '62%', '48%'] as const;
const BUBBLE_HEIGHT = 40;

export function ChatSkeleton(): ReactElement {
  return (
    <View style={styles.list}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={BUBBLE_HEIGHT}
          radius={radii.xl}
          style={index % 2 === 1 && styles.own}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: sizes.gutter },
  own: { alignSelf: 'flex-end' },
});
