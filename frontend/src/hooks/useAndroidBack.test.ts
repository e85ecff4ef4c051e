import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from './useAndroidBack';

const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

test('an enabled handler intercepts Back on Android only', () => {
  renderHook(() => useAndroidBack(true, jest.fn()));

  expect(addEventListener).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a disabled handler leaves Back to the navigator', () => {
  renderHook(() => useAndroidBack(false, jest.fn()));

  expect(addEventListener).not.toHaveBeenCalled();
});
