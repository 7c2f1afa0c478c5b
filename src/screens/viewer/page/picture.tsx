import { Image, type ImageLoadEventData } from 'expo-image';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, type ImageStyle } from 'react-native';

import type { LibraryItem } from '../../../domain/library/library-item';
import { useThumbnail } from '../../media-grid/use-thumbnail';
import type { Size } from '../viewer-tokens';
import type { FullImage } from './use-full-image';

/** Bounds the decoded bitmap at 64 MB, and its sides at a texture size that phones support. */
const MAX_DETAIL_PIXEL_COUNT = 16_000_000;
const MAX_DETAIL_SIDE_PIXELS = 8_192;
const PREVIEW_RESOLUTION = 1 / 3;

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
  const { source, isDisplayed } = fullImage;
  // A phone photo's thumbnail and image share a URI, so only a smaller layout makes it load sooner.
  const thumbnailStyle =
    item.kind === 'photo' && item.assetId !== null
      ? createResolutionStyle(size, PREVIEW_RESOLUTION)
      : StyleSheet.absoluteFill;
  const reportSize = (event: ImageLoadEventData): void => onSizeKnown(event.source);
  return (
    <>
      {/* Removed afterwards, because it would show through a transparent image. */}
      {!isDisplayed && (
        <Image
          {...IMAGE_PROPS}
          testID="viewer-thumbnail"
          source={thumbnail.source}
          placeholder={item.thumbhash ? { thumbhash: item.thumbhash } : null}
          cachePolicy="memory"
          autoplay={false}
          priority="high"
          onLoad={reportSize}
          style={thumbnailStyle}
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
          onDisplay={fullImage.reportDisplay}
          onError={fullImage.reportDecodeError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isDisplayed && isZoomed && (
        <Image
          {...IMAGE_PROPS}
          source={source}
          cachePolicy="none"
          style={createResolutionStyle(size, getDetailResolution(size))}
        />
      )}
    </>
  );
}

function getDetailResolution({ width, height }: Size): number {
  const pixelsPerPoint = Math.min(
    Math.sqrt(MAX_DETAIL_PIXEL_COUNT / (width * height)),
    MAX_DETAIL_SIDE_PIXELS / Math.max(width, height),
  );
  return pixelsPerPoint / PixelRatio.get();
}

/**
 * An image is decoded at its layout size. This lays it out at `resolution` times the screen's
 * resolution, and scales it back to `width` and `height`.
 */
function createResolutionStyle({ width, height }: Size, resolution: number): ImageStyle {
  return {
    position: 'absolute',
    top: 0,
    left: 0,
    width: width * resolution,
    height: height * resolution,
    transformOrigin: 'top left',
    transform: [{ scale: 1 / resolution }],
  };
}
