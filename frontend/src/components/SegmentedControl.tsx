import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, opacities, radii, shadows, sizes, spacing } from '../theme';
import type { Option } from '../utils/options';
import { AppText } from './AppText';
import { Badge } from './Badge';

const TRACK_PADDING = 3;

export interface Segment<Value> extends Option<Value> {
  badgeCount?: number;
}

interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {segments.map(({ value: segmentValue, label, badgeCount = 0 }) => {
        const isSelected = segmentValue === value;
        return (
          <Pressable
            key={segmentValue}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
            aria-selected={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(segmentValue)}
            style={({ pressed }) => [styles.segment, isSelected && styles.selected, pressed && styles.pressed]}
          >
            <AppText variant="smallStrong" color={isSelected ? 'heading' : 'textMuted'} style={styles.label}>
              {label}
            </AppText>
            <Badge count={badgeCount} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  selected: { backgroundColor: colors.surface, ...shadows.card },
  pressed: { opacity: opacities.pressed },
  label: { flexShrink: 1, textAlign: 'center' },
});
