import { concatBytes } from '../../domain/concat-bytes';
import type { FileStore } from '../../domain/ports/file-store';

const FLUSH_BYTE_COUNT = 1024 * 1024;

/** Joins small appends, each of which would be a native call. */
export class BufferedFileWriter {
  private parts: Uint8Array[] = [];
  private bufferedByteCount = 0;

  constructor(
    private readonly fileStore: FileStore,
    private readonly path: string,
  ) {}

  /** Keeps a reference to `bytes` until the next flush. */
  async append(bytes: Uint8Array): Promise<void> {
    this.parts.push(bytes);
    this.bufferedByteCount += bytes.length;
    if (this.bufferedByteCount >= FLUSH_BYTE_COUNT) await this.flush();
  }

  async flush(): Promise<void> {
    const bytes = concatBytes(this.parts);
    this.parts = [];
    this.bufferedByteCount = 0;
    await this.fileStore.appendBytes(this.path, bytes);
  }
}
