import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalFile } from './services';

/** The server stores no larger image, so more pixels would only slow the upload. */
const MAX_DIMENSION_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

/** A photo as the library or the camera returns it. iOS and Android can both omit `mimeType`. */
export interface SourcePhoto {
  uri: string;
  width: number;
  height: number;
  mimeType?: string;
}

export interface LocalPhoto extends LocalFile {
  width: number;
  height: number;
}

async function renderImage(
  source: string | ImageRef,
  size?: { width: number } | { height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

async function encodeDownscaled(source: SourcePhoto): Promise<LocalPhoto> {
  // The decoded dimensions account for EXIF orientation, which those of `source` may not.
  let image = await renderImage(source.uri);
  if (Math.max(image.width, image.height) > MAX_DIMENSION_PIXELS) {
    const original = image;
    const size = original.width >= original.height ? { width: MAX_DIMENSION_PIXELS } : { height: MAX_DIMENSION_PIXELS };
    image = await renderImage(original, size).finally(() => original.release());
  }
  // JPEG would turn transparent pixels black.
  const format = source.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, width, height } = await image
    .saveAsync({ format, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return { uri, width, height, name: `photo.${format}`, type: `image/${format}` };
}

/** Re-encodes `source` at MAX_DIMENSION_PIXELS at most, which also drops its metadata. */
export async function downscalePhoto(source: SourcePhoto): Promise<LocalPhoto> {
  try {
    return await encodeDownscaled(source);
  } catch {
    // The server decodes more formats than some devices do, and explains its refusal of anything else.
    const { uri, width, height, mimeType = 'application/octet-stream' } = source;
    return { uri, width, height, name: 'photo', type: mimeType };
  }
}

/** Opens the system photo picker, which needs no permission. Returns an empty list if it is cancelled. */
export async function selectLibraryPhotos(maxCount: number): Promise<SourcePhoto[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  // Android's legacy picker ignores `selectionLimit`.
  return assets?.slice(0, maxCount) ?? [];
}

/** Returns the selection of a picker during which Android destroyed the app's activity. */
export async function getInterruptedSelection(): Promise<SourcePhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result !== null && 'assets' in result ? (result.assets ?? []) : [];
}
