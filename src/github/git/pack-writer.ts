import { hex } from '@scure/base';

import { getExistingByteCount } from '../../domain/get-existing-byte-count';
import type { LocalServices } from '../github-services';
import { INITIAL_ADLER32, updateAdler32 } from './adler32';
import { BufferedFileWriter } from './buffered-file-writer';
import { ByteReader } from './byte-reader';
import {
  computeObjectId,
  encodeObjectHeader,
  MAX_IN_MEMORY_DIGEST_BYTE_COUNT,
  type ObjectType,
} from './git-object';
import { encodeEntryHeader, encodePackHeader } from './pack-format';
import type { TimeSlicer } from './time-slicer';

/** Deflate with a 32 KiB window and no dictionary. */
const ZLIB_HEADER = Uint8Array.of(0x78, 0x01);
const MAX_STORED_BLOCK_BYTE_COUNT = 0xffff;

export interface FinishedPack {
  /** The pack without its trailer. */
  path: string;
  /** The trailer. */
  checksum: Uint8Array;
}

/**
 * Appends objects to a pack file, in stored zlib blocks: media is already compressed, and deflate
 * in JavaScript is slower than an uplink. It skips duplicates, for which GitHub rejects a pack.
 */
export class PackWriter {
  private readonly output: BufferedFileWriter;
  private readonly objectIds: Set<string>;

  /** Continues the pack at `path`, which already holds a header and `existingObjectIds`. */
  constructor(
    private readonly services: LocalServices,
    private readonly path: string,
    private readonly timeSlicer: TimeSlicer,
    existingObjectIds: Iterable<string>,
  ) {
    this.output = new BufferedFileWriter(services.fileStore, path);
    this.objectIds = new Set(existingObjectIds);
  }

  static async create(
    services: LocalServices,
    path: string,
    timeSlicer: TimeSlicer,
  ): Promise<PackWriter> {
    await services.fileStore.writeBytes(path, encodePackHeader(0));
    return new PackWriter(services, path, timeSlicer, []);
  }

  /** Returns the object's id. */
  async addObject(type: ObjectType, content: Uint8Array): Promise<string> {
    await this.timeSlicer.yieldIfDue();
    const objectId = await computeObjectId(this.services.cryptography, type, content);
    await this.addEntry(objectId, type, content.length, ByteReader.fromBytes(content));
    return objectId;
  }

  /** Adds the file as a blob, in bounded memory, and returns the blob's id. */
  async addFile(sourcePath: string): Promise<string> {
    await this.timeSlicer.yieldIfDue();
    const { fileStore } = this.services;
    const byteCount = await getExistingByteCount(fileStore, sourcePath);
    if (byteCount <= MAX_IN_MEMORY_DIGEST_BYTE_COUNT) {
      return this.addObject('blob', await fileStore.readBytes(sourcePath));
    }

    const header = encodeObjectHeader('blob', byteCount);
    // The native digest takes only a whole file, so the id needs a copy with the header in front.
    const objectPath = `${this.path}.object`;
    try {
      await fileStore.writeBytes(objectPath, header);
      await fileStore.appendFile(objectPath, sourcePath);
      if ((await fileStore.getByteCount(objectPath)) !== header.length + byteCount) {
        throw new Error(`The size of ${sourcePath} changed while it was read`);
      }
      const blobId = await fileStore.computeDigest('SHA-1', objectPath);
      const content = ByteReader.fromFile(fileStore, objectPath, header.length);
      await this.addEntry(blobId, 'blob', byteCount, content);
      return blobId;
    } finally {
      await fileStore.deletePath(objectPath);
    }
  }

  flush(): Promise<void> {
    return this.output.flush();
  }

  async finish(): Promise<FinishedPack> {
    const { fileStore } = this.services;
    await this.flush();
    await fileStore.overwriteBytes(this.path, 0, encodePackHeader(this.objectIds.size));
    const checksum = hex.decode(await fileStore.computeDigest('SHA-1', this.path));
    return { path: this.path, checksum };
  }

  private async addEntry(
    objectId: string,
    type: ObjectType,
    byteCount: number,
    content: ByteReader,
  ): Promise<void> {
    if (this.objectIds.has(objectId)) return;
    this.objectIds.add(objectId);

    await this.output.append(encodeEntryHeader({ type, byteCount }));
    await this.output.append(ZLIB_HEADER);
    let checksum = INITIAL_ADLER32;
    do {
      await this.timeSlicer.yieldIfDue();
      const blockByteCount = Math.min(byteCount - content.offset, MAX_STORED_BLOCK_BYTE_COUNT);
      const block = await content.readBytes(blockByteCount);
      checksum = updateAdler32(checksum, block);
      await this.output.append(encodeStoredBlockHeader(block.length, content.offset === byteCount));
      await this.output.append(block);
    } while (content.offset < byteCount);
    await this.output.append(encodeZlibTrailer(checksum));
  }
}

function encodeStoredBlockHeader(byteCount: number, isFinal: boolean): Uint8Array {
  const view = new DataView(new ArrayBuffer(5));
  const isLittleEndian = true;
  view.setUint8(0, isFinal ? 1 : 0);
  view.setUint16(1, byteCount, isLittleEndian);
  view.setUint16(3, ~byteCount, isLittleEndian);
  return new Uint8Array(view.buffer);
}

function encodeZlibTrailer(checksum: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(4));
  view.setUint32(0, checksum);
  return new Uint8Array(view.buffer);
}
