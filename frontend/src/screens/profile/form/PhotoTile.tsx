import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { MemberPhoto } from '../../../components/MemberPhoto';
import { Pill } from '../../../components/Pill';
import { removePhoto, uploadDraftPhotos, usePhotoUploadStore } from '../../../store/draftPhotos';
import { useMe } from '../../../store/sessionStore';
import { colors, iconSizes, radii, sizes, spacing, stateStyles } from '../../../theme';
import type { DraftPhoto } from '../../../utils/profileDraft';

const REMOVE_BUTTON_SIZE = 28;

interface PhotoTileProps {
  photo: DraftPhoto;
  index: number;
  onPress: () => void;
}

function UploadOverlay({ photo, index }: Omit<PhotoTileProps, 'onPress'>): ReactElement {
  const upload = usePhotoUploadStore((uploads) => uploads[photo.id]);
  if (upload?.status === 'failed') {
    return (
      <Pressable
        role="button"
        aria-label={upload.isRetryable ? `Retry photo ${index + 1}` : `Photo ${index + 1} can’t be used`}
        disabled={!upload.isRetryable}
        onPress={() => void uploadDraftPhotos([photo])}
        style={({ pressed }) => [styles.overlay, pressed && stateStyles.pressed]}
      >
        <Icon name={upload.isRetryable ? 'refresh' : 'alert-circle-outline'} size={iconSizes.xl} color="surface" />
        <AppText variant="smallStrong" color="surface" align="center">
          {upload.isRetryable ? 'Retry' : 'Can’t use'}
        </AppText>
      </Pressable>
    );
  }
  const percent = Math.round((upload?.progress ?? 0) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Uploading photo ${index + 1}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.overlay}
    >
      <AppText variant="smallStrong" color="surface">{`${percent}%`}</AppText>
      <View style={styles.progressTrack}>
        <View style={[styles.progressBar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

/** Fills its parent with a photo of the draft and its controls. */
export function PhotoTile({ photo, index, onPress }: PhotoTileProps): ReactElement {
  const { profile } = useMe();
  // The system can purge the local file while the draft is stored.
  const [isSourceReadable, setIsSourceReadable] = useState(true);
  const isHidden = photo.key !== null && profile?.hiddenPhotoKeys.includes(photo.key);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Photo ${index + 1}`}
        accessibilityHint="Opens options to move or remove it"
        disabled={photo.key === null}
        onPress={onPress}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && stateStyles.pressed]}
      >
        {photo.source && isSourceReadable ? (
          <Image
            source={{ uri: photo.source.uri }}
            cachePolicy="memory"
            onError={() => setIsSourceReadable(false)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <MemberPhoto photoKey={photo.key} size={index === 0 ? 'full' : 'thumbnail'} style={StyleSheet.absoluteFill} />
        )}
        {isHidden && <Pill label="Under review" tone="tint" style={styles.pill} />}
        {!isHidden && index === 0 && <Pill label="Main photo" tone="dark" style={styles.pill} />}
      </Pressable>
      {photo.key === null && <UploadOverlay photo={photo} index={index} />}
      <Pressable
        role="button"
        aria-label={`Remove photo ${index + 1}`}
        onPress={() => removePhoto(photo.id)}
        style={({ pressed }) => [styles.removeTarget, pressed && stateStyles.pressed]}
      >
        <View style={styles.removeButton}>
          <Icon name="close" size={iconSizes.sm} color="surface" />
        </View>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.lg,
    backgroundColor: colors.scrim,
  },
  progressTrack: { width: '60%', overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.fillOnDark },
  progressBar: { height: spacing.xs, backgroundColor: colors.accentOnDark },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeButton: {
    width: REMOVE_BUTTON_SIZE,
    height: REMOVE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
});
