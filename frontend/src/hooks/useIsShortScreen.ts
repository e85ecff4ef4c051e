import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useFontScale } from './useFontScale';

const MIN_REGULAR_HEIGHT = 700;

/** The height is relative to the text size, so a regular phone with large text also counts as short. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height / useFontScale() < MIN_REGULAR_HEIGHT;
}
