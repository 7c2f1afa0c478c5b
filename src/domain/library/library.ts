import type { LibraryBrowser } from './library-browser';
import type { MediaSources } from './media-sources';

/** What the browsing screens read: the user's own library, or the demo's. */
export interface Library {
  isDemo: boolean;
  browser: LibraryBrowser;
  mediaSources: MediaSources;
}
