import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TitleHeader } from '../../components/TitleHeader';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { borderWidths, colors, iconSizes, sizes, spacing } from '../../theme';
import type { UpgradeFeature } from '../../utils/upgradeFeatures';

const BENEFITS: Record<UpgradeFeature, { icon: IconName; label: string }> = {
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

interface UpgradeHeroProps {
  isUpgraded: boolean;
  /** The locked feature that opened the screen. */
  highlightedFeature?: UpgradeFeature;
  onClose: () => void;
}

export function UpgradeHero({ isUpgraded, highlightedFeature, onClose }: UpgradeHeroProps): ReactElement {
  const iconSize = useIsNarrowScreen() ? iconSizes.xs : iconSizes.md;
  return (
    <LinearGradient colors={[colors.primaryPressed, colors.heading]} style={styles.hero}>
      <TitleHeader
        overline={isUpgraded ? 'Your membership' : 'Upgrade'}
        title="Porchlight Gold"
        isOnDark
        trailing={<IconButton icon="close" label="Close" variant="onDark" onPress={onClose} />}
      />
      <View role="list" style={styles.benefits}>
        {Object.entries(BENEFITS).map(([feature, { icon, label }]) => (
          <View key={feature} role="listitem" style={styles.benefit}>
            <Icon name={icon} size={iconSize} color="accentOnDark" />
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
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.lg,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    borderBottomWidth: borderWidths.thick,
    borderBottomColor: colors.upgradeAccent,
  },
  benefits: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  benefit: { width: '50%', minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1, paddingRight: spacing.xs },
});
