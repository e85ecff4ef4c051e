import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { getServices } from '../../services/services';
import { flipCamera } from '../../store/calls/callActions';
import { borderWidths, colors, iconSizes, radii, sizes, spacing, stateStyles } from '../../theme';

const REGULAR_SIZE = { width: 100, height: 132 };
const NARROW_SIZE = { width: 72, height: 96 };

export function SelfView({ streamId, isFrontCamera }: { streamId: string; isFrontCamera: boolean }): ReactElement {
  const { VideoView } = getServices().callDevice;
  const size = useIsNarrowScreen() ? NARROW_SIZE : REGULAR_SIZE;
  return (
    <Pressable
      role="button"
      aria-label="Flip camera"
      onPress={() => void flipCamera()}
      style={({ pressed }) => [styles.frame, size, pressed && stateStyles.pressed]}
    >
      <VideoView streamId={streamId} isMirrored={isFrontCamera} isOverlay style={StyleSheet.absoluteFill} />
      <View style={styles.badge}>
        <Icon name="camera-reverse-outline" size={iconSizes.sm} color="surface" />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    right: sizes.gutter,
    bottom: sizes.gutter,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: borderWidths.thick,
    borderColor: colors.white,
    backgroundColor: colors.heading,
  },
  badge: { margin: spacing.xs, padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.scrim },
});
