import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { TitleHeader } from '../../components/TitleHeader';
import { borderWidths, colors, sizes, spacing } from '../../theme';
import type { UpgradeFeature } from '../../utils/upgradeFeatures';
import { BenefitList, BENEFITS } from './BenefitList';

interface UpgradeHeroProps {
  isUpgraded: boolean;
  /** The locked feature that opened the screen. */
  highlightedFeature?: UpgradeFeature;
  /** Without the list, one line names the highlighted benefit. */
  hasBenefitList: boolean;
  onClose: () => void;
}

export function UpgradeHero({
  isUpgraded,
  highlightedFeature,
  hasBenefitList,
  onClose,
}: UpgradeHeroProps): ReactElement {
  return (
    <LinearGradient
      colors={[colors.primaryPressed, colors.heading]}
      style={[styles.hero, !hasBenefitList && styles.compactHero]}
    >
      <TitleHeader
        overline={isUpgraded ? 'Your membership' : 'Upgrade'}
        title="Porchlight Gold"
        isOnDark
        trailing={<IconButton icon="close" label="Close" variant="onDark" onPress={onClose} />}
      />
      {hasBenefitList ? (
        <BenefitList highlightedFeature={highlightedFeature} />
      ) : (
        <AppText
          variant="small"
          color="surface"
        >{`${BENEFITS[highlightedFeature ?? 'likes'].label}, and more.`}</AppText>
      )}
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
  compactHero: { gap: 0, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
