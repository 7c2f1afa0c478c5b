import { deflateSync } from 'node:zlib';

import * as fc from 'fast-check';

import {
  createChunkedReader,
  createSeededBytes,
  getOutcome,
} from '../../../test/github/byte-inputs';
import { createLocalServices, createTimeSlicer } from '../../../test/github/create-local-services';
import { GitOracle } from '../../../test/github/git-oracle';
import {
  encodeEntryHeader,
  encodePackHeader,
  MAX_OBJECT_BYTE_COUNT,
  MAX_PACK_OBJECT_COUNT,
  type PackEntryType,
} from './pack-format';
import { PackReader } from './pack-reader';

const git = new GitOracle();

const DELTA_OPTIONS: [string, string[]][] = [
  ['offset', ['--delta-base-offset']],
  ['reference', []],
];
const BASE_CONTENT = Buffer.from('hello\n');
const BASE_ID = 'ce013625030ba8dba906f756967f9e9ca394464a';

/** Returns the content of each object in base64, by id. */
async function unpack(pack: Uint8Array, chunkByteCount = 8192): Promise<Map<string, string>> {
  const services = createLocalServices();
  const reader = new PackReader(services, 'objects', createTimeSlicer());
  const contents = new Map<string, string>();
  for (const [objectId, { path }] of await reader.unpack(
    createChunkedReader(pack, chunkByteCount),
  )) {
    contents.set(
      objectId,
      Buffer.from(await services.fileStore.readBytes(path)).toString('base64'),
    );
  }
  return contents;
}

function packWithGit(blobs: Buffer[], options: string[] = []) {
  const contents = new Map(
    blobs.map((blob) => [git.writeObject('blob', blob), blob.toString('base64')]),
  );
  return { contents, pack: git.createPack([...contents.keys()], options) };
}

/** Each version has one more insertion than the previous one, so git builds a chain of deltas. */
function createVersions(byteCount: number, versionCount: number): Buffer[] {
  let version = createSeededBytes(0, byteCount);
  return Array.from({ length: versionCount }, (_, index) => {
    const offset = Math.floor((byteCount * index) / versionCount);
    const insertion = createSeededBytes(index + 1, 100);
    version = Buffer.concat([version.subarray(0, offset), insertion, version.subarray(offset)]);
    return version;
  });
}

function buildEntry(type: PackEntryType, content: Uint8Array, byteCount = content.length): Buffer {
  const baseId = Buffer.from(type === 'referenceDelta' ? BASE_ID : '', 'hex');
  return Buffer.concat([encodeEntryHeader({ type, byteCount }), baseId, deflateSync(content)]);
}

function buildPack(...entries: Uint8Array[]): Buffer {
  return Buffer.concat([encodePackHeader(entries.length), ...entries, new Uint8Array(20)]);
}

function buildDeltaPack(delta: number[]): Buffer {
  const deltaEntry = buildEntry('referenceDelta', Uint8Array.from(delta));
  return buildPack(deltaEntry, buildEntry('blob', BASE_CONTENT));
}

describe('a valid pack', () => {
  const blobArbitrary = fc
    .tuple(fc.nat(2), fc.nat(100_000), fc.constantFrom<BufferEncoding>('hex', 'latin1'))
    .map(([seed, size, encoding]) =>
      Buffer.from(createSeededBytes(seed, size).toString(encoding), 'latin1'),
    );

  test('yields the blobs that git packed, at any compression level and chunk size', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(blobArbitrary, { minLength: 1, maxLength: 5 }),
        fc.constantFrom(0, 1, 9),
        fc.constantFrom(...DELTA_OPTIONS),
        fc.integer({ min: 50, max: 70_000 }),
        async (blobs, level, [, deltaOptions], chunkByteCount) => {
          const options = [`--compression=${level}`, ...deltaOptions];
          const { pack, contents } = packWithGit(blobs, options);

          expect(await unpack(pack, chunkByteCount)).toEqual(contents);
        },
      ),
      { numRuns: 25 },
    ));

  test.each(DELTA_OPTIONS)('resolves %s deltas, read a byte at a time', async (_, options) => {
    const { pack, contents } = packWithGit(createVersions(3000, 8), options);

    expect(git.importPack(pack)).toBe(7);
    expect(await unpack(pack, 1)).toEqual(contents);
  });

  test('resolves a delta of a blob that is too large to hold in memory', async () => {
    const { pack, contents } = packWithGit(createVersions(9_000_000, 2), ['--compression=0']);

    expect(git.importPack(pack)).toBe(1);
    expect(await unpack(pack)).toEqual(contents);
  });

  test('resolves a delta that precedes its base', async () => {
    const contents = await unpack(buildDeltaPack([6, 4, 0x91, 1, 3, 1, '!'.charCodeAt(0)]));

    expect(contents.get(git.writeObject('blob', Buffer.from('ell!')))).toBe(btoa('ell!'));
  });
});

