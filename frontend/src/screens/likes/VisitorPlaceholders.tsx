import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { colors, radii, sizes, spacing } from '../../theme';
import { getSilhouettes } from './silhouetteArt';
import { VISITOR_AVATAR_SIZE, VISITOR_ROW_HEIGHT } from './VisitorRow';

/** Stands for `count` rows that are locked or, without `isLocked`, still loading. */
export function VisitorPlaceholders({ count, isLocked }: { count: number; isLocked: boolean }): ReactElement {
  return (
    <Card style={styles.card}>
      <DividedList>
        {getSilhouettes(count).map((silhouette, index) => (
          <View key={index}>
            <Divider />
            <View style={styles.row}>
              {isLocked ? <Image source={silhouette} style={styles.avatar} /> : <Skeleton style={styles.avatar} />}
              <View style={styles.bars}>
                <View style={[styles.bar, styles.nameBar]} />
                <View style={[styles.bar, styles.detailBar]} />
              </View>
              {isLocked && <Icon name="lock-closed-outline" color="upgradeAccent" />}
            </View>
          </View>
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: sizes.gutter, marginTop: spacing.md, paddingVertical: 0 },
  row: { height: VISITOR_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: { width: VISITOR_AVATAR_SIZE, height: VISITOR_AVATAR_SIZE, borderRadius: radii.full },
  bars: { flex: 1, gap: spacing.sm },
  bar: { borderRadius: radii.full, backgroundColor: colors.divider },
  nameBar: { width: '45%', height: 14 },
  detailBar: { width: '70%', height: 10 },
});
