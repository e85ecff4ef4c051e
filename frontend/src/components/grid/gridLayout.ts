import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';

export const GRID_COLUMN_COUNT = 2;
export const CELL_PHOTO_ASPECT_RATIO = 171 / 196;
export const CELL_CAPTION_HEIGHT = 58;

const HALF_GAP = spacing.md / 2;

/** Each slot holds half of the gap between cells, because FlashList has no column gap. */
export const gridStyles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter - HALF_GAP, paddingTop: HALF_GAP, paddingBottom: sizes.tabBarClearance },
  slot: { flexGrow: 1, padding: HALF_GAP },
  staticRows: { flexDirection: 'row', flexWrap: 'wrap' },
  staticSlot: { width: '50%', padding: HALF_GAP },
});
