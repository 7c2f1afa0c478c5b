import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import type { Playback } from '../playback/playback';

export const AUTO_HIDE_DELAY_MS = 3_000;

interface ControlsVisibility {
  areControlsVisible: boolean;
  setControlsVisible: (isVisible: boolean) => void;
  /** Restarts the delay after which a playing video hides the controls. */
  postponeHiding: () => void;
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Hides the controls while a video plays, and shows them again when it stops. */
export function useControlsVisibility(playback: Playback): ControlsVisibility {
  const [areControlsVisible, setControlsVisible] = useState(true);
  const [interactionCount, setInteractionCount] = useState(0);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isVideo = playback.item.kind === 'video';
  const isPlaying = useStore(
    playback.state,
    ({ shouldPlay, phase, isScrubbing }) => shouldPlay && phase === 'ready' && !isScrubbing,
  );
  const shouldAutoHide = isVideo && isPlaying && areControlsVisible && !isScreenReaderEnabled;

  useEffect(() => {
    if (!shouldAutoHide) return undefined;
    const timer = setTimeout(setControlsVisible, AUTO_HIDE_DELAY_MS, false);
    return () => clearTimeout(timer);
  }, [shouldAutoHide, interactionCount]);

  useEffect(
    () =>
      playback.state.subscribe(({ hasEnded, failure }) => {
        if (isVideo && (hasEnded || failure)) setControlsVisible(true);
      }),
    [playback, isVideo],
  );

  return {
    areControlsVisible,
    setControlsVisible,
    postponeHiding: () => setInteractionCount((count) => count + 1),
  };
}
