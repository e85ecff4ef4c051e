import { CameraView, type CameraType } from 'expo-camera';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { SourcePhoto } from '../../services/photoFiles';
import { colors, opacities, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';

const SHUTTER_SIZE = 72;
const SHUTTER_RING_WIDTH = 5;

interface ViewfinderProps {
  onCapture: (photo: SourcePhoto) => void;
  onCancel: () => void;
}

export function Viewfinder({ onCapture, onCancel }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('front');
  const [isShutterEnabled, setIsShutterEnabled] = useState(false);
  const [photo, setPhoto] = useState<SourcePhoto | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function capturePhoto(): Promise<void> {
    setIsShutterEnabled(false);
    setErrorText(null);
    try {
      setPhoto((await cameraRef.current?.takePictureAsync()) ?? null);
    } catch {
      setErrorText('That photo didn’t take. Please try again.');
    } finally {
      setIsShutterEnabled(true);
    }
  }

  return (
    <Screen edges={['top', 'bottom']} style={styles.screen}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton icon="close" label="Close camera" variant="onDark" onPress={onCancel} />
      </View>
      <View style={styles.preview}>
        <CameraView
          ref={cameraRef}
          facing={facing}
          onCameraReady={() => setIsShutterEnabled(true)}
          onMountError={() => setErrorText('The camera isn’t available. You can choose a photo from your library.')}
          style={StyleSheet.absoluteFill}
        />
        {photo && <Image source={{ uri: photo.uri }} accessibilityLabel="Your photo" style={StyleSheet.absoluteFill} />}
      </View>
      {errorText !== null && (
        <AppText role="alert" color="surface" align="center" style={styles.error}>
          {errorText}
        </AppText>
      )}
      {photo ? (
        <View style={styles.controls}>
          <Button label="Retake" variant="textOnDark" onPress={() => setPhoto(null)} style={styles.choice} />
          <Button label="Use photo" variant="light" onPress={() => onCapture(photo)} style={styles.choice} />
        </View>
      ) : (
        <View style={styles.controls}>
          <View style={styles.spacer} />
          <Pressable
            role="button"
            aria-label="Take photo"
            disabled={!isShutterEnabled}
            onPress={() => void capturePhoto()}
            style={({ pressed }) => [styles.shutter, (pressed || !isShutterEnabled) && styles.dimmed]}
          />
          <IconButton
            icon="camera-reverse-outline"
            label="Switch camera"
            variant="onDark"
            onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.heading },
  header: { height: sizes.stackHeader, justifyContent: 'center', paddingHorizontal: sizes.gutter },
  preview: { flex: 1, marginHorizontal: spacing.sm, overflow: 'hidden', borderRadius: radii.xl },
  error: { padding: spacing.lg },
  controls: {
    height: SHUTTER_SIZE + 2 * spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
  },
  choice: { flex: 1 },
  spacer: { width: sizes.touchTarget },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: radii.full,
    borderWidth: SHUTTER_RING_WIDTH,
    borderColor: colors.tabBar,
    backgroundColor: colors.surface,
  },
  dimmed: { opacity: opacities.disabled },
});
