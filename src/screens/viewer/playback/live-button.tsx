import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '../../../ui/chip';
import { useToast } from '../../../ui/toast/toast-provider';
import { describeFailure } from '../../shell/describe-failure';
import { useApp } from '../../shell/use-app';
import type { Playback } from './playback';

/** Plays a Live Photo's motion. A failure is a toast, so that it does not cover the still. */
export function LiveButton({ playback }: { playback: Playback }): ReactElement {
  const { clock } = useApp().services;
  const showToast = useToast();
  const shouldPlay = useStore(playback.state, (state) => state.shouldPlay);
  const failure = useStore(playback.state, (state) => state.failure);

  useEffect(() => {
    if (!failure) return;
    showToast(
      failure.kind === 'unknown'
        ? "Couldn't play this Live Photo. Try again."
        : describeFailure(failure, clock),
    );
  }, [failure, clock, showToast]);

  function toggleMotion(): void {
    if (shouldPlay) {
      playback.pause();
    } else {
      playback.seekTo(0);
      playback.play();
    }
  }

  return (
    <Chip label="Live" icon={CircleDotDashed} isSelected={shouldPlay} onPress={toggleMotion} />
  );
}
