import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import type { StoreApi } from 'zustand/vanilla';

import { classifyFailure } from '../../../domain/failure';
import type { LibraryItem } from '../../../domain/library/library-item';
import type { MediaSource, MediaSources } from '../../../domain/library/media-sources';
import type { Clock } from '../../../domain/ports/clock';
import { clamp } from '../../../ui/clamp';
import { PlaybackSourceLoader } from './playback-source-loader';
import { createPlaybackStore, type PlaybackState } from './playback-state';

const TIME_UPDATE_INTERVAL_SEC = 0.1;
/**
 * A source that plays for this long has worked, so its later failure starts a new series of
 * attempts.
 */
const MIN_SUCCESSFUL_PLAYBACK_SEC = 3;
const SCRUBBING_SEEK_TOLERANCE_SEC = 0.5;
/**
 * When a link expires during playback, a player can buffer indefinitely without reporting an error.
 */
export const STALL_TIMEOUT_MS = 20_000;

interface PlaybackDependencies {
  mediaSources: MediaSources;
  clock: Clock;
  createPlayer: () => VideoPlayer;
}

/**
 * Plays one video, or one Live Photo's motion, and continues from the same position after errors.
 */
export class Playback {
  readonly state: StoreApi<PlaybackState>;
  private sourceLoader: PlaybackSourceLoader;
  private abortController = new AbortController();
  private subscriptions: { remove(): void }[] = [];
  /** False while the player's events can only concern a previous source. */
  private hasSource = false;
  private cancelStallTimer?: () => void;
  private playedSec = 0;
  private isMuted = false;

  constructor(
    readonly item: LibraryItem,
    private readonly dependencies: PlaybackDependencies,
  ) {
    this.sourceLoader = new PlaybackSourceLoader(dependencies.mediaSources, item);
    this.state = createPlaybackStore(item.durationSec ?? 0);
  }

  /** Also retries after a failure, and replays after the end. */
  play(): void {
    const { phase, hasEnded, player } = this.state.getState();
    if (hasEnded) this.seekTo(0);
    this.state.setState({ shouldPlay: true });
    if (phase === 'idle' || phase === 'failed') {
      this.sourceLoader = new PlaybackSourceLoader(this.dependencies.mediaSources, this.item);
      void this.loadNextSource();
    } else if (this.hasSource) {
      player?.play();
    }
  }

  pause(): void {
    this.state.setState({ shouldPlay: false });
    this.state.getState().player?.pause();
  }

  seekTo(targetSec: number): void {
    const { player, durationSec } = this.state.getState();
    const positionSec = clamp(targetSec, 0, durationSec);
    this.state.setState({ positionSec, hasEnded: false });
    if (player && this.hasSource) player.currentTime = positionSec;
  }

  /** While scrubbing, playback is suspended and seeks trade precision for speed. */
  setScrubbing(isScrubbing: boolean): void {
    this.state.setState({ isScrubbing });
    const { player, positionSec, shouldPlay } = this.state.getState();
    if (!player) return;
    const toleranceSec = isScrubbing ? SCRUBBING_SEEK_TOLERANCE_SEC : 0;
    player.seekTolerance = { toleranceBefore: toleranceSec, toleranceAfter: toleranceSec };
    player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
    if (isScrubbing) {
      player.pause();
    } else {
      this.seekTo(positionSec);
      if (shouldPlay && this.hasSource) player.play();
    }
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    const { player } = this.state.getState();
    if (player) player.muted = isMuted;
  }

  cancelLoading(): void {
    this.detachSource();
    this.state.setState({ phase: 'idle', shouldPlay: false, download: null });
  }

  /** Aborts loading and frees the native player. Unmount its view first. */
  release(): void {
    const { player } = this.state.getState();
    this.detachSource();
    for (const subscription of this.subscriptions) subscription.remove();
    this.state.setState(this.state.getInitialState());
    if (!player) return;
    player.timeUpdateEventInterval = 0;
    player.pause();
    player.release();
  }

