import { MAX_ALBUM_NAME_LENGTH } from './index-files';

/** Returns the trimmed name, or null when it is empty or has more than 80 code points. */
export function parseAlbumName(text: string): string | null {
  const name = text.trim();
  const length = [...name].length;
  return length >= 1 && length <= MAX_ALBUM_NAME_LENGTH ? name : null;
}
