import { VideoView, type VideoPlayer } from 'expo-video';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, ReduceMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { durationsMs } from '../../../ui/theme/tokens';
import type { Playback } from '../playback/playback';

const FADE = { duration: durationsMs.medium, reduceMotion: ReduceMotion.Never };

interface MotionLayerProps {
  playback: Playback;
  /** False when `playback` belongs to another page. */
  isCurrent: boolean;
  /** The still picture. It covers the video until there is a frame to show. */
  children: ReactNode;
}

export function MotionLayer({ playback, isCurrent, children }: MotionLayerProps): ReactElement {
  const player = useStore(playback.state, (state) => (isCurrent ? state.player : null));
  const shouldShowMotion = useStore(
    playback.state,
    (state) => isCurrent && (playback.item.kind === 'video' || state.shouldPlay),
  );
  const [playerWithFrame, setPlayerWithFrame] = useState<VideoPlayer | null>(null);
  const isStillHidden = shouldShowMotion && player !== null && player === playerWithFrame;
  // The still returns at once when the player is gone, because nothing is left beneath it.
  const hasPlayer = player !== null;
  const stillStyle = useAnimatedStyle(() => ({
    opacity: hasPlayer ? withTiming(isStillHidden ? 0 : 1, FADE) : 1,
  }));
  return (
    <>
      {player && (
        <VideoView
          testID="viewer-video"
          player={player}
          nativeControls={false}
          contentFit="contain"
          // Android's default SurfaceView ignores the transforms of paging and zooming.
          surfaceType="textureView"
          allowsVideoFrameAnalysis={false}
          onFirstFrameRender={() => setPlayerWithFrame(player)}
          style={styles.video}
        />
      )}
      <Animated.View style={[StyleSheet.absoluteFill, stillStyle]}>{children}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%', pointerEvents: 'none' },
});
