export const viewerSizes = {
  pageGap: 16,
  /** The vertical drag that closes the Viewer. */
  dismissDistance: 120,
  playButton: 64,
  filmstripCellWidth: 32,
  filmstripCellHeight: 44,
  filmstripCellGap: 3,
  filmstripCellRadius: 4,
  sliderTrack: 4,
  sliderThumb: 14,
  /** In a shorter window, the actions join the top bar and the filmstrip is hidden. */
  minRegularHeight: 500,
} as const;

export interface Size {
  width: number;
  height: number;
}
