import type { TransferOptions } from '../ports/http-transport';
import type { LibraryItem } from './library-item';

/** A URI, or the module id of a bundled asset. */
export type MediaSource = string | number;

/**
 * Finds something to show for an item, preferring the phone's own copy. For a Live Photo, the
 * video methods return its motion. Rejections can be passed to `classifyFailure`.
 */
export interface MediaSources {
  /** A thumbnail that needs no download, or null. Cheap enough to call on every render. */
  getAvailableThumbnail(item: LibraryItem): MediaSource | null;
  /**
   * Joins a batched download, which also fetches the neighbouring thumbnails. Returns null when
   * the item has no thumbnail. Abort `signal` when the tile leaves the screen.
   */
  loadThumbnail(item: LibraryItem, signal: AbortSignal): Promise<MediaSource | null>;
  /** The full image, with its latest edit. */
  loadImage(item: LibraryItem, options: TransferOptions): Promise<MediaSource>;
  /**
   * A source that plays without a full download, or null when the file cannot be streamed. Call it
   * again after a playback error: a cloud link expires.
   */
  getVideoStream(item: LibraryItem): Promise<MediaSource | null>;
  /** A verified local file with the right extension, for when streaming fails. */
  downloadVideo(item: LibraryItem, options: TransferOptions): Promise<MediaSource>;
}
