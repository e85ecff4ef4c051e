import { downscalePhoto, selectLibraryPhotos, type LocalPhoto, type SourcePhoto } from '../services/photoFiles';
import { showToast } from '../utils/toast';
import { createMemberStore } from './memberStore';

export type PhotoSource = 'library' | 'camera';

interface CameraState {
  /** Set while CameraHost shows the camera. */
  resolve: ((photos: SourcePhoto[]) => void) | null;
}

export const useCameraStore = createMemberStore<CameraState>({ resolve: null });

/** Closes the camera with the captured `photo`, or with null if the member cancelled. */
export function closeCamera(photo: SourcePhoto | null): void {
  const { resolve } = useCameraStore.getState();
  useCameraStore.setState({ resolve: null });
  resolve?.(photo ? [photo] : []);
}

/** Returns up to `maxCount` full-size photos: none after a cancellation, or after a failure, which it shows. */
export async function selectPhotos(source: PhotoSource, maxCount: number): Promise<SourcePhoto[]> {
  if (source === 'camera') {
    return new Promise((resolve) => useCameraStore.setState({ resolve }));
  }
  try {
    return await selectLibraryPhotos(maxCount);
  } catch {
    showToast('We couldn’t open that as a photo.', { tone: 'error', detail: 'Please try again or choose another.' });
    return [];
  }
}

/** Returns one downscaled photo, ready for `uploadPhoto`, or null when `selectPhotos` returns none. */
export async function pickPhoto(source: PhotoSource): Promise<LocalPhoto | null> {
  const [photo] = await selectPhotos(source, 1);
  return photo ? downscalePhoto(photo) : null;
}
