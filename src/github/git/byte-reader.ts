import { concatBytes } from '../../domain/concat-bytes';
import type { FileStore } from '../../domain/ports/file-store';
import { createInvalidResponseError } from '../create-invalid-response-error';

const FILE_CHUNK_BYTE_COUNT = 1024 * 1024;

/** Returns the next chunk of the input, or null at its end. */
type ChunkSource = () => Promise<Uint8Array | null>;

/** Reads an input sequentially, a chunk at a time. Reading past its end is `invalidResponse`. */
export class ByteReader {
  /** The number of bytes consumed. */
  offset = 0;
  private chunk: Uint8Array = new Uint8Array();

  constructor(private readonly readChunk: ChunkSource) {}

  static fromBytes(bytes: Uint8Array): ByteReader {
    const chunks = [bytes];
    return new ByteReader(async () => chunks.pop() ?? null);
  }

  static fromFile(fileStore: FileStore, path: string, startOffset = 0): ByteReader {
    let offset = startOffset;
    return new ByteReader(async () => {
      const chunk = await fileStore.readBytes(path, { offset, byteCount: FILE_CHUNK_BYTE_COUNT });
      offset += chunk.length;
      return chunk.length > 0 ? chunk : null;
    });
  }

  async isAtEnd(): Promise<boolean> {
    while (this.chunk.length === 0) {
      const chunk = await this.readChunk();
      if (chunk === null) return true;
      this.chunk = chunk;
    }
    return false;
  }

  /** Returns at least one byte, and consumes none. */
  async peekChunk(): Promise<Uint8Array> {
    if (this.chunk.length === 0 && (await this.isAtEnd())) {
      throw createInvalidResponseError(`The input is truncated at offset ${this.offset}`);
    }
    return this.chunk;
  }

  /** Consumes the first `byteCount` bytes of the chunk that `peekChunk` returned. */
  consume(byteCount: number): Uint8Array {
    const bytes = this.chunk.subarray(0, byteCount);
    this.chunk = this.chunk.subarray(byteCount);
    this.offset += bytes.length;
    return bytes;
  }

  async readBytes(byteCount: number): Promise<Uint8Array> {
    if (byteCount <= this.chunk.length) return this.consume(byteCount);
    const endOffset = this.offset + byteCount;
    const parts: Uint8Array[] = [];
    while (this.offset < endOffset) {
      await this.peekChunk();
      parts.push(this.consume(endOffset - this.offset));
    }
    return concatBytes(parts);
  }

  async readByte(): Promise<number> {
    if (this.chunk.length === 0) await this.peekChunk();
    return this.consume(1)[0] ?? 0;
  }
}
