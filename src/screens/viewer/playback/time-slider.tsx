import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { formatSpokenDuration } from '../../../ui/format/durations';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles';
import { radii, sizes } from '../../../ui/theme/tokens';
import { viewerSizes } from '../viewer-tokens';
import type { Playback } from './playback';

const { sliderThumb, sliderTrack } = viewerSizes;
const ACCESSIBILITY_STEP_COUNT = 10;

/** Not the platform's slider, which does not report the start and end of a drag. */
export function TimeSlider({ playback }: { playback: Playback }): ReactElement {
  const styles = useStyles();
  const { positionSec, durationSec, isScrubbing } = useStore(playback.state);
  const [width, setWidth] = useState(0);
  const trackWidth = Math.max(width - sliderThumb, 1);
  const fraction = durationSec > 0 ? Math.min(positionSec / durationSec, 1) : 0;

  function seekToPointer({ x }: { x: number }): void {
    playback.seekTo(((x - sliderThumb / 2) / trackWidth) * durationSec);
  }

  const drag = usePanGesture({
    testID: 'time-slider-pan',
    runOnJS: true,
    minDistance: 0,
    onBegin: (event) => {
      playback.setScrubbing(true);
      seekToPointer(event);
    },
    onUpdate: seekToPointer,
    onFinalize: () => playback.setScrubbing(false),
  });

  return (
    <View
      accessible
      role="slider"
      aria-label="Playback position"
      aria-valuetext={`${formatSpokenDuration(positionSec)} of ${formatSpokenDuration(durationSec)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        playback.seekTo(positionSec + (direction * durationSec) / ACCESSIBILITY_STEP_COUNT);
      }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.slider}
    >
      <GestureDetector gesture={drag}>
        <View style={styles.target}>
          <View style={styles.track}>
            <View style={[styles.fill, { transform: [{ scaleX: fraction }] }]} />
          </View>
          <View
            style={[
              styles.thumb,
              {
                transform: [
                  { translateX: fraction * trackWidth },
                  { scale: isScrubbing ? 1.4 : 1 },
                ],
              },
            ]}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: { flex: 1 },
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: sliderTrack,
    marginHorizontal: sliderThumb / 2,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.onMediaMuted,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.onMedia },
  thumb: {
    position: 'absolute',
    left: 0,
    width: sliderThumb,
    height: sliderThumb,
    borderRadius: radii.full,
    backgroundColor: colors.onMedia,
  },
}));
