export const mediaSizes = {
  /** Between an overlay and the edge of its tile. */
  overlayInset: 6,
  badge: 20,
  badgeGlyph: 14,
  badgeGlyphSmall: 12,
  ringStroke: 2,
  checkbox: 24,
  /** A narrower tile shows a play glyph instead of a duration. */
  minTileWithDuration: 80,
} as const;

export const SELECTED_TILE_SCALE = 0.86;