describe('an invalid pack', () => {
  test('is rejected wherever it is truncated', async () => {
    const { pack } = packWithGit(createVersions(200, 2), ['--delta-base-offset']);

    for (let byteCount = 0; byteCount < pack.length; byteCount++) {
      expect(await getOutcome(unpack(pack.subarray(0, byteCount)))).toBe('invalidResponse');
    }
  });

  test.each(DELTA_OPTIONS)('with %s deltas never yields wrong content for an id', (_, options) => {
    const { pack, contents } = packWithGit(createVersions(200, 3), options);

    return fc.assert(
      fc.asyncProperty(fc.nat(pack.length - 1), fc.nat(255), async (offset, byte) => {
        const unpacking = unpack(Buffer.from(pack).fill(byte, offset, offset + 1));

        expect(['success', 'invalidResponse']).toContain(await getOutcome(unpacking));
        const unpackedContents = await unpacking.catch(() => new Map<string, string>());
        for (const [objectId, content] of contents) {
          expect([content, undefined]).toContain(unpackedContents.get(objectId));
        }
      }),
      { numRuns: 300 },
    );
  });

  test('fails only with invalidResponse on an arbitrary delta', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(20), fc.array(fc.nat(255)), async (byteCount, instructions) => {
        const outcome = await getOutcome(unpack(buildDeltaPack([6, byteCount, ...instructions])));

        expect(['success', 'invalidResponse']).toContain(outcome);
      }),
      { numRuns: 300 },
    ));

  test.each([
    ['another signature', Buffer.from('<!DOCTYPE html>'), /not a version 2 pack/],
    ['too many objects', encodePackHeader(MAX_PACK_OBJECT_COUNT + 1), /the limit is/],
    [
      'an oversized object',
      buildPack(buildEntry('blob', BASE_CONTENT, MAX_OBJECT_BYTE_COUNT + 1)),
      /the limit is/,
    ],
    ['an endless size', buildPack(Buffer.alloc(100, 0xbf)), /varint exceeds/],
    ['an unknown type', buildPack(Uint8Array.of(0x50)), /unknown type/],
    ['an object that is too long', buildPack(buildEntry('blob', Buffer.alloc(1e6), 5)), /inflate/],
    ['an object that is too short', buildPack(buildEntry('blob', BASE_CONTENT, 7)), /inflate/],
    ['trailing bytes', Buffer.concat([buildPack(), Buffer.alloc(1)]), /continues after/],
    ['a missing base', buildPack(buildEntry('referenceDelta', Uint8Array.of(6, 0))), /lacks/],
    ['a wrong base size', buildDeltaPack([5, 0]), /does not match/],
    ['an oversized delta result', buildDeltaPack([6, 0xff, 0xff, 0xff, 0x7f]), /the limit is/],
    ['a copy past the base', buildDeltaPack([6, 7, 0x90, 7]), /past the end/],
    ['a short delta result', buildDeltaPack([6, 7, 0x90, 6]), /does not produce/],
  ])('is rejected for %s', async (_, pack, expectedMessage) => {
    await expect(unpack(pack)).rejects.toMatchObject({
      kind: 'invalidResponse',
      message: expect.stringMatching(expectedMessage),
    });
  });
});
