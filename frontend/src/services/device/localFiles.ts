import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { LocalFile, OutboxFiles } from '../services';

declare global {
  interface FormData {
    /** React Native streams the file at `uri` from disk. */
    append(name: string, file: LocalFile): void;
  }
}

/** Where expo-image-picker, expo-image-manipulator and expo-camera write, on both platforms. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'Camera'];

function getOutboxDirectory(): Directory {
  return new Directory(Paths.document, 'outbox');
}

/** Never throws: a file that cannot be deleted must not prevent a sign-out or stop the outbox. */
function deleteIfExists(entry: Directory | File): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    console.error(`deleting name=${entry.name} failed`, error);
  }
}

export const outboxFiles: OutboxFiles = {
  saveFile(uri) {
    const file = new File(uri);
    const fileId = randomUUID() + file.extension;
    const directory = getOutboxDirectory();
    directory.create({ idempotent: true });
    file.moveSync(new File(directory, fileId));
    return fileId;
  },
  getFileUri: (fileId) => new File(getOutboxDirectory(), fileId).uri,
  deleteFile: (fileId) => deleteIfExists(new File(getOutboxDirectory(), fileId)),
};

export function deletePhotoFiles(): void {
  CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
  deleteIfExists(getOutboxDirectory());
}

export async function createUploadBody({ uri, name, type }: LocalFile): Promise<FormData> {
  // XMLHttpRequest reports a missing file as a network failure, which would be retried without end.
  if (!new File(uri).exists) throw new Error(`the file to upload does not exist: name=${name}`);
  const body = new FormData();
  body.append('file', { uri, name, type });
  return body;
}
