import { useEffect, useEffectEvent, useState } from 'react';

import { classifyFailure } from '../../domain/failure';
import type { LibraryItem } from '../../domain/library/library-item';
import type { MediaSource } from '../../domain/library/media-sources';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';

interface ThumbnailState {
  /** Changes whenever the picture does. */
  key: string;
  source: MediaSource | null;
  /** `unreachable` can pass; `unavailable` means that there is no picture to download. */
  problem: 'unreachable' | 'unavailable' | null;
}

/**
 * Downloads the thumbnail if it needs to, until the caller unmounts or passes another item. After a
 * failure, tries again when the connection, the access to GitHub or the sync state changes.
 */
export function useThumbnail(item: LibraryItem): ThumbnailState {
  const { connection, access, cloudLibrary } = useApp();
  const { mediaSources } = useLibrary();
  const [download, setDownload] = useState<ThumbnailState | null>(null);
  const key = `${item.id}:${item.assetId === null ? item.thumbBlobId : item.modifiedAtMs}`;
  const availableSource = mediaSources.getAvailableThumbnail(item);
  const shouldDownload = availableSource === null;
  const loadThumbnail = useEffectEvent((signal: AbortSignal) =>
    mediaSources.loadThumbnail(item, signal),
  );

  useEffect(() => {
    if (!shouldDownload) return undefined;
    const abortController = new AbortController();
    const { signal } = abortController;
    let hasFailed = false;

    async function downloadThumbnail(): Promise<void> {
      hasFailed = false;
      try {
        const source = await loadThumbnail(signal);
        if (!signal.aborted) {
          setDownload({ key, source, problem: source === null ? 'unavailable' : null });
        }
      } catch (error) {
        if (signal.aborted) return;
        hasFailed = true;
        const isDamaged = classifyFailure(error).kind === 'damagedFile';
        setDownload({ key, source: null, problem: isDamaged ? 'unavailable' : 'unreachable' });
      }
    }

    void downloadThumbnail();
    const unsubscribeFunctions = [connection, access.state, cloudLibrary.state].map((store) =>
      store.subscribe(() => {
        if (hasFailed) void downloadThumbnail();
      }),
    );
    return () => {
      abortController.abort();
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    };
  }, [key, shouldDownload, connection, access, cloudLibrary]);

  return shouldDownload && download?.key === key
    ? download
    : { key, source: availableSource, problem: null };
}
