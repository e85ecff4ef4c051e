import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

const ROW_COUNT = 7;

export function MemberRowsSkeleton(): ReactElement {
  return (
    <View style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={sizes.avatar} height={sizes.avatar} radius={radii.full} />
          <View style={styles.text}>
            <Skeleton width="40%" height={spacing.lg} />
            <Skeleton width="60%" height={spacing.md} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
