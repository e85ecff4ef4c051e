import { useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../theme';
import { MemberPhoto } from '../MemberPhoto';
import { Pill } from '../Pill';

interface PhotoPagerProps {
  photoKeys: readonly string[];
  onIndexChange?: (index: number) => void;
}

/** Fills its parent. A swipe or a tap shows the next photo. */
export function PhotoPager({ photoKeys, onIndexChange }: PhotoPagerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [currentIndex, setCurrentIndex] = useState(0);
  const photoCount = photoKeys.length;

  if (photoCount <= 1) {
    return <MemberPhoto photoKey={photoKeys[0] ?? null} accessibilityLabel="Photo" style={StyleSheet.absoluteFill} />;
  }

  function handleScroll({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    const index = Math.round(contentOffset.x / layoutMeasurement.width);
    if (index === currentIndex || photoKeys[index] === undefined) return;
    setCurrentIndex(index);
    onIndexChange?.(index);
  }

  function showPhoto(index: number): void {
    scrollViewRef.current?.scrollTo({ x: (index % photoCount) * size.width, animated: !isMotionReduced });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another can report an empty layout.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      >
        {photoKeys.map((photoKey, index) => (
          <Pressable
            key={photoKey}
            role="button"
            aria-label={`Photo ${index + 1} of ${photoCount}`}
            accessibilityHint="Shows the next photo"
            onPress={() => showPhoto(index + 1)}
          >
            <MemberPhoto photoKey={photoKey} priority={index === 0 ? 'high' : 'low'} style={size} />
          </Pressable>
        ))}
      </ScrollView>
      <Pill label={`${Math.min(currentIndex + 1, photoCount)} / ${photoCount}`} tone="dark" style={styles.counter} />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', top: spacing.md, right: spacing.md, pointerEvents: 'none' },
});
