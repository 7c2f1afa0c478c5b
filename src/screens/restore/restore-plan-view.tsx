import { keepPreviousData, useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { RestoreScope } from '../../domain/restore/queue/list-scope-items';
import { BackHeader } from '../../ui/back-header';
import { DelayedSpinner } from '../../ui/delayed-spinner';
import { EmptyState } from '../../ui/empty-state';
import { LoadErrorState } from '../../ui/load-error-state';
import { Screen } from '../../ui/screen';
import { describeFailure } from '../shell/describe-failure';
import { useApp } from '../shell/use-app';
import { useLiveQuery } from '../shell/use-live-query';
import { RestorePlanForm } from './restore-plan-form';

interface RestorePlanViewProps {
  scope: RestoreScope;
  onStart: () => void;
}

export function RestorePlanView({ scope, onStart }: RestorePlanViewProps): ReactElement {
  const { backup, cloudLibrary, library, restore, services } = useApp();
  const { hasIndex, failure: syncFailure } = useStore(cloudLibrary.state);
  const backedUpCount = useStore(backup.state, (state) => state.backedUpCount);
  const { data: totals } = useLiveQuery(library.browser.queryCloudTotals());
  const {
    data: plan,
    isError,
    refetch,
  } = useQuery({
    // The plan changes when a sync brings new items, and when a scan finds items on the phone.
    queryKey: ['restorePlan', scope, totals, backedUpCount],
    queryFn: () => restore.planRestore(scope),
    enabled: hasIndex && totals !== undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  if (hasIndex && plan && plan.itemCount > 0) {
    return <RestorePlanForm scope={scope} plan={plan} onStart={onStart} />;
  }

  function renderPlaceholder(): ReactElement {
    if (!hasIndex && syncFailure) {
      return (
        <EmptyState
          icon={syncFailure.kind === 'unreachable' ? WifiOff : CircleAlert}
          tone="error"
          title="Couldn't load your library"
          message={describeFailure(syncFailure, services.clock)}
          actions={[{ label: 'Try again', onPress: () => void cloudLibrary.refresh() }]}
        />
      );
    }
    if (isError) {
      return <LoadErrorState title="Couldn't prepare the restore" onRetry={refetch} />;
    }
    if (!plan) return <DelayedSpinner shouldFill />;
    if (plan.onPhoneItemCount > 0) {
      return (
        <EmptyState
          icon={CloudCheck}
          title="Nothing to restore"
          message="This phone already has all of these photos and videos."
        />
      );
    }
    return (
      <EmptyState
        icon={Cloud}
        title="Nothing backed up yet"
        message="Once photos are backed up, you can bring them back to any phone from here."
      />
    );
  }

  return (
    <Screen isGrouped>
      <BackHeader title="Restore" />
      {renderPlaceholder()}
    </Screen>
  );
}
