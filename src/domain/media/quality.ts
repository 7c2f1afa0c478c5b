/** In ascending order of fidelity. */
export const QUALITIES = ['saver', 'balanced', 'high', 'original'] as const;

export type Quality = (typeof QUALITIES)[number];

export const JPEG_PRESETS = {
  high: { maxLongEdge: 4096, quality: 0.9 },
  balanced: { maxLongEdge: 2560, quality: 0.8 },
  saver: { maxLongEdge: 1600, quality: 0.7 },
} as const;

export const THUMBNAIL_PRESET = { maxLongEdge: 400, quality: 0.7 } as const;

export function isHigherQuality(quality: Quality, otherQuality: Quality): boolean {
  return QUALITIES.indexOf(quality) > QUALITIES.indexOf(otherQuality);
}
