import type { VideoPlayer } from 'expo-video';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Failure } from '../../../domain/failure';

export interface PlaybackState {
  /** Null until the first `play`. */
  player: VideoPlayer | null;
  phase: 'idle' | 'loading' | 'ready' | 'buffering' | 'failed';
  /** Whether the video plays, or will once it has loaded or scrubbing has ended. */
  shouldPlay: boolean;
  isScrubbing: boolean;
  hasEnded: boolean;
  positionSec: number;
  durationSec: number;
  download: { transferredByteCount: number; totalByteCount: number | null } | null;
  failure: Failure | null;
}

export function createPlaybackStore(durationSec: number): StoreApi<PlaybackState> {
  return createStore<PlaybackState>(() => ({
    player: null,
    phase: 'idle',
    shouldPlay: false,
    isScrubbing: false,
    hasEnded: false,
    positionSec: 0,
    durationSec,
    download: null,
    failure: null,
  }));
}
