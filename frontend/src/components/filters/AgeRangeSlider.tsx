import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useMe } from '../../store/sessionStore';
import { borderWidths, colors, radii, shadows, sizes } from '../../theme';
import type { SearchFilters } from '../../utils/searchFilters';
import { AppText } from '../AppText';

/** At this end of the track the upper thumb sets no limit. */
const HIGHEST_AGE = 80;
const THUMB_SIZE = 28;
const TRACK_HEIGHT = 4;
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type AgeRange = Pick<SearchFilters, 'minAge' | 'maxAge'>;
type Thumb = keyof AgeRange;

const THUMBS: readonly Thumb[] = ['minAge', 'maxAge'];
const THUMB_LABELS: Record<Thumb, string> = { minAge: 'Youngest age', maxAge: 'Oldest age' };

function describeRange({ minAge, maxAge }: AgeRange, lowestAge: number): string {
  if (!maxAge) return minAge ? `${minAge} and older` : 'Any age';
  return `${minAge ?? lowestAge} to ${maxAge}`;
}

export function AgeRangeSlider({
  value,
  onChange,
}: {
  value: AgeRange;
  onChange(value: AgeRange): void;
}): ReactElement {
  const lowestAge = useMe().limits.minAge;
  const [width, setWidth] = useState(0);
  const draggedThumb = useSharedValue<Thumb>('minAge');
  const ages = { minAge: value.minAge ?? lowestAge, maxAge: value.maxAge ?? HIGHEST_AGE };
  const pointsPerYear = Math.max(width - THUMB_SIZE, 1) / (HIGHEST_AGE - lowestAge);

  const getOffset = (age: number) => (age - lowestAge) * pointsPerYear;
  const getAge = (x: number) => lowestAge + (x - THUMB_SIZE / 2) / pointsPerYear;

  function moveThumb(thumb: Thumb, targetAge: number): void {
    const [lowerBound, upperBound] = thumb === 'minAge' ? [lowestAge, ages.maxAge] : [ages.minAge, HIGHEST_AGE];
    const age = Math.min(Math.max(Math.round(targetAge), lowerBound), upperBound);
    const isAtEnd = age === (thumb === 'minAge' ? lowestAge : HIGHEST_AGE);
    if (age !== ages[thumb]) onChange({ [thumb]: isAtEnd ? undefined : age });
  }

  const getNearestThumb = (x: number): Thumb => (getAge(x) < (ages.minAge + ages.maxAge) / 2 ? 'minAge' : 'maxAge');

  // One gesture for the whole track, so that thumbs that overlap both stay within reach.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(({ x }) => draggedThumb.set(getNearestThumb(x)))
    .onStart(({ x }) => {
      if (ages.minAge === ages.maxAge) draggedThumb.set(getNearestThumb(x));
    })
    .onUpdate(({ x }) => moveThumb(draggedThumb.get(), getAge(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => moveThumb(getNearestThumb(x), getAge(x)));

  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="label">Age</AppText>
        <AppText color="textMuted">{describeRange(value, lowestAge)}</AppText>
      </View>
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View style={styles.slider} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <View style={styles.track} />
          <View
            style={[
              styles.selection,
              { left: getOffset(ages.minAge) + THUMB_SIZE / 2, width: (ages.maxAge - ages.minAge) * pointsPerYear },
            ]}
          />
          {THUMBS.map((thumb) => (
            <View
              key={thumb}
              accessible
              role="slider"
              aria-label={THUMB_LABELS[thumb]}
              aria-valuemin={lowestAge}
              aria-valuemax={HIGHEST_AGE}
              aria-valuenow={ages[thumb]}
              aria-valuetext={String(ages[thumb])}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                moveThumb(thumb, ages[thumb] + (nativeEvent.actionName === 'increment' ? 1 : -1))
              }
              style={[styles.thumb, { left: getOffset(ages[thumb]) }]}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: radii.full, backgroundColor: colors.border },
  selection: { position: 'absolute', height: TRACK_HEIGHT, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    borderWidth: borderWidths.thick,
    borderColor: colors.primary,
    backgroundColor: colors.white,
    ...shadows.card,
  },
});
