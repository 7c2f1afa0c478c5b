import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LibraryItem } from '../../domain/library/library-item';
import { Thumbnail } from '../../ui/media/thumbnail';
import { useThumbnail } from './use-thumbnail';

interface ItemThumbnailProps {
  /** Null for a collection that has no cover. */
  item: LibraryItem | null;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

export function ItemThumbnail({ item, style }: ItemThumbnailProps): ReactElement {
  return item ? (
    <LoadingThumbnail item={item} style={style} />
  ) : (
    <Thumbnail problem="empty" style={style} />
  );
}

function LoadingThumbnail({
  item,
  style,
}: ItemThumbnailProps & { item: LibraryItem }): ReactElement {
  const { key, source, problem } = useThumbnail(item);
  const [undecodableKey, setUndecodableKey] = useState<string | null>(null);

  if (problem === 'unavailable' || undecodableKey === key) {
    return <Thumbnail problem="unavailable" style={style} />;
  }
  return (
    <Thumbnail
      source={source}
      thumbhash={item.thumbhash}
      recyclingKey={key}
      problem={problem}
      onError={() => setUndecodableKey(key)}
      style={style}
    />
  );
}
