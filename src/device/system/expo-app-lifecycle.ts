import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import type { AppLifecycle } from '../../domain/ports/app-lifecycle';

export class ExpoAppLifecycle implements AppLifecycle {
  /** iOS reports `inactive` under a system prompt or Control Centre, where the app still runs. */
  isInForeground(): boolean {
    return AppState.currentState !== 'background';
  }

  subscribe(listener: (isInForeground: boolean) => void): () => void {
    let wasInForeground = this.isInForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const isInForeground = state !== 'background';
      if (isInForeground === wasInForeground) return;
      wasInForeground = isInForeground;
      listener(isInForeground);
    });
    return () => subscription.remove();
  }

  setKeepAwake(tag: string, isActive: boolean): void {
    const change = isActive ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag);
    // Android rejects in a background task, which has no activity and no screen to keep on.
    change.catch(() => undefined);
  }
}
