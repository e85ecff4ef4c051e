import type { FileSharing } from '../../src/services/services';

const objectUrls = new Set<string>();

/** A browser has no share sheet for files, so it saves them. */
export const browserFileSharing: FileSharing = {
  async downloadFile({ url, headers, name, type }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`download failed with status=${response.status}`);
    const uri = URL.createObjectURL(await response.blob());
    objectUrls.add(uri);
    return { uri, name, type };
  },

  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },

  async deleteDownloads() {
    objectUrls.forEach((uri) => URL.revokeObjectURL(uri));
    objectUrls.clear();
  },
};
