import { screen } from '@testing-library/react-native';

import { selectPhotos } from '../../store/photoPicker';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { setUpTestApp } from '../../test-utils/testApp';
import { testServices } from '../../test-utils/testServices';
import { CameraHost } from './CameraHost';

jest.mock('expo-camera', () => ({ useCameraPermissions: () => [{ granted: false }, jest.fn(), jest.fn()] }));

setUpTestApp();

test('a denied permission offers the system settings', async () => {
  void selectPhotos('camera', 1);
  await renderScreen(CameraHost);

  await press('Open Settings');

  expect(testServices.openSettings).toHaveBeenCalledTimes(1);
});

test('declining closes the camera without a photo', async () => {
  const selection = selectPhotos('camera', 1);
  await renderScreen(CameraHost);

  await press('Not now');

  expect(await selection).toEqual([]);
  expect(screen.queryByText('Camera access is off')).toBeNull();
});