  private openPlayer(): VideoPlayer {
    const player = this.dependencies.createPlayer();
    player.muted = this.isMuted;
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    this.subscriptions = [
      player.addListener('statusChange', ({ status }) => this.applyStatus(player, status)),
      player.addListener('timeUpdate', ({ currentTime }) => this.applyPosition(currentTime)),
      player.addListener('playingChange', ({ isPlaying }) => {
        // The system also pauses the player, for a call or when headphones are unplugged.
        if (this.isRunning() && player.status === 'readyToPlay') {
          this.state.setState({ shouldPlay: isPlaying });
        }
      }),
      player.addListener('playToEnd', () => {
        if (!this.isRunning()) return;
        this.pause();
        this.state.setState(({ durationSec }) => ({
          phase: 'ready',
          hasEnded: true,
          positionSec: durationSec,
        }));
      }),
    ];
    return player;
  }

  private async loadNextSource(): Promise<void> {
    this.detachSource();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const player = this.state.getState().player ?? this.openPlayer();
    this.state.setState({ player, phase: 'loading', failure: null });
    try {
      const source = await this.sourceLoader.loadNextSource({
        signal,
        onProgress: (transferredByteCount, totalByteCount) => {
          if (!signal.aborted) {
            this.state.setState({ download: { transferredByteCount, totalByteCount } });
          }
        },
      });
      if (!signal.aborted) await this.attachSource(player, source, signal);
    } catch (error) {
      if (signal.aborted) return;
      this.state.setState({
        phase: 'failed',
        failure: classifyFailure(error),
        shouldPlay: false,
        download: null,
      });
    }
  }

  private async attachSource(
    player: VideoPlayer,
    source: MediaSource,
    signal: AbortSignal,
  ): Promise<void> {
    this.state.setState({ download: null });
    this.hasSource = true;
    this.playedSec = 0;
    try {
      // A signed link has no file extension from which Android could infer the type.
      await player.replaceAsync(
        typeof source === 'number' ? source : { uri: source, contentType: 'progressive' },
      );
    } catch {
      // iOS also reports this failure as a status, which may already have started the next attempt.
      if (!signal.aborted) await this.loadNextSource();
      return;
    }
    if (signal.aborted) return;
    const { positionSec, shouldPlay, isScrubbing } = this.state.getState();
    if (positionSec > 0) player.currentTime = positionSec;
    if (shouldPlay && !isScrubbing) player.play();
    else player.pause();
  }

  private detachSource(): void {
    this.abortController.abort();
    this.cancelStallTimer?.();
    this.hasSource = false;
  }

  private applyStatus(player: VideoPlayer, status: VideoPlayerStatus): void {
    if (!this.hasSource) return;
    this.cancelStallTimer?.();
    if (status === 'error') {
      void this.loadNextSource();
    } else if (status === 'readyToPlay') {
      this.state.setState({ phase: 'ready' });
      if (player.duration > 0) this.state.setState({ durationSec: player.duration });
    } else if (status === 'loading' && this.state.getState().phase === 'ready') {
      this.state.setState({ phase: 'buffering' });
      this.cancelStallTimer = this.dependencies.clock.setTimer(STALL_TIMEOUT_MS, () => {
        if (!this.state.getState().hasEnded) void this.loadNextSource();
      });
    }
  }

  private applyPosition(positionSec: number): void {
    const previous = this.state.getState();
    // A failed player reports position 0, possibly before the event for its status.
    if (!this.isRunning() || previous.hasEnded || previous.player?.status !== 'readyToPlay') return;
    this.playedSec += Math.max(0, positionSec - previous.positionSec);
    if (this.playedSec >= MIN_SUCCESSFUL_PLAYBACK_SEC) this.sourceLoader.resetStreamAttempts();
    this.state.setState({ positionSec });
  }

  /** Whether the player, and not a load or the user's finger, determines the position. */
  private isRunning(): boolean {
    const { phase, isScrubbing } = this.state.getState();
    return (phase === 'ready' || phase === 'buffering') && !isScrubbing;
  }
}
