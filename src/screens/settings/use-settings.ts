import { useStore } from 'zustand';

import type { Settings } from '../../domain/settings/settings-store';
import { useSignInGuard } from '../shell/sign-in-guard';
import { useApp } from '../shell/use-app';
import { useRunAction } from '../shell/use-run-action';

interface SettingsControls {
  settings: Settings;
  /** In the demo, it offers to sign in instead. */
  updateBackupSettings: (changes: Partial<Settings>) => void;
  setTheme: (theme: Settings['theme']) => void;
}

export function useSettings(): SettingsControls {
  const { settings: store } = useApp();
  const runAction = useRunAction();
  const guard = useSignInGuard();
  return {
    settings: useStore(store.state),
    updateBackupSettings: (changes) => guard(() => runAction(() => store.updateSettings(changes))),
    setTheme: (theme) => runAction(() => store.updateSettings({ theme })),
  };
}
