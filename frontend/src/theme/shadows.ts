import type { ViewStyle } from 'react-native';

import { colors, withOpacity } from './colors';

function createShadow(offsetY: number, blurRadius: number, opacity: number): Pick<ViewStyle, 'boxShadow'> {
  return { boxShadow: `0px ${offsetY}px ${blurRadius}px ${withOpacity(colors.text, opacity)}` };
}

export const shadows = {
  card: createShadow(2, 8, 0.07),
  raised: createShadow(6, 16, 0.17),
  tabBar: createShadow(5, 14, 0.2),
} as const;
