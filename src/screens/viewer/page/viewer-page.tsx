import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useStore } from 'zustand';

import type { LibraryItem } from '../../../domain/library/library-item';
import type { Playback } from '../playback/playback';
import { VideoOverlay } from '../playback/video-overlay';
import type { Size } from '../viewer-tokens';
import { LoadFailure } from './load-failure';
import { MediaSpinner } from './media-spinner';
import { MotionLayer } from './motion-layer';
import { Picture } from './picture';
import { useFullImage, type FullImage } from './use-full-image';
import { ZoomView } from './zoom-view';

/** Rounding makes a thumbnail's aspect ratio differ slightly from its image's. */
const ASPECT_RATIO_TOLERANCE = 0.02;

interface ViewerPageProps {
  item: LibraryItem;
  size: Size;
  /** Of the current item, which may be another page's. */
  playback: Playback;
  isZoomed: boolean;
  isSkimming: boolean;
  areControlsVisible: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onTap: () => void;
  onTurnPage: (stepCount: number) => void;
}

export function ViewerPage({
  item,
  size,
  playback,
  isSkimming,
  areControlsVisible,
  ...zoomProps
}: ViewerPageProps): ReactElement {
  const isCurrent = playback.item.id === item.id;
  const fullImage = useFullImage(item, { isCurrent, isSkimming });
  // The recorded size can be unknown, and an edit can be cropped, so the decoded picture corrects
  // it.
  const [aspectRatio, setAspectRatio] = useState(
    item.width && item.height ? item.width / item.height : size.width / size.height,
  );
  const contentSize = fitContainer(aspectRatio, size);

  function correctAspectRatio({ width, height }: Size): void {
    const relativeError = Math.abs(width / height / aspectRatio - 1);
    if (width > 0 && height > 0 && relativeError > ASPECT_RATIO_TOLERANCE) {
      setAspectRatio(width / height);
    }
  }

  return (
    <>
      <ZoomView
        {...zoomProps}
        pageSize={size}
        contentSize={contentSize}
        isCurrent={isCurrent}
        onLongPress={item.isLivePhoto ? () => playback.play() : undefined}
      >
        <MotionLayer playback={playback} isCurrent={isCurrent}>
          <Picture
            item={item}
            fullImage={fullImage}
            size={contentSize}
            isZoomed={zoomProps.isZoomed}
            onSizeKnown={correctAspectRatio}
          />
        </MotionLayer>
      </ZoomView>
      {isCurrent && !isSkimming && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          {item.kind === 'video' ? (
            <VideoOverlay playback={playback} areControlsVisible={areControlsVisible} />
          ) : (
            <PhotoOverlay
              areControlsVisible={areControlsVisible}
              fullImage={fullImage}
              playback={playback}
            />
          )}
        </View>
      )}
    </>
  );
}

interface PhotoOverlayProps {
  fullImage: FullImage;
  playback: Playback;
  areControlsVisible: boolean;
}

function PhotoOverlay({
  fullImage,
  playback,
  areControlsVisible,
}: PhotoOverlayProps): ReactElement | null {
  const isMotionLoading = useStore(
    playback.state,
    ({ shouldPlay, phase }) => shouldPlay && phase !== 'ready',
  );
  // Hiding the controls uncovers the preview.
  if (fullImage.failure && !areControlsVisible) return null;
  if (fullImage.failure) {
    return (
      <LoadFailure
        title="Couldn't load this photo"
        failure={fullImage.failure}
        onRetry={fullImage.retry}
      />
    );
  }
  return !fullImage.isDisplayed || isMotionLoading ? <MediaSpinner /> : null;
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',

    pointerEvents: 'box-none',
  },
});
