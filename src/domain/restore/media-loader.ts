import type { AppContext } from '../app-context';
import type { LibraryItem } from '../library/library-item';
import type { MediaSource, MediaSources } from '../library/media-sources';
import type { TransferOptions } from '../ports/http-transport';
import type { Worker } from '../worker';

/** The user's own media, from the phone or from the repository through bounded caches. */
export declare class MediaLoader implements MediaSources, Worker {
  constructor(context: AppContext);
  start(): Promise<void>;
  stop(): Promise<void>;
  waitUntilIdle(): Promise<void>;

  getAvailableThumbnail(item: LibraryItem): MediaSource | null;
  loadThumbnail(item: LibraryItem, signal: AbortSignal): Promise<MediaSource | null>;
  loadImage(item: LibraryItem, options: TransferOptions): Promise<MediaSource>;
  getVideoStream(item: LibraryItem): Promise<MediaSource | null>;
  downloadVideo(item: LibraryItem, options: TransferOptions): Promise<MediaSource>;
  /** Opens the share sheet with each item's latest edit, under its own name. */
  shareItems(items: LibraryItem[], options: TransferOptions): Promise<void>;
}
