import { File, Paths } from 'expo-file-system';

import { createUploadBody, deletePhotoFiles, outboxFiles } from './localFiles';

function saveCachedPhoto(): string {
  const file = new File(Paths.cache, 'photo.jpg');
  file.write('pixels');
  return outboxFiles.saveFile(file.uri);
}

test('a saved file is in the document directory', () => {
  const file = new File(outboxFiles.getFileUri(saveCachedPhoto()));

  expect(file.uri).toContain(Paths.document.uri);
  expect(file.textSync()).toBe('pixels');
});

test('deletePhotoFiles deletes the files of the outbox', () => {
  const fileId = saveCachedPhoto();

  deletePhotoFiles();

  expect(new File(outboxFiles.getFileUri(fileId)).exists).toBe(false);
});

test('the upload of a missing file is rejected', async () => {
  const file = { uri: new File(Paths.cache, 'missing.jpg').uri, name: 'photo.jpeg', type: 'image/jpeg' };

  await expect(createUploadBody(file)).rejects.toThrow('does not exist');
});
