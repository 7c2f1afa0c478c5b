import FileX from 'lucide-react-native/icons/file-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Shield from 'lucide-react-native/icons/shield';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { CheckKind, CheckReport } from '../../domain/restore/verify/stored-check';
import { AppText } from '../../ui/app-text';
import { BackHeader } from '../../ui/back-header';
import { DelayedSpinner } from '../../ui/delayed-spinner';
import { EmptyState } from '../../ui/empty-state';
import { formatRecentTime } from '../../ui/format/dates';
import { formatBytes } from '../../ui/format/numbers';
import { ListScreen } from '../../ui/list/list-screen';
import { ListSection } from '../../ui/list/list-section';
import { ActionRow, ValueRow } from '../../ui/list/rows';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { StatusCard } from '../../ui/status-card';
import { useApp } from '../shell/use-app';
import { useLiveQuery } from '../shell/use-live-query';
import { usePagedLiveQuery } from '../shell/use-paged-live-query';
import { useRunAction } from '../shell/use-run-action';
import { CheckProgressCard } from './check-progress-card';
import { CHECK_LABELS, describeDamage, describeReport } from './describe-verification';

const TITLE = 'Verify backup';

export function VerifyScreen(): ReactElement {
  const { cloudLibrary, library, verifier } = useApp();
  const { check, lastReport } = useStore(verifier.state);
  // An index that failed to sync may hold items, and a check can recover it.
  const isIndexCurrent = useStore(
    cloudLibrary.state,
    ({ hasIndex, failure }) => hasIndex && !failure,
  );
  const totals = useLiveQuery(library.browser.queryCloudTotals());
  const { rows, isLoading, loadMoreRows } = usePagedLiveQuery((limit) =>
    verifier.queryDamagedItems(limit),
  );
  const isLibraryEmpty = isIndexCurrent && totals.data?.byteCount === 0 && !check;

  if (totals.isPending || isLoading || isLibraryEmpty) {
    return (
      <Screen isGrouped>
        <BackHeader title={TITLE} />
        {isLibraryEmpty ? (
          <EmptyState
            icon={Shield}
            title="Nothing to check yet"
            message="Once photos are backed up, you can check here that they can all be restored."
          />
        ) : (
          <DelayedSpinner shouldFill />
        )}
      </Screen>
    );
  }

  return (
    <ListScreen
      title={TITLE}
      rowsTitle="Needs repair"
      rows={rows}
      getRowKey={({ hash }) => hash}
      renderRow={(item) => (
        <ValueRow icon={FileX} title={item.fileName} subtitle={describeDamage(item)} />
      )}
      onEndReached={loadMoreRows}
    >
      {check ? (
        <CheckProgressCard check={check} />
      ) : (
        <>
          <ReportCard report={lastReport} hasDamagedItems={rows.length > 0} />
          <StartCheckSection byteCount={totals.data?.byteCount} />
        </>
      )}
    </ListScreen>
  );
}

interface ReportCardProps {
  report: CheckReport | null;
  hasDamagedItems: boolean;
}

function ReportCard({ report, hasDamagedItems }: ReportCardProps): ReactElement {
  const { clock } = useApp().services;
  return (
    <>
      <StatusCard {...describeReport(report, hasDamagedItems)}>
        {report && (
          <AppText variant="caption" color="textSecondary">
            {`${CHECK_LABELS[report.kind]} · ${formatRecentTime(report.finishedAtMs, clock)}`}
          </AppText>
        )}
      </StatusCard>
      {report && report.recoveredPaths.length > 0 && (
        <Notice
          icon={RotateCcw}
          tone="accent"
          message="Your library's index was missing or unreadable, and has been recovered from its history."
        />
      )}
    </>
  );
}

function StartCheckSection({ byteCount }: { byteCount: number | undefined }): ReactElement {
  const { verifier } = useApp();
  const runAction = useRunAction();
  const startCheck = (kind: CheckKind): void => runAction(() => verifier.startCheck(kind));
  const downloadSize = byteCount ? formatBytes(byteCount) : 'everything';
  return (
    <ListSection
      title="Check now"
      footer="Anything missing or damaged is uploaded again if this phone still has it."
    >
      <ActionRow
        icon={Zap}
        color="accent"
        title={CHECK_LABELS.quick}
        subtitle="Confirms that every file is on GitHub. Downloads no photos."
        onPress={() => startCheck('quick')}
      />
      <ActionRow
        icon={ScanSearch}
        color="accent"
        title={CHECK_LABELS.full}
        subtitle={`Downloads ${downloadSize} and compares every byte. You can pause it.`}
        onPress={() => startCheck('full')}
      />
    </ListSection>
  );
}
