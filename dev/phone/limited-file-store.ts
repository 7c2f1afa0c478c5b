import { NodeFileStore } from '../../tools/node/node-file-store';

/** Can report less free space than the volume has. Writes still succeed. */
export class LimitedFileStore extends NodeFileStore {
  maxFreeByteCount = Infinity;

  override async getFreeByteCount(): Promise<number> {
    return Math.min(await super.getFreeByteCount(), this.maxFreeByteCount);
  }
}
