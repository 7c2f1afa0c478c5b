import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { classifyFailure, type Failure } from '../../../domain/failure';
import type { LibraryItem } from '../../../domain/library/library-item';
import type { MediaSource } from '../../../domain/library/media-sources';
import { useApp } from '../../shell/use-app';
import { useLibrary } from '../../shell/use-library';

export interface FullImage {
  source: MediaSource | null;
  isDisplayed: boolean;
  failure: Failure | null;
  reportDisplay: () => void;
  reportDecodeError: () => void;
  retry: () => void;
}

/**
 * Loads a photo's full image. A download starts for the current page, and on Wi-Fi for its
 * neighbours, but not while skimming. It is aborted as soon as the page stops qualifying.
 */
export function useFullImage(
  item: LibraryItem,
  { isCurrent, isSkimming }: { isCurrent: boolean; isSkimming: boolean },
): FullImage {
  const { connection } = useApp();
  const { isDemo, mediaSources } = useLibrary();
  const isOnWifi = useStore(connection, ({ connectionType }) => connectionType === 'wifi');
  const [isUndecodable, setIsUndecodable] = useState(false);
  const [displayedSource, setDisplayedSource] = useState<MediaSource | null>(null);
  const isDownloadAllowed = !isSkimming && (isCurrent || isOnWifi);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['fullImage', isDemo, item.id, item.assetId, item.modifiedAtMs, item.thumbBlobId],
    queryFn: ({ signal }) => mediaSources.loadImage(item, { signal }),
    enabled: item.kind === 'photo',
    // Unlike disabling a query, unsubscribing from it aborts its signal.
    subscribed: item.assetId !== null || isDownloadAllowed,
  });

  function getFailure(): Failure | null {
    if (isUndecodable) return { kind: 'unknown' };
    return error && data === undefined && !isFetching ? classifyFailure(error) : null;
  }

  const source = isUndecodable ? null : (data ?? null);
  return {
    source,
    isDisplayed: source !== null && source === displayedSource,
    failure: getFailure(),
    reportDisplay: () => setDisplayedSource(source),
    reportDecodeError: () => setIsUndecodable(true),
    retry: () => {
      setIsUndecodable(false);
      void refetch();
    },
  };
}
