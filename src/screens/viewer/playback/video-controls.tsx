import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../ui/app-text';
import { formatDuration } from '../../../ui/format/durations';
import { IconButton } from '../../../ui/icon-button';
import { spacing } from '../../../ui/theme/tokens';
import type { Playback } from './playback';
import { TimeSlider } from './time-slider';

interface VideoControlsProps {
  playback: Playback;
  isMuted: boolean;
  onMutedChange: (isMuted: boolean) => void;
}

export function VideoControls({
  playback,
  isMuted,
  onMutedChange,
}: VideoControlsProps): ReactElement {
  const elapsedText = useStore(playback.state, ({ positionSec }) => formatDuration(positionSec));
  const durationText = useStore(playback.state, ({ durationSec }) => formatDuration(durationSec));
  return (
    <View style={styles.row}>
      <AppText variant="badge" color="onMedia" isTabular aria-hidden>
        {elapsedText}
      </AppText>
      <TimeSlider playback={playback} />
      <AppText variant="badge" color="onMedia" isTabular aria-hidden>
        {durationText}
      </AppText>
      <IconButton
        icon={isMuted ? VolumeX : Volume2}
        label={isMuted ? 'Unmute' : 'Mute'}
        color="onMedia"
        onPress={() => onMutedChange(!isMuted)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
});
