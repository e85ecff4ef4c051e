import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { borderWidths, colors } from '../theme';
import { Pill } from './Pill';

interface GoldPillProps {
  isLocked: boolean;
}

/** Marks a feature that requires the upgrade. */
export function GoldPill({ isLocked }: GoldPillProps): ReactElement {
  return (
    <Pill
      label="Gold"
      icon={isLocked ? 'lock-closed-outline' : 'sparkles-outline'}
      iconColor="upgradeAccent"
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center', borderWidth: borderWidths.thin, borderColor: colors.upgradeAccent },
});
