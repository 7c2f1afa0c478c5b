import { router } from 'expo-router';

import type { Action } from '../../ui/action';
import { useApp } from './use-app';
import { useRunAction } from './use-run-action';

type CommonActions = Record<'signInAgain' | 'openAppSettings' | 'allowCellular', Action>;

/** The remedies that several screens offer. */
export function useCommonActions(): CommonActions {
  const { services, settings } = useApp();
  const runAction = useRunAction();
  return {
    signInAgain: { label: 'Sign in again', onPress: () => router.push('/sign-in') },
    openAppSettings: {
      label: 'Open Settings',
      onPress: () => runAction(() => services.systemUi.openAppSettings()),
    },
    allowCellular: {
      label: 'Use cellular',
      onPress: () => runAction(() => settings.updateSettings({ allowCellular: true })),
    },
  };
}
