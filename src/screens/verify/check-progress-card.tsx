import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { StatusCard, type StatusActions } from '../../ui/status-card';
import { useApp } from '../shell/use-app';
import { useCommonActions } from '../shell/use-common-actions';
import { useRunAction } from '../shell/use-run-action';
import { describeCheck, type Check } from './describe-verification';

export function CheckProgressCard({ check }: { check: Check }): ReactElement {
  const { services, verifier } = useApp();
  const runAction = useRunAction();
  const { allowCellular, signInAgain } = useCommonActions();
  const continueCheck = (): void => runAction(() => verifier.startCheck(check.kind));
  const actionsByStatus: Record<Check['status'], StatusActions> = {
    running: {
      secondaryAction: { label: 'Pause', onPress: () => runAction(() => verifier.pauseCheck()) },
    },
    paused: { primaryAction: { label: 'Resume', onPress: continueCheck } },
    offline: {},
    cellularBlocked: { primaryAction: allowCellular },
    stopped: {
      primaryAction:
        check.failure?.kind === 'unauthorized'
          ? signInAgain
          : { label: 'Try again', onPress: continueCheck },
    },
  };
  return (
    <>
      <StatusCard {...describeCheck(check, services.clock)} {...actionsByStatus[check.status]}>
        <ProgressBar
          fraction={check.checkedItemCount / Math.max(check.totalItemCount, 1)}
          accessibilityLabel="Check progress"
        />
      </StatusCard>
      <Button
        label="Cancel check"
        variant="text"
        onPress={() => runAction(() => verifier.cancelCheck())}
      />
    </>
  );
}
