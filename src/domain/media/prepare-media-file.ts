import type { PhoneAsset } from '../ports/media-library';
import type { Services } from '../ports/services';
import type { CaptureTime } from './capture-time';
import type { Quality } from './quality';

export type MediaServices = Pick<Services, 'clock' | 'fileStore' | 'imageProcessor'>;

/** What the bytes of a copied file say about it. */
export interface InspectedFile {
  path: string;
  byteCount: number;
  /** Lowercase, without the dot, chosen by content. */
  extension: string;
  contentType: string;
  /** As displayed, after orientation. */
  width: number | null;
  height: number | null;
  durationSec: number | null;
  captureTime: CaptureTime;
}

/** The bytes that go to the repository. `path` is the source's when they are unchanged. */
export interface StorableFile extends InspectedFile {
  quality: Quality;
}

export interface Thumbnail {
  path: string;
  thumbhash: string;
}

/** Reads only metadata, in bounded memory. Never rejects because of the file's content. */
export declare function inspectMediaFile(
  services: MediaServices,
  path: string,
  asset: PhoneAsset,
): Promise<InspectedFile>;

/** Writes a reduced copy to `destinationPath`, unless `file` must stay unchanged. */
export declare function applyQuality(
  services: MediaServices,
  file: InspectedFile,
  quality: Quality,
  destinationPath: string,
): Promise<StorableFile>;

/** Returns null when the file cannot be decoded. */
export declare function createThumbnail(
  services: MediaServices,
  file: InspectedFile,
  asset: PhoneAsset,
  destinationPath: string,
): Promise<Thumbnail | null>;
