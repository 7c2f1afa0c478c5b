import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '../../src/domain/ports/app-lifecycle';

export class ControllableAppLifecycle implements AppLifecycle {
  private readonly store = createStore<boolean>(() => true);
  private readonly keepAwakeTags = new Set<string>();

  setInForeground(isInForeground: boolean): void {
    this.store.setState(isInForeground);
  }

  isKeptAwake(): boolean {
    return this.keepAwakeTags.size > 0;
  }

  isInForeground(): boolean {
    return this.store.getState();
  }

  subscribe(listener: (isInForeground: boolean) => void): () => void {
    return this.store.subscribe((isInForeground) => listener(isInForeground));
  }

  setKeepAwake(tag: string, isActive: boolean): void {
    if (isActive) this.keepAwakeTags.add(tag);
    else this.keepAwakeTags.delete(tag);
  }
}
