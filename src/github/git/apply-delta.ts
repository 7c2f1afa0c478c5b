import type { ByteRange, FileStore } from '../../domain/ports/file-store';
import { createInvalidResponseError } from '../create-invalid-response-error';
import type { LocalServices } from '../github-services';
import type { ByteReader } from './byte-reader';
import { writeObjectFile, type ContentSink, type ObjectFile } from './object-file';
import { readDeltaByteCount } from './pack-format';
import type { TimeSlicer } from './time-slicer';

// The format: https://git-scm.com/docs/pack-format#_deltified_representation

const COPY_BIT = 0x80;
/** A copy instruction encodes this size as zero. */
const DEFAULT_COPY_BYTE_COUNT = 0x10000;
const BASE_WINDOW_BYTE_COUNT = 4 * 1024 * 1024;

/** Writes the object that `delta` derives from `base` to `path`, in bounded memory. */
export async function applyDelta(
  services: LocalServices,
  { base, delta, path }: { base: ObjectFile; delta: ByteReader; path: string },
  timeSlicer: TimeSlicer,
): Promise<ObjectFile> {
  if ((await readDeltaByteCount(delta)) !== base.byteCount) {
    throw createInvalidResponseError(`A delta does not match the size of ${base.objectId}`);
  }
  const byteCount = await readDeltaByteCount(delta);
  const baseReader = new BaseReader(services.fileStore, base);

  return writeObjectFile(services, { type: base.type, byteCount, path }, async (sink) => {
    let writtenByteCount = 0;
    while (writtenByteCount <= byteCount && !(await delta.isAtEnd())) {
      writtenByteCount += await applyInstruction(delta, baseReader, sink);
      await timeSlicer.yieldIfDue();
    }
    if (writtenByteCount !== byteCount) {
      throw createInvalidResponseError(`A delta does not produce its stated ${byteCount} bytes`);
    }
  });
}

/** Returns the number of bytes written. */
async function applyInstruction(
  delta: ByteReader,
  baseReader: BaseReader,
  sink: ContentSink,
): Promise<number> {
  const opcode = await delta.readByte();
  if (opcode === 0) throw createInvalidResponseError('A delta has the reserved opcode 0');
  if ((opcode & COPY_BIT) === 0) {
    await sink(await delta.readBytes(opcode));
    return opcode;
  }
  const offset = await readSparseInteger(delta, opcode & 0b1111);
  const byteCount =
    (await readSparseInteger(delta, (opcode >> 4) & 0b111)) || DEFAULT_COPY_BYTE_COUNT;
  await baseReader.copyRange({ offset, byteCount }, sink);
  return byteCount;
}

/** A little-endian integer of which only the bytes with a bit set in `presenceMask` are stored. */
async function readSparseInteger(delta: ByteReader, presenceMask: number): Promise<number> {
  let value = 0;
  for (let byteIndex = 0; presenceMask >> byteIndex !== 0; byteIndex++) {
    if ((presenceMask >> byteIndex) & 1) value += (await delta.readByte()) * 256 ** byteIndex;
  }
  return value;
}

/** Random access to a base object through one window, since a delta makes many small copies. */
class BaseReader {
  private window: Uint8Array = new Uint8Array();
  private windowOffset: number | null = null;

  constructor(
    private readonly fileStore: FileStore,
    private readonly base: ObjectFile,
  ) {}

  async copyRange(range: ByteRange, sink: ContentSink): Promise<void> {
    const endOffset = range.offset + range.byteCount;
    let { offset } = range;
    while (offset < endOffset) {
      const windowOffset = offset - (offset % BASE_WINDOW_BYTE_COUNT);
      if (windowOffset !== this.windowOffset) await this.loadWindow(windowOffset);
      // A copy, so that the sink does not retain the window.
      const bytes = this.window.slice(offset - windowOffset, endOffset - windowOffset);
      if (bytes.length === 0) {
        throw createInvalidResponseError(`A delta copies past the end of ${this.base.objectId}`);
      }
      await sink(bytes);
      offset += bytes.length;
    }
  }

  private async loadWindow(offset: number): Promise<void> {
    const byteCount = Math.min(BASE_WINDOW_BYTE_COUNT, this.base.byteCount - offset);
    this.window =
      byteCount > 0
        ? await this.fileStore.readBytes(this.base.path, { offset, byteCount })
        : new Uint8Array();
    this.windowOffset = offset;
  }
}
