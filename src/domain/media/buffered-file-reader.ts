import type { FileStore } from '../ports/file-store';

const MIN_READ_BYTE_COUNT = 16 * 1024;

/** Random access to one file. Nearby small reads share one native call. */
export class BufferedFileReader {
  private bufferOffset = 0;
  private buffer: Uint8Array = new Uint8Array();

  constructor(
    private readonly fileStore: Pick<FileStore, 'readBytes'>,
    private readonly path: string,
    readonly byteCount: number,
  ) {}

  /** Returns fewer than `byteCount` bytes at the end of the file. */
  async readBytes(offset: number, byteCount: number): Promise<Uint8Array> {
    const endOffset = Math.min(offset + byteCount, this.byteCount);
    if (endOffset <= offset) return new Uint8Array();
    if (offset < this.bufferOffset || endOffset > this.bufferOffset + this.buffer.length) {
      const range = { offset, byteCount: Math.max(endOffset - offset, MIN_READ_BYTE_COUNT) };
      this.buffer = await this.fileStore.readBytes(this.path, range);
      this.bufferOffset = offset;
    }
    return this.buffer.subarray(offset - this.bufferOffset, endOffset - this.bufferOffset);
  }
}
