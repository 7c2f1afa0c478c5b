import type { LibraryItem } from '../../../domain/library/library-item';
import type { MediaSource, MediaSources } from '../../../domain/library/media-sources';
import type { TransferOptions } from '../../../domain/ports/http-transport';

/** The first link and two renewals. */
export const MAX_STREAM_ATTEMPT_COUNT = 3;

/**
 * Supplies the sources to try for one video, in order: fresh stream links, then a downloaded file.
 * A player error carries no HTTP status, so an expired link and a refused one are handled alike.
 */
export class PlaybackSourceLoader {
  private streamAttemptCount = 0;
  private hasDownloaded = false;

  constructor(
    private readonly mediaSources: MediaSources,
    private readonly item: LibraryItem,
  ) {}

  /** Rejects when a source cannot be fetched, or when the downloaded file was already supplied. */
  async loadNextSource(options: TransferOptions): Promise<MediaSource> {
    if (this.hasDownloaded) {
      throw new Error(`The player refused every source of item ${this.item.id}`);
    }
    if (this.streamAttemptCount < MAX_STREAM_ATTEMPT_COUNT) {
      this.streamAttemptCount += 1;
      const stream = await this.mediaSources.getVideoStream(this.item);
      if (stream !== null) return stream;
    }
    options.onProgress?.(0, null);
    const file = await this.mediaSources.downloadVideo(this.item, options);
    this.hasDownloaded = true;
    return file;
  }

  /** Call it once a stream has played, because a long video outlasts any number of links. */
  resetStreamAttempts(): void {
    this.streamAttemptCount = 0;
  }
}
