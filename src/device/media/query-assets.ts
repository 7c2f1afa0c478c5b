import {
  Album,
  AssetField,
  type AssetMetadata,
  MediaSubtype,
  MediaType,
  Query,
} from 'expo-media-library';

import type { AssetQuery, PhoneAsset } from '../../domain/ports/media-library';
import { hasErrorCode } from './has-error-code';

/** Runs one native query. Offset paging could skip rows, which would look like deletions. */
export async function queryAssets({ albumId, limit }: AssetQuery): Promise<AssetMetadata[]> {
  // Without the media type filter, Android lists every kind of file.
  const query = new Query()
    .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
    .orderBy({ key: AssetField.CREATION_TIME, ascending: false });
  if (albumId !== undefined) query.album(new Album(albumId));
  if (limit !== undefined) query.limit(limit);
  try {
    return await query.exeForMetadata();
  } catch (error) {
    if (hasErrorCode(error, 'ERR_ALBUM_NOT_FOUND')) return [];
    throw error;
  }
}

function toPositiveOrNull(value: number | null): number | null {
  return value !== null && value > 0 ? value : null;
}

export function toPhoneAsset(metadata: AssetMetadata): PhoneAsset {
  const isVideo = metadata.mediaType === MediaType.VIDEO;
  const durationMs = isVideo ? toPositiveOrNull(metadata.duration) : null;
  return {
    id: metadata.id,
    fileName: metadata.filename ?? '',
    kind: isVideo ? 'video' : 'photo',
    width: toPositiveOrNull(metadata.width),
    height: toPositiveOrNull(metadata.height),
    durationSec: durationMs === null ? null : durationMs / 1000,
    createdAtMs: metadata.creationTime,
    modifiedAtMs: metadata.modificationTime ?? metadata.creationTime ?? 0,
    isLivePhoto: metadata.mediaSubtypes?.includes(MediaSubtype.LIVE_PHOTO) ?? false,
  };
}
