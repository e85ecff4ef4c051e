import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '../../components/IconButton';
import { MemberPhoto } from '../../components/MemberPhoto';
import { useOverlay } from '../../hooks/useOverlay';
import { colors, sizes, spacing } from '../../theme';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

interface ImageViewerProps {
  mediaKey: string;
  onClose: () => void;
}

/** Shows an image full screen. A pinch or a double tap zooms it, and a vertical drag at its normal size closes it. */
export function ImageViewer({ mediaKey, onClose }: ImageViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  useOverlay(true, onClose);

  function animateToScale(targetScale: number): void {
    'worklet';
    const maxX = (width * (targetScale - 1)) / 2;
    const maxY = (height * (targetScale - 1)) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxX, maxX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxY, maxY)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => animateToScale(scale.get()));
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationY }) => {
      if (scale.get() === 1 && Math.abs(translationY) > DISMISS_DISTANCE) scheduleOnRN(onClose);
      animateToScale(scale.get());
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => animateToScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      {/* A modal is a separate native window on Android, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <StatusBar style="light" />
        <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <MemberPhoto
              photoKey={mediaKey}
              accessibilityLabel="Full-size photo"
              contentFit="contain"
              placeholderIcon="image-outline"
              style={styles.viewer}
            />
          </Animated.View>
        </GestureDetector>
        <IconButton
          icon="close"
          label="Close photo"
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + spacing.sm }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.heading },
  closeButton: { position: 'absolute', right: sizes.gutter },
});
