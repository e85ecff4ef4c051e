import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useFontScale } from './useFontScale';
import { useIsNarrowScreen } from './useIsNarrowScreen';
import { useIsShortScreen } from './useIsShortScreen';

const REGULAR_SIZE = { width: 390, height: 844 };

function setSystemFontScale(fontScale: number): void {
  Dimensions.set({ window: { ...REGULAR_SIZE, scale: 3, fontScale } });
  jest.mocked(useSafeAreaFrame).mockReturnValue({ ...REGULAR_SIZE, x: 0, y: 0 });
}

test.each([
  [0.8, 1],
  [1.3, 1.3],
  [3, 1.5],
])('a system font scale of %d gives %d', (systemFontScale, expectedFontScale) => {
  setSystemFontScale(systemFontScale);

  expect(renderHook(useFontScale).result.current).toBe(expectedFontScale);
});

describe.each([
  ['narrow', useIsNarrowScreen],
  ['short', useIsShortScreen],
])('a regular phone counts as %s', (_name, useBreakpoint) => {
  test.each([
    [1, false],
    [1.5, true],
  ])('at a font scale of %d: %s', (fontScale, expectedResult) => {
    setSystemFontScale(fontScale);

    expect(renderHook(useBreakpoint).result.current).toBe(expectedResult);
  });
});
