export interface AppLifecycle {
  isInForeground(): boolean;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (isInForeground: boolean) => void): () => void;
  /** Keeps the screen on while any `tag` is active. Grants no background time. */
  setKeepAwake(tag: string, isActive: boolean): void;
}
