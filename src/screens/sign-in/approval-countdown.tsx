import { useEffect, useState, type ReactElement } from 'react';

import { AppText } from '../../ui/app-text';
import { formatDuration } from '../../ui/format/durations';
import { useAnnouncement } from '../../ui/use-announcement';
import { useApp } from '../shell/use-app';

const TICK_INTERVAL_MS = 1_000;

interface ApprovalCountdownProps {
  expiresAtMs: number;
  isReconnecting: boolean;
}

export function ApprovalCountdown({
  expiresAtMs,
  isReconnecting,
}: ApprovalCountdownProps): ReactElement {
  const { clock } = useApp().services;
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  const activity = isReconnecting ? 'Reconnecting…' : 'Waiting for approval';
  useAnnouncement(activity);

  useEffect(() => {
    const timer = setInterval(() => setTimeMs(clock.getTimeMs()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <AppText variant="bodySmall" color="textSecondary" isCentered isTabular>
      {`${activity} · Expires in ${formatDuration((expiresAtMs - timeMs) / 1000)}`}
    </AppText>
  );
}
