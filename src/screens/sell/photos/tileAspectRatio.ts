/** Square, so that a tap at a tile's centre misses its 44 dp remove button. */
export const TILE_ASPECT_RATIO = 1;
