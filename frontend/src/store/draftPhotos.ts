import { randomUUID } from 'expo-crypto';

import { ApiError } from '../api/ApiError';
import { getErrorText } from '../api/errorText';
import { uploadPhoto } from '../api/media';
import { downscalePhoto, getInterruptedSelection, type SourcePhoto } from '../services/photoFiles';
import type { DraftPhoto } from '../utils/profileDraft';
import { createMemberStore } from './memberStore';
import { selectPhotos, type PhotoSource } from './photoPicker';
import { getDraft, updateDraft } from './profileDraftStore';
import { getMe } from './sessionStore';

export type PhotoUpload =
  { status: 'uploading'; progress: number } | { status: 'failed'; errorText: string; isRetryable: boolean };

const UNREADABLE_FILE_TEXT = 'We can’t find that photo on your phone anymore. Remove it and add it again.';

/** The uploads of this run of the app, by photo id. An entry matters only while its photo has no key. */
export const usePhotoUploadStore = createMemberStore<Record<string, PhotoUpload>>({});

function setUpload(photoId: string, upload: PhotoUpload): void {
  usePhotoUploadStore.setState({ [photoId]: upload });
}

function findPhoto(photoId: string): DraftPhoto | undefined {
  return getDraft().photos.find((photo) => photo.id === photoId);
}

function getFreeSlotCount(): number {
  return (getMe()?.limits.maxPhotoCount ?? 0) - getDraft().photos.length;
}

async function uploadDraftPhoto(photoId: string): Promise<void> {
  const source = findPhoto(photoId)?.source;
  if (!source) return;
  try {
    const file = await downscalePhoto(source);
    // The member may have removed the photo or signed out in the meantime.
    if (!findPhoto(photoId)) return;
    const { key } = await uploadPhoto(file, (progress) => setUpload(photoId, { status: 'uploading', progress }));
    if (!findPhoto(photoId)) return;
    updateDraft({ photos: getDraft().photos.map((photo) => (photo.id === photoId ? { ...photo, key } : photo)) });
  } catch (error) {
    const isApiError = error instanceof ApiError;
    const errorText = isApiError ? getErrorText(error) : UNREADABLE_FILE_TEXT;
    const isRetryable = isApiError && (error.isRetryable || error.details.availableAt !== null);
    setUpload(photoId, { status: 'failed', errorText, isRetryable });
  }
}

/** Uploads one photo at a time, because decoding several full-size photos at once can exhaust memory. */
export async function uploadDraftPhotos(photos: readonly DraftPhoto[]): Promise<void> {
  photos.forEach((photo) => setUpload(photo.id, { status: 'uploading', progress: 0 }));
  for (const photo of photos) {
    await uploadDraftPhoto(photo.id);
  }
}

function appendPhotos(sources: readonly SourcePhoto[]): Promise<void> {
  const photos = sources.slice(0, getFreeSlotCount()).map(({ uri, width, height, mimeType }) => {
    return { id: randomUUID(), key: null, source: { uri, width, height, mimeType } };
  });
  updateDraft({ photos: [...getDraft().photos, ...photos] });
  return uploadDraftPhotos(photos);
}

export async function addPhotos(source: PhotoSource): Promise<void> {
  await appendPhotos(await selectPhotos(source, getFreeSlotCount()));
}

export function removePhoto(photoId: string): void {
  updateDraft({ photos: getDraft().photos.filter((photo) => photo.id !== photoId) });
}

export function movePhoto(photoId: string, targetIndex: number): void {
  const movedPhoto = findPhoto(photoId);
  if (!movedPhoto) return;
  const photos = getDraft().photos.filter((photo) => photo.id !== photoId);
  photos.splice(targetIndex, 0, movedPhoto);
  updateDraft({ photos });
}

/** Continues the uploads and the library selection that a restart of the app interrupted. */
export async function resumePhotoUploads(): Promise<void> {
  const uploads = usePhotoUploadStore.getState();
  await uploadDraftPhotos(getDraft().photos.filter((photo) => photo.key === null && !(photo.id in uploads)));
  const interruptedSelection = await getInterruptedSelection();
  if (interruptedSelection.length > 0) await appendPhotos(interruptedSelection);
}

/** Uploads the draft's new photos again. The server removes uploads that stay unattached, so an old draft needs this. */
export function reuploadNewPhotos(): Promise<void> {
  const photos = getDraft().photos.map((photo) => (photo.source ? { ...photo, key: null } : photo));
  updateDraft({ photos });
  return uploadDraftPhotos(photos.filter((photo) => photo.key === null));
}
