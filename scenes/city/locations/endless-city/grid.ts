/** The distance between the centres of adjacent blocks, in metres. */
export const BLOCK_PITCH = 48;
/** From a block's centre to its kerb. */
export const BLOCK_HALF_WIDTH = 18;
/** The column and row indexes of the distinct blocks; the plaza is at (0, 0). */
export const BLOCK_INDEXES = [-1, 0, 1];
/** The city repeats after this distance, which equals the server's period for this location. */
export const CITY_PERIOD = BLOCK_PITCH * BLOCK_INDEXES.length;
