import { Image, type ImageLoadEventData } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, type ImageStyle } from 'react-native';

import type { LibraryItem } from '../../../domain/library/library-item';
import { useThumbnail } from '../../media-grid/use-thumbnail';
import type { Size } from '../viewer-tokens';
import type { FullImage } from './use-full-image';

/** Bounds the decoded bitmap at 64 MB, and its sides at a texture size that phones support. */
const MAX_DETAIL_PIXEL_COUNT = 16_000_000;
const MAX_DETAIL_SIDE_PIXELS = 8_192;

const IMAGE_PROPS = {
  contentFit: 'contain',
  placeholderContentFit: 'fill',
  accessibilityIgnoresInvertColors: true,
} as const;

interface PictureProps {
  item: LibraryItem;
  fullImage: FullImage;
  size: Size;
  isZoomed: boolean;
  onSizeKnown: (size: Size) => void;
}

/** Layers the thumbnail, the full image at screen resolution and, while zoomed, a sharper copy. */
export function Picture({
  item,
  fullImage,
  size,
  isZoomed,
  onSizeKnown,
}: PictureProps): ReactElement {
  const thumbnail = useThumbnail(item);
  const [displayedSource, setDisplayedSource] = useState<FullImage['source']>(null);
  const { source } = fullImage;
  const isFullImageDisplayed = source !== null && source === displayedSource;
  const reportSize = (event: ImageLoadEventData): void => onSizeKnown(event.source);
  return (
    <>
      {/* Removed afterwards, because it would show through a transparent image. */}
      {!isFullImageDisplayed && (
        <Image
          {...IMAGE_PROPS}
          testID="viewer-thumbnail"
          source={thumbnail.source}
          placeholder={item.thumbhash ? { thumbhash: item.thumbhash } : null}
          cachePolicy="memory"
          autoplay={false}
          priority="high"
          onLoad={reportSize}
          style={StyleSheet.absoluteFill}
        />
      )}
      {source !== null && (
        <Image
          {...IMAGE_PROPS}
          key={thumbnail.key}
          testID="viewer-image"
          source={source}
          cachePolicy="memory"
          onLoad={reportSize}
          onDisplay={() => setDisplayedSource(source)}
          onError={fullImage.reportDecodeError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isFullImageDisplayed && isZoomed && (
        <Image
          {...IMAGE_PROPS}
          source={source}
          cachePolicy="none"
          style={createDetailStyle(size)}
        />
      )}
    </>
  );
}

/** An image is decoded at its layout size, so the sharper copy is laid out larger and scaled down. */
function createDetailStyle({ width, height }: Size): ImageStyle {
  const scale =
    Math.min(
      Math.sqrt(MAX_DETAIL_PIXEL_COUNT / (width * height)),
      MAX_DETAIL_SIDE_PIXELS / Math.max(width, height),
    ) / PixelRatio.get();
  return {
    position: 'absolute',
    top: 0,
    left: 0,
    width: width * scale,
    height: height * scale,
    transformOrigin: 'top left',
    transform: [{ scale: 1 / scale }],
  };
}
