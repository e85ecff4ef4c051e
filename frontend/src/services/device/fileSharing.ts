import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '../services';

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export const fileSharing: FileSharing = {
  async downloadFile({ url, headers, name, type }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(directory, name), { headers, idempotent: true });
    return { uri: file.uri, name, type };
  },

  // The file stays afterwards: on Android the receiving app reads it after the sheet has closed.
  shareFile: ({ uri, type }) => shareAsync(uri, { mimeType: type }),

  async deleteDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
