import { hex } from '@scure/base';

import { createInvalidResponseError } from '../create-invalid-response-error';
import type { LocalServices } from '../github-services';
import { applyDelta } from './apply-delta';
import { BufferedFileWriter } from './buffered-file-writer';
import { ByteReader } from './byte-reader';
import { OBJECT_ID_BYTE_COUNT } from './git-object';
import { inflateEntry } from './inflate-entry';
import {
  writeObjectFile,
  type ContentSink,
  type ObjectFile,
  type ObjectFiles,
} from './object-file';
import { readBaseDistance, readEntryHeader, readPackHeader } from './pack-format';
import type { TimeSlicer } from './time-slicer';

const PACK_TRAILER_BYTE_COUNT = 20;

/** An offset delta names its base by pack offset, and a reference delta by object id. */
type BaseKey = number | string;

/**
 * Unpacks one pack into a file for each object, in bounded memory. It does not verify the pack's
 * checksum: each object is identified by the digest of its content.
 */
export class PackReader {
  private readonly objectsByOffset = new Map<number, ObjectFile>();
  private readonly deltaOffsetsByBase = new Map<BaseKey, number[]>();

  constructor(
    private readonly services: LocalServices,
    private readonly directoryPath: string,
    private readonly timeSlicer: TimeSlicer,
  ) {}

  async unpack(pack: ByteReader): Promise<ObjectFiles> {
    const objectCount = await readPackHeader(pack);
    for (let index = 0; index < objectCount; index++) await this.readEntry(pack);
    await pack.readBytes(PACK_TRAILER_BYTE_COUNT);
    if (!(await pack.isAtEnd())) {
      throw createInvalidResponseError(`The pack continues after ${objectCount} objects`);
    }

    await this.resolveDeltas();
    return new Map([...this.objectsByOffset.values()].map((object) => [object.objectId, object]));
  }

  private async readEntry(pack: ByteReader): Promise<void> {
    const { offset } = pack;
    const { type, byteCount } = await readEntryHeader(pack);
    const inflateContent = (sink: ContentSink): Promise<void> =>
      inflateEntry(pack, byteCount, async (chunk) => {
        await sink(chunk);
        await this.timeSlicer.yieldIfDue();
      });

    if (type !== 'offsetDelta' && type !== 'referenceDelta') {
      const object = { type, byteCount, path: this.formatObjectPath(offset) };
      this.objectsByOffset.set(
        offset,
        await writeObjectFile(this.services, object, inflateContent),
      );
      return;
    }

    const baseKey =
      type === 'offsetDelta'
        ? offset - (await readBaseDistance(pack))
        : hex.encode(await pack.readBytes(OBJECT_ID_BYTE_COUNT));
    const deltaOffsets = this.deltaOffsetsByBase.get(baseKey) ?? [];
    deltaOffsets.push(offset);
    this.deltaOffsetsByBase.set(baseKey, deltaOffsets);

    const writer = new BufferedFileWriter(this.services.fileStore, this.formatDeltaPath(offset));
    await inflateContent((chunk) => writer.append(chunk));
    await writer.flush();
  }

  /** Runs after the last entry, because the base of a reference delta can follow the delta. */
  private async resolveDeltas(): Promise<void> {
    const { fileStore } = this.services;
    // The iteration also visits the objects that it adds, which resolves chains of deltas.
    for (const [baseOffset, base] of this.objectsByOffset) {
      for (const offset of [...this.takeDeltas(baseOffset), ...this.takeDeltas(base.objectId)]) {
        const delta = ByteReader.fromFile(fileStore, this.formatDeltaPath(offset));
        const path = this.formatObjectPath(offset);
        const object = await applyDelta(this.services, { base, delta, path }, this.timeSlicer);
        this.objectsByOffset.set(offset, object);
      }
    }
    if (this.deltaOffsetsByBase.size > 0) {
      throw createInvalidResponseError(
        `The pack lacks ${this.deltaOffsetsByBase.size} delta bases`,
      );
    }
  }

  private takeDeltas(baseKey: BaseKey): number[] {
    const deltaOffsets = this.deltaOffsetsByBase.get(baseKey) ?? [];
    this.deltaOffsetsByBase.delete(baseKey);
    return deltaOffsets;
  }

  private formatObjectPath(offset: number): string {
    return `${this.directoryPath}/${offset}`;
  }

  private formatDeltaPath(offset: number): string {
    return `${this.directoryPath}/${offset}.delta`;
  }
}
