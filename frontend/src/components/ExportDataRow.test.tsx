import { screen } from '@testing-library/react-native';

import type { LocalFile } from '../services/services';
import { getToken, signOut } from '../store/sessionStore';
import { createDeferred } from '../test-utils/createDeferred';
import { press } from '../test-utils/press';
import { renderScreen } from '../test-utils/renderScreen';
import { runAndSettle, setUpTestApp, signIn } from '../test-utils/testApp';
import { testServices } from '../test-utils/testServices';
import { ExportDataRow } from './ExportDataRow';

setUpTestApp();

const fileSharing = jest.mocked(testServices.fileSharing);

beforeEach(async () => {
  await signIn();
  await renderScreen(ExportDataRow);
  fileSharing.deleteDownloads.mockClear();
});

test('the archive is downloaded with the session token and shared', async () => {
  await press('Download my data');

  expect(fileSharing.downloadFile.mock.calls[0]?.[0].headers).toEqual({ Authorization: `Bearer ${getToken()}` });
  expect(fileSharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'my-data.zip' }));
});

test('a failed download is shown', async () => {
  fileSharing.downloadFile.mockRejectedValueOnce(new Error('network request failed'));

  await press('Download my data');

  expect(screen.getByText('We couldn’t download your data.')).toBeOnTheScreen();
});

test('a download that ends after a sign-out is not shared', async () => {
  const download = createDeferred<LocalFile>();
  fileSharing.downloadFile.mockReturnValueOnce(download.promise);
  await press('Download my data');
  await runAndSettle(signOut);

  await runAndSettle(() => download.resolve({ uri: 'file:///data.zip', name: 'data.zip', type: 'application/zip' }));

  expect(fileSharing.shareFile).not.toHaveBeenCalled();
});

test('signing out deletes the downloaded archive', async () => {
  await runAndSettle(signOut);

  expect(fileSharing.deleteDownloads).toHaveBeenCalledTimes(1);
});
