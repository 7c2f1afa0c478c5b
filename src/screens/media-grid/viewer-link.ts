import { router } from 'expo-router';
import { createStore } from 'zustand/vanilla';

import type { Collection } from '../../domain/library/collection';
import type { ItemId } from '../../domain/library/library-item';

const viewedItem = createStore<{ collectionJson: string; itemId: ItemId } | null>(() => null);

export function openViewer(collection: Collection, itemId: ItemId): void {
  router.push({ pathname: '/viewer', params: { collection: JSON.stringify(collection), itemId } });
}

/** The Viewer calls this for each page, and the grid behind it scrolls to that tile. */
export function reportViewedItem(collection: Collection, itemId: ItemId): void {
  viewedItem.setState({ collectionJson: JSON.stringify(collection), itemId }, true);
}

/** Returns a function that unsubscribes. */
export function subscribeToViewedItem(
  collection: Collection,
  listener: (itemId: ItemId) => void,
): () => void {
  return viewedItem.subscribe((viewed) => {
    if (viewed?.collectionJson === JSON.stringify(collection)) listener(viewed.itemId);
  });
}
