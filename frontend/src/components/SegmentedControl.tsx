import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import {
  colors,
  durationsMs,
  easings,
  MAX_COMPACT_FONT_SCALE,
  radii,
  shadows,
  sizes,
  spacing,
  stateStyles,
} from '../theme';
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

function Thumb({ offsetX, width }: { offsetX: number; width: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        styles.thumb,
        {
          width,
          transform: [{ translateX: offsetX }],
          transitionProperty: ['transform', 'width'],
          transitionDuration: isMotionReduced ? 0 : durationsMs.medium,
          transitionTimingFunction: easings.decelerate,
        },
      ]}
    />
  );
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const [widthByIndex, setWidthByIndex] = useState<Record<number, number>>({});
  const selectedIndex = segments.findIndex((segment) => segment.value === value);
  const thumbWidth = widthByIndex[selectedIndex];
  const thumbOffsetX = segments.slice(0, selectedIndex).reduce((sum, _, index) => sum + (widthByIndex[index] ?? 0), 0);

  return (
    <View role="tablist" style={[styles.track, style]}>
      {thumbWidth !== undefined && <Thumb offsetX={thumbOffsetX} width={thumbWidth} />}
      {segments.map(({ value: segmentValue, label, badgeCount = 0 }, index) => {
        const isSelected = segmentValue === value;
        return (
          <Pressable
            key={segmentValue}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
            aria-selected={isSelected}
            onPress={() => onChange(segmentValue)}
            onLayout={({ nativeEvent: { layout } }) => {
              // A screen that is not displayed measures 0.
              if (layout.width > 0) setWidthByIndex((widths) => ({ ...widths, [index]: layout.width }));
            }}
            style={({ pressed }) => [styles.segment, pressed && stateStyles.pressed]}
          >
            <AppText
              variant="smallStrong"
              color={isSelected ? 'heading' : 'textMuted'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.label}
            >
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
    flexDirection: 'row',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  segment: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  thumb: {
    position: 'absolute',
    top: TRACK_PADDING,
    bottom: TRACK_PADDING,
    left: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
