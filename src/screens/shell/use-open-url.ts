import { useApp } from './use-app';
import { useRunAction } from './use-run-action';

/** Returns a function that opens a page in the in-app browser. */
export function useOpenUrl(): (url: string) => void {
  const { systemUi } = useApp().services;
  const runAction = useRunAction();
  return (url) => runAction(() => systemUi.openBrowser(url));
}
