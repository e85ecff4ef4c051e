import { downloadExport } from '../api/personalData';
import { getServices } from '../services/services';
import { showToast } from '../utils/toast';
import { createMemberStore } from './memberStore';
import { getToken } from './sessionStore';

export const useExportStore = createMemberStore({ isExporting: false });

/** Downloads the member's data and opens the share sheet with it. Shows its own failure. */
export async function shareExport(): Promise<void> {
  const { fileSharing } = getServices();
  const token = getToken();
  useExportStore.setState({ isExporting: true });
  try {
    const file = await downloadExport();
    // The member can sign out during the download, and the next person must not be offered the file.
    await (getToken() === token ? fileSharing.shareFile(file) : fileSharing.deleteDownloads());
  } catch {
    showToast('We couldn’t download your data.', { tone: 'error', detail: 'Check your connection and try again.' });
  } finally {
    useExportStore.setState({ isExporting: false });
  }
}
