import { createContext, use } from 'react';

import type { App } from '../../domain/create-app';

export const CurrentAppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(CurrentAppContext);
  if (!app) throw new Error('useApp was called outside AppRoot');
  return app;
}
