import type { ImageSize } from '../ports/image-processor';
import type { MediaFormat } from './media-format';
import type { RecordedTime } from './recorded-time';

export type Rational = [numerator: number, denominator: number];

/** In EXIF's own representation, so that a copy is exact. Angles are degrees, minutes, seconds. */
export interface GpsPosition {
  latitude: Rational[];
  isSouth: boolean;
  longitude: Rational[];
  isWest: boolean;
  altitude: Rational | null;
  isBelowSeaLevel: boolean;
}

export interface MediaMetadata {
  format: MediaFormat | null;
  /** As displayed, after orientation. */
  size: ImageSize | null;
  durationSec: number | null;
  recordedTime: RecordedTime | null;
  /** `gps`, `make` and `model` are read from images only. */
  gps: GpsPosition | null;
  make: string | null;
  model: string | null;
  /** True for an opaque, still, non-RAW image whose metadata was read completely. */
  isReducible: boolean;
}

export const EMPTY_METADATA: MediaMetadata = {
  format: null,
  size: null,
  durationSec: null,
  recordedTime: null,
  gps: null,
  make: null,
  model: null,
  isReducible: false,
};

/** Returns null unless both dimensions are positive integers. */
export function createDisplayedSize(
  width: unknown,
  height: unknown,
  isTransposed: boolean,
): ImageSize | null {
  if (typeof width !== 'number' || typeof height !== 'number') return null;
  if (![width, height].every((length) => Number.isInteger(length) && length > 0)) return null;
  return isTransposed ? { width: height, height: width } : { width, height };
}
