import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useFontScale } from './useFontScale';

const MIN_REGULAR_WIDTH = 360;

/** The width is relative to the text size, so a regular phone with large text also counts as narrow. */
export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width / useFontScale() < MIN_REGULAR_WIDTH;
}
