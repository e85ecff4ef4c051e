export { colors, withOpacity, type ColorName } from './colors';
export { fontAssets, fontFamilies } from './fonts';
export { borderWidths, iconSizes, opacities, radii, sizes, spacing } from './layout';
export { animations, durationsMs, easings, type AnimationName } from './motion';
export { shadows } from './shadows';
export { stateStyles } from './stateStyles';
export { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, typography, type TextVariant } from './typography';
