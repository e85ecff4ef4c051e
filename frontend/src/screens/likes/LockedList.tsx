import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getListProps } from '../../components/listProps';
import { ScreenFooter } from '../../components/ScreenFooter';
import type { CachedListResult } from '../../hooks/useCachedList';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { useUpgradeGate } from '../../hooks/useUpgradeGate';
import { spacing } from '../../theme';
import { formatCappedCount } from '../../utils/text';
import type { UpgradeFeature } from '../../utils/upgradeFeatures';

interface LockedListProps {
  list: CachedListResult<unknown>;
  /** The words after the count, such as "people like you". */
  countSuffix: string;
  feature: UpgradeFeature;
  /** The placeholders. */
  children: ReactNode;
}

/** What a free member sees in place of a list: placeholders, the count and the way to upgrade. */
export function LockedList({ list, countSuffix, feature, children }: LockedListProps): ReactElement {
  const { requireUpgrade } = useUpgradeGate();
  const paddingBottom = useTabBarInset();
  const titleVariant = useIsNarrowScreen() ? 'heading' : 'title';

  return (
    <View style={styles.container}>
      <ScrollView refreshControl={getListProps(list).refreshControl} showsVerticalScrollIndicator={false}>
        <View aria-hidden>{children}</View>
      </ScrollView>
      <ScreenFooter style={[styles.footer, { paddingBottom }]}>
        <Card tone="upgrade" style={styles.card}>
          <View>
            <AppText variant={titleVariant} role="heading" align="center">
              <AppText variant={titleVariant} color="primary">
                {formatCappedCount(list.totalCount ?? 0)}
              </AppText>
              {` ${countSuffix}`}
            </AppText>
            <AppText color="textMuted" align="center">
              See who with Porchlight Gold.
            </AppText>
          </View>
          <Button label="Upgrade to Gold" onPress={() => requireUpgrade(feature)} />
        </Card>
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  footer: { paddingTop: spacing.xs },
  card: { gap: spacing.md },
});
