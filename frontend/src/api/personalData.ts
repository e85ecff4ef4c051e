import { getServices, type LocalFile } from '../services/services';
import { getAuthorizationHeaders, request } from './client';
import { getCredentials } from './credentials';

const DELETION_TIMEOUT_MS = 60_000;

/** Saves the member's data and photos as a ZIP file. It bypasses axios, which would hold the file in memory. */
export function downloadExport(): Promise<LocalFile> {
  const { apiUrl, fileSharing } = getServices();
  return fileSharing.downloadFile({
    url: `${apiUrl}/me/export/archive`,
    headers: getAuthorizationHeaders(getCredentials().getToken()),
    name: 'my-data.zip',
    type: 'application/zip',
  });
}

export function deleteMe(): Promise<void> {
  // The server closes the socket, which ends the session, before it sends this response.
  return request('delete', '/me', { timeoutMs: DELETION_TIMEOUT_MS, outlivesSession: true });
}
