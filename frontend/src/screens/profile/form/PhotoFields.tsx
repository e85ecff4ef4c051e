import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenuSheet, type MenuAction } from '../../../components/ActionMenuSheet';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import type { ProfileForm } from '../../../hooks/useProfileForm';
import { addPhotos, movePhoto, removePhoto, resumePhotoUploads, usePhotoUploadStore } from '../../../store/draftPhotos';
import { useMe } from '../../../store/sessionStore';
import { spacing } from '../../../theme';
import type { DraftPhoto } from '../../../utils/profileDraft';
import { PhotoGrid } from './PhotoGrid';

function listPhotoActions(photos: readonly DraftPhoto[], photoId: string): MenuAction[] {
  const index = photos.findIndex((photo) => photo.id === photoId);
  const actions: MenuAction[] = [];
  if (index > 0) {
    actions.push({ label: 'Make main photo', icon: 'star-outline', onPress: () => movePhoto(photoId, 0) });
  }
  if (index > 1) {
    actions.push({ label: 'Move earlier', icon: 'arrow-back', onPress: () => movePhoto(photoId, index - 1) });
  }
  if (index < photos.length - 1) {
    actions.push({ label: 'Move later', icon: 'arrow-forward', onPress: () => movePhoto(photoId, index + 1) });
  }
  actions.push({ label: 'Remove', icon: 'trash-outline', isDestructive: true, onPress: () => removePhoto(photoId) });
  return actions;
}

export function PhotoFields({ form: { draft, errors } }: { form: ProfileForm }): ReactElement {
  const { maxPhotoCount } = useMe().limits;
  const { photos } = draft;
  const [menuActions, setMenuActions] = useState<MenuAction[]>([]);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const uploadErrorText = usePhotoUploadStore(
    (uploads) => photos.map((photo) => uploads[photo.id]).find((upload) => upload?.status === 'failed')?.errorText,
  );

  useEffect(() => void resumePhotoUploads(), []);

  function openMenu(photoId: string): void {
    setMenuActions(listPhotoActions(photos, photoId));
    setIsMenuOpen(true);
  }

  return (
    <View style={styles.container}>
      <FieldError message={uploadErrorText ?? errors.photos} />
      <View style={styles.grid}>
        <PhotoGrid photos={photos} onAdd={() => void addPhotos('library')} onSelect={openMenu} />
        <View style={styles.summary}>
          <AppText variant="small" color="textMuted" style={styles.count}>
            {`${photos.length} of ${maxPhotoCount} added${photos.length > 1 ? '. Tap one to move it.' : ''}`}
          </AppText>
          <Button
            label="Take a photo"
            icon="camera-outline"
            variant="text"
            size="compact"
            isDisabled={photos.length >= maxPhotoCount}
            onPress={() => void addPhotos('camera')}
            style={styles.cameraButton}
          />
        </View>
      </View>
      <ActionMenuSheet title="Photo" isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} actions={menuActions} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xl },
  grid: { gap: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
  cameraButton: { marginRight: -spacing.sm, paddingHorizontal: spacing.sm },
});
