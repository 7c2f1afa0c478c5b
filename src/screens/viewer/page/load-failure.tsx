import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Failure } from '../../../domain/failure';
import { AppText } from '../../../ui/app-text';
import { Chip } from '../../../ui/chip';
import { useIsOffline } from '../../cloud/use-is-offline';
import { describeFailure } from '../../shell/describe-failure';
import { useApp } from '../../shell/use-app';
import { useCommonActions } from '../../shell/use-common-actions';
import { AreaBetweenBars } from './area-between-bars';
import { MediaCard } from './media-card';

const UNREADABLE_FILE_MESSAGE = "It may be damaged, or in a format that this phone can't show.";

interface LoadFailureProps {
  title: string;
  failure: Failure;
  /** Also called when the phone reconnects to Wi-Fi. */
  onRetry: () => void;
}

export function LoadFailure({ title, failure, onRetry }: LoadFailureProps): ReactElement {
  const { connection, access, services } = useApp();
  const { signInAgain } = useCommonActions();
  const isOffline = useIsOffline();
  const isUnauthorized = useStore(access.state, (state) => state.isUnauthorized);
  const retry = useEffectEvent(onRetry);

  useEffect(
    () =>
      connection.subscribe(({ connectionType }, previous) => {
        if (connectionType === 'wifi' && previous.connectionType !== 'wifi') retry();
      }),
    [connection],
  );

  if (isOffline && failure.kind === 'unreachable') {
    return (
      <AreaBetweenBars alignment="flex-end">
        <Chip icon={WifiOff} label="Offline. Showing a preview." />
      </AreaBetweenBars>
    );
  }
  const action =
    failure.kind === 'unauthorized' && isUnauthorized
      ? signInAgain
      : { label: 'Try again', onPress: onRetry };
  return (
    <MediaCard action={action}>
      <AppText variant="bodyStrong" color="onMedia" role="alert" isCentered>
        {title}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary" isCentered>
        {failure.kind === 'unknown'
          ? UNREADABLE_FILE_MESSAGE
          : describeFailure(failure, services.clock)}
      </AppText>
    </MediaCard>
  );
}
