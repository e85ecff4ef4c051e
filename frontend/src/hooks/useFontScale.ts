import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../theme';

/** Returns the factor by which the system text size enlarges the app's text. It is 1 for smaller sizes. */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
}
