import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { RestoreScope } from '../../domain/restore/queue/list-scope-items';
import { useApp } from '../shell/use-app';
import { RestorePlanView } from './restore-plan-view';
import { RestoreProgressView } from './restore-progress-view';

type RestoreParameters = { albumId?: string; scope?: string };

function parseScope({ albumId, scope }: RestoreParameters): RestoreScope {
  if (albumId !== undefined) return { type: 'album', albumId };
  return { type: scope === 'favourites' ? 'favourites' : 'everything' };
}

export function RestoreScreen(): ReactElement {
  const scope = parseScope(useLocalSearchParams<RestoreParameters>());
  const { restore } = useApp();
  // The plan comes first for an album, which joins a restore in progress. It also replaces the
  // summary of an earlier restore that left nothing to retry.
  const [isPlanning, setIsPlanning] = useState(() => {
    const { status, failedItemCount } = restore.state.getState();
    return scope.type !== 'everything' || (status.kind === 'finished' && failedItemCount === 0);
  });
  const isIdle = useStore(restore.state, ({ status }) => status.kind === 'idle');

  if (isIdle || isPlanning) {
    return <RestorePlanView scope={scope} onStart={() => setIsPlanning(false)} />;
  }
  return <RestoreProgressView />;
}
