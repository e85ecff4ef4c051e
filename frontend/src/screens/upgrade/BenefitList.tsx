import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme';
import type { UpgradeFeature } from '../../utils/upgradeFeatures';

export const BENEFITS: Record<UpgradeFeature, { icon: IconName; label: string }> = {
  likes: { icon: 'heart-outline', label: 'See who likes you' },
  visitors: { icon: 'people-outline', label: 'See every visitor' },
  hideProfile: { icon: 'eye-off-outline', label: 'Hide your profile' },
  hideVisits: { icon: 'footsteps-outline', label: 'Hide your visits' },
  advancedSearch: { icon: 'options-outline', label: 'Advanced search' },
  calls: { icon: 'videocam-outline', label: 'Audio and video calls' },
  readReceipts: { icon: 'checkmark-done-outline', label: 'Read receipts' },
  images: { icon: 'image-outline', label: 'Photos in chat' },
  city: { icon: 'business-outline', label: 'The 3D City' },
  noAds: { icon: 'ban-outline', label: 'No ads' },
};

/** For a dark background. */
export function BenefitList({ highlightedFeature }: { highlightedFeature?: UpgradeFeature }): ReactElement {
  const width = useIsNarrowScreen() ? '100%' : '50%';
  return (
    <View role="list" style={styles.benefits}>
      {Object.entries(BENEFITS).map(([feature, { icon, label }]) => (
        <View key={feature} role="listitem" style={[styles.benefit, { width }]}>
          <Icon name={icon} color="accentOnDark" />
          <AppText
            variant={feature === highlightedFeature ? 'smallStrong' : 'small'}
            color={feature === highlightedFeature ? 'accentOnDark' : 'surface'}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  benefit: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1, paddingRight: spacing.xs },
});
