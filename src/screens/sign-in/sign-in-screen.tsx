import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockIcon from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { BackHeader } from '../../ui/back-header';
import { EmptyState } from '../../ui/empty-state';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { useAnnouncement } from '../../ui/use-announcement';
import { useApp } from '../shell/use-app';
import { useRunAction } from '../shell/use-run-action';
import { DeviceCodeForm } from './device-code-form';

const OUTCOMES = {
  expired: {
    icon: ClockIcon,
    tone: 'warning',
    title: 'Code expired',
    message: 'Codes only last a few minutes.',
    actionLabel: 'Get new code',
  },
  denied: {
    icon: CircleX,
    tone: 'neutral',
    title: 'Sign-in cancelled',
    message: 'Nothing was connected.',
    actionLabel: 'Try again',
  },
  unreachable: {
    icon: WifiOff,
    tone: 'error',
    title: "Can't reach GitHub",
    message: 'Check your connection.',
    actionLabel: 'Try again',
  },
  notConfigured: {
    icon: CircleAlert,
    tone: 'error',
    title: "Sign-in isn't set up",
    message:
      'Build the app with EXPO_PUBLIC_GITHUB_CLIENT_ID set to the client ID of a GitHub OAuth app that has device flow enabled.',
    actionLabel: 'Go back',
  },
} as const;

export function SignInScreen(): ReactElement {
  const { account, services, signInFlow } = useApp();
  const runAction = useRunAction();
  const state = useStore(signInFlow.state);
  const { status } = state;
  const outcome =
    status === 'waiting' || status === 'loading' || status === 'approved' ? null : OUTCOMES[status];
  useAnnouncement(outcome?.title ?? null);

  // A layout effect replaces the outcome of an earlier attempt before it is drawn.
  useLayoutEffect(() => {
    void signInFlow.start();
    return () => signInFlow.stop();
  }, [signInFlow]);

  // Approval changes the stage, which removes this screen before it can render `approved`.
  useEffect(
    () =>
      account.state.subscribe(({ stage }) => {
        if (stage !== 'repositorySetup') return;
        services.systemUi.playHaptic('success');
        runAction(() => services.systemUi.closeBrowser());
      }),
    [account, runAction, services],
  );

  if (!outcome) return <DeviceCodeForm code={status === 'waiting' ? state : null} />;

  const { actionLabel, ...content } = outcome;
  const onPress = status === 'notConfigured' ? navigateBack : () => void signInFlow.start();
  return (
    <Screen>
      <BackHeader />
      <EmptyState {...content} actions={[{ label: actionLabel, onPress }]} />
    </Screen>
  );
}
