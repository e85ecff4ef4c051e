import { renderHook } from '@testing-library/react-native';

import { emitServerEvent, setUpTestApp, signIn } from '../test-utils/testApp';
import { useIsPhotoHidden } from './hiddenPhotoStore';

setUpTestApp();

test('hides a photo until it is restored', async () => {
  await signIn();
  const { result } = renderHook(() => useIsPhotoHidden('photo'));

  await emitServerEvent({ type: 'photo.updated', photoKey: 'photo', isHidden: true });
  expect(result.current).toBe(true);
  await emitServerEvent({ type: 'photo.updated', photoKey: 'photo', isHidden: false });

  expect(result.current).toBe(false);
});
