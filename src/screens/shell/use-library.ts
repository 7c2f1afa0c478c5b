import { createContext, use } from 'react';

import type { Library } from '../../domain/library/library';

export const LibraryContext = createContext<Library | null>(null);

/** The demo's library while the demo is open, else the user's. */
export function useLibrary(): Library {
  const library = use(LibraryContext);
  if (!library) throw new Error('useLibrary was called outside LibraryProvider');
  return library;
}
