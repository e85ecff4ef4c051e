import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { borderWidths, colors, iconSizes, radii, sizes, spacing, stateStyles } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';

const MIN_WIDTH = 100;

interface AdvancedFilterTileProps {
  label: string;
  selectedCount: number;
  isLocked: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

export function AdvancedFilterTile(props: AdvancedFilterTileProps): ReactElement {
  const { label, selectedCount, isLocked, isExpanded, onPress } = props;
  const minWidth = MIN_WIDTH * useFontScale();
  const countLabel = selectedCount > 0 ? `${label}, ${selectedCount} selected` : label;
  return (
    <Pressable
      role="button"
      aria-label={isLocked ? `${label}, locked` : countLabel}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tile,
        { minWidth },
        isExpanded && styles.expanded,
        pressed && stateStyles.pressed,
      ]}
    >
      <AppText variant="label" color={isLocked ? 'textMuted' : 'heading'} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {isLocked && <Icon name="lock-closed-outline" size={iconSizes.sm} color="upgradeAccent" />}
      {!isLocked && <Badge count={selectedCount} />}
      {!isLocked && selectedCount === 0 && (
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={iconSizes.sm} color="textMuted" />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: sizes.touchTarget,
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  expanded: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flex: 1 },
});
