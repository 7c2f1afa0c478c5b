import { createDataView } from '../create-data-view';
import type { BufferedFileReader } from './buffered-file-reader';
import { readAscii } from './read-ascii';

/** A box of an ISO base media file (MP4, QuickTime, HEIF). The offsets delimit its payload. */
export interface Box {
  type: string;
  startOffset: number;
  endOffset: number;
}

/** The version and flags that start the payload of a full box. */
export const FULL_BOX_HEADER_BYTE_COUNT = 4;

const HEADER_BYTE_COUNT = 8;
const LARGE_HEADER_BYTE_COUNT = 16;
const MAX_CHILD_COUNT = 256;
const MAX_PAYLOAD_BYTE_COUNT = 256;

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Seeks from header to header. A malformed box ends its parent, and is not an error. */
export class BoxReader {
  readonly root: Box;

  constructor(private readonly file: BufferedFileReader) {
    this.root = { type: '', startOffset: 0, endOffset: file.byteCount };
  }

  /** The first 256 children. `skippedByteCount` covers the fields of `parent` that precede them. */
  async listChildren(parent: Box | undefined, skippedByteCount = 0): Promise<Box[]> {
    if (!parent) return [];
    const children: Box[] = [];
    let box = await this.readBox(parent.startOffset + skippedByteCount, parent.endOffset);
    while (box) {
      children.push(box);
      if (children.length === MAX_CHILD_COUNT) break;
      box = await this.readBox(box.endOffset, parent.endOffset);
    }
    return children;
  }

  /** Follows `types` through the first matching child at each level. */
  async findDescendant(parent: Box | undefined, ...types: string[]): Promise<Box | undefined> {
    let box = parent;
    for (const type of types) box = findBox(await this.listChildren(box), type);
    return box;
  }

  /** The first 256 bytes, padded with zeros, so a truncated field reads as zero. */
  async readPayload(box: Box | undefined): Promise<Uint8Array> {
    const payload = new Uint8Array(MAX_PAYLOAD_BYTE_COUNT);
    if (box) {
      const byteCount = Math.min(payload.length, box.endOffset - box.startOffset);
      payload.set(await this.file.readBytes(box.startOffset, byteCount));
    }
    return payload;
  }

  private async readBox(offset: number, parentEndOffset: number): Promise<Box | null> {
    const remainingByteCount = parentEndOffset - offset;
    const header = await this.file.readBytes(
      offset,
      Math.min(LARGE_HEADER_BYTE_COUNT, remainingByteCount),
    );
    if (header.length < HEADER_BYTE_COUNT) return null;
    const view = createDataView(header);
    // Size 1 means that a 64-bit size follows the type. Size 0 extends to the parent's end.
    const isLarge = view.getUint32(0) === 1 && header.length === LARGE_HEADER_BYTE_COUNT;
    const byteCount = isLarge ? readUint64(view, 8) : view.getUint32(0) || remainingByteCount;
    const headerByteCount = isLarge ? LARGE_HEADER_BYTE_COUNT : HEADER_BYTE_COUNT;
    if (byteCount < headerByteCount) return null;
    return {
      type: readAscii(header, 4, 4),
      startOffset: offset + headerByteCount,
      endOffset: offset + Math.min(byteCount, remainingByteCount),
    };
  }
}

export function findBox(boxes: Box[], type: string): Box | undefined {
  return boxes.find((box) => box.type === type);
}
