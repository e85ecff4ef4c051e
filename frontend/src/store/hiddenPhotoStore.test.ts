import { renderHook } from '@testing-library/react-native';

import { socketServer } from '../test-utils/mockServer';
import { runAndSettle, setUpTestApp, signIn } from '../test-utils/testApp';
import { useIsPhotoHidden } from './hiddenPhotoStore';

setUpTestApp();

test('hides a photo until it is restored', async () => {
  await signIn();
  const { result } = renderHook(() => useIsPhotoHidden('photo'));
  const states: boolean[] = [];

  for (const isHidden of [true, false]) {
    await runAndSettle(() => socketServer.emit({ type: 'photo.updated', photoKey: 'photo', isHidden }));
    states.push(result.current);
  }

  expect(states).toEqual([true, false]);
});
