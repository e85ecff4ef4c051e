import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, sizes, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';

const TONE_COLORS = {
  default: { tile: 'fill', border: 'transparent', icon: 'textMuted', label: 'heading' },
  upgrade: { tile: 'surface', border: 'upgradeAccent', icon: 'upgradeAccent', label: 'heading' },
  danger: { tile: 'primaryTint', border: 'transparent', icon: 'danger', label: 'danger' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface RowDescription {
  label: string;
  icon?: IconName;
  subtitle?: string;
  tone?: keyof typeof TONE_COLORS;
}

interface RowContentProps extends RowDescription {
  /** Rendered in place of an icon. */
  leading?: ReactNode;
  /** Trailing elements. */
  children?: ReactNode;
}

/** The layout of a row with a label. Render it inside a DividedList. */
export function RowContent({
  label,
  icon,
  subtitle,
  tone = 'default',
  leading,
  children,
}: RowContentProps): ReactElement {
  const toneColors = TONE_COLORS[tone];
  return (
    <>
      <Divider />
      <View style={[styles.row, subtitle !== undefined && styles.rowWithSubtitle]}>
        {leading}
        {icon && (
          <View
            style={[styles.tile, { backgroundColor: colors[toneColors.tile], borderColor: colors[toneColors.border] }]}
          >
            <Icon name={icon} color={toneColors.icon} />
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="label" color={toneColors.label}>
            {label}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="small" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  rowWithSubtitle: { minHeight: sizes.rowWithSubtitle, paddingVertical: spacing.md },
  tile: {
    width: sizes.rowTile,
    height: sizes.rowTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: borderWidths.thin,
  },
  text: { flex: 1 },
});
