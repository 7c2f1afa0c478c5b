import { createApp, type App } from '../../domain/create-app';
import type { Services } from '../../domain/ports/services';

/** Every call of the result gives the same app. After a rejection, the next call tries again. */
export function createAppOpener(services: Services): () => Promise<App> {
  let appPromise: Promise<App> | null = null;
  return async function openApp() {
    appPromise ??= createApp(services);
    try {
      return await appPromise;
    } catch (error) {
      appPromise = null;
      throw error;
    }
  };
}
