import { createDataView } from '../create-data-view';
import type { MediaFormat } from './media-format';

interface SegmentLayout {
  firstOffset: number;
  /** Includes the segment's header. Returns null where no segment starts at `offset`. */
  getByteCount(view: DataView, offset: number): number | null;
}

const MAX_SEGMENT_COUNT = 1024;
const SEGMENT_HEADER_BYTE_COUNT = 4;

const LAYOUTS: Partial<Record<MediaFormat, SegmentLayout>> = {
  jpg: {
    firstOffset: 2,
    getByteCount(view, offset) {
      if (view.getUint8(offset) !== 0xff) return null;
      const isFillByte = view.getUint8(offset + 1) === 0xff;
      return isFillByte ? 1 : 2 + view.getUint16(offset + 2);
    },
  },
  png: { firstOffset: 8, getByteCount: (view, offset) => 12 + view.getUint32(offset) },
  // Starts at the first chunk's length field. Chunks are padded to an even length.
  webp: {
    firstOffset: 16,
    getByteCount: (view, offset) => 8 + Math.ceil(view.getUint32(offset, true) / 2) * 2,
  },
};

/**
 * Cuts `bytes` after 1,024 segments, or where they stop being well formed. exifreader has no such
 * limit, and blocks the JavaScript thread for seconds on a damaged file filled with one value.
 */
export function trimToSegmentLimit(bytes: Uint8Array, format: MediaFormat): Uint8Array {
  const layout = LAYOUTS[format];
  if (!layout) return bytes;
  const view = createDataView(bytes);
  let offset = layout.firstOffset;
  for (let segmentIndex = 0; segmentIndex < MAX_SEGMENT_COUNT; segmentIndex++) {
    if (offset + SEGMENT_HEADER_BYTE_COUNT > bytes.length) return bytes;
    const byteCount = layout.getByteCount(view, offset);
    if (byteCount === null) break;
    offset += byteCount;
  }
  return bytes.subarray(0, offset);
}
