import { useFocusEffect } from 'expo-router';
import { createVideoPlayer } from 'expo-video';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { LibraryItem } from '../../../domain/library/library-item';
import { useApp } from '../../shell/use-app';
import { useLibrary } from '../../shell/use-library';
import { Playback } from './playback';

interface PlaybackOptions {
  isMuted: boolean;
  /** True while items only pass by, as during a drag of the filmstrip. */
  isSkimming: boolean;
}

/** The playback of the current item. It holds no native player until something plays. */
export function usePlayback(item: LibraryItem, { isMuted, isSkimming }: PlaybackOptions): Playback {
  const { connection, services } = useApp();
  const { mediaSources } = useLibrary();
  const isMotionReduced = useReducedMotion();
  const createPlayback = (): Playback =>
    new Playback(item, {
      mediaSources,
      clock: services.clock,
      createPlayer: () => createVideoPlayer(null),
    });
  const [playback, setPlayback] = useState(createPlayback);
  if (playback.item.id !== item.id) setPlayback(createPlayback());

  const startAutoplay = useEffectEvent(() => {
    const isOnCellularData =
      item.assetId === null && connection.getState().connectionType === 'cellular';
    const hasStarted = playback.state.getState().player !== null;
    if (item.kind === 'video' && !hasStarted && !isOnCellularData && !isMotionReduced) {
      playback.play();
    }
  });

  useEffect(() => () => playback.release(), [playback]);
  useEffect(() => playback.setMuted(isMuted), [playback, isMuted]);
  useEffect(() => {
    if (!isSkimming) startAutoplay();
  }, [playback, isSkimming]);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = services.appLifecycle.subscribe((isInForeground) => {
        if (!isInForeground) playback.pause();
      });
      return () => {
        unsubscribe();
        playback.pause();
      };
    }, [playback, services]),
  );

  return playback;
}
