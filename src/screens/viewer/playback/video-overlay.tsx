import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppPressable } from '../../../ui/app-pressable';
import { AppText } from '../../../ui/app-text';
import { formatByteProgress } from '../../../ui/format/numbers';
import { Icon } from '../../../ui/icon';
import { ProgressBar } from '../../../ui/progress-bar';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles';
import { radii, sizes } from '../../../ui/theme/tokens';
import { LoadFailure } from '../page/load-failure';
import { MediaCard } from '../page/media-card';
import { MediaSpinner } from '../page/media-spinner';
import { viewerSizes } from '../viewer-tokens';
import type { Playback } from './playback';

interface VideoOverlayProps {
  playback: Playback;
  areControlsVisible: boolean;
}

/** What covers the centre of a video: its failure, its download, a spinner or the play button. */
export function VideoOverlay({
  playback,
  areControlsVisible,
}: VideoOverlayProps): ReactElement | null {
  const styles = useStyles();
  const { phase, shouldPlay, isScrubbing, hasEnded, download, failure } = useStore(
    playback.state,
    // Leaves out the position, which changes several times a second.
    useShallow(({ positionSec, ...state }) => state),
  );

  if (failure) {
    return (
      <LoadFailure
        title="Couldn't play this video"
        failure={failure}
        onRetry={() => playback.play()}
      />
    );
  }
  if (download && playback.item.assetId === null) {
    const { transferredByteCount, totalByteCount } = download;
    return (
      <MediaCard action={{ label: 'Cancel', onPress: () => playback.cancelLoading() }}>
        <AppText variant="bodyStrong" color="onMedia" isCentered>
          Downloading video
        </AppText>
        <ProgressBar
          fraction={totalByteCount ? transferredByteCount / totalByteCount : 0}
          accessibilityLabel="Download"
          isThin
        />
        <AppText variant="caption" color="textSecondary" isTabular isCentered>
          {totalByteCount ? formatByteProgress(transferredByteCount, totalByteCount) : 'Starting…'}
        </AppText>
      </MediaCard>
    );
  }
  if (isScrubbing) return null;
  if (shouldPlay && phase !== 'ready') {
    return (
      <AppPressable aria-label="Pause" aria-busy onPress={() => playback.pause()}>
        <MediaSpinner />
      </AppPressable>
    );
  }
  if (shouldPlay && !areControlsVisible) return null;

  const playControl = hasEnded
    ? { label: 'Replay', icon: RotateCcw }
    : { label: 'Play', icon: Play };
  const { label, icon } = shouldPlay ? { label: 'Pause', icon: Pause } : playControl;
  return (
    <AppPressable
      aria-label={label}
      onPress={() => (shouldPlay ? playback.pause() : playback.play())}
      style={styles.button}
    >
      <Icon icon={icon} color="onMedia" size={sizes.iconLarge} isFilled={!hasEnded} />
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: viewerSizes.playButton,
    height: viewerSizes.playButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim,
  },
}));
