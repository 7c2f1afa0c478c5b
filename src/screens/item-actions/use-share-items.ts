import { useEffect, useRef, useState } from 'react';

import type { ItemId } from '../../domain/library/library-item';
import { useApp } from '../shell/use-app';
import { useLibrary } from '../shell/use-library';
import type { ShareProgressProps } from './share-progress';

/** The system shows one share sheet for each file, in turn. */
export const MAX_SHARED_ITEM_COUNT = 5;

interface Sharing {
  /** Null unless files are being prepared. */
  progress: ShareProgressProps | null;
  /** Cancels the previous call, if it is still running. So does unmounting. */
  shareItems: (itemIds: ItemId[]) => Promise<void>;
}

export function useShareItems(): Sharing {
  const { mediaLoader } = useApp();
  const { browser } = useLibrary();
  const [progress, setProgress] = useState<ShareProgressProps | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function shareItems(itemIds: ItemId[]): Promise<void> {
    abortControllerRef.current?.abort();
    const abortController = new AbortController();
    abortControllerRef.current = abortController;

    function showProgress(transferredByteCount: number, totalByteCount: number | null): void {
      const isComplete = transferredByteCount === totalByteCount;
      setProgress(
        isComplete
          ? null
          : { transferredByteCount, totalByteCount, onCancel: () => abortController.abort() },
      );
    }

    showProgress(0, null);
    try {
      await mediaLoader.shareItems(await browser.listItems(itemIds), {
        signal: abortController.signal,
        onProgress: showProgress,
      });
    } finally {
      if (abortControllerRef.current === abortController) setProgress(null);
    }
  }

  return { progress, shareItems };
}
