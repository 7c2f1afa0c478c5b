import * as fc from 'fast-check';

import { createSeededBytes } from '../../../test/github/byte-inputs';
import { createLocalServices, createTimeSlicer } from '../../../test/github/create-local-services';
import { GitOracle } from '../../../test/github/git-oracle';
import { PackWriter } from './pack-writer';

const git = new GitOracle();

// Sizes around each boundary of the entry header, a stored block and the in-memory digest.
const byteCountArbitrary = fc.oneof(
  fc.constantFrom(0, 15, 16, 2047, 2048, 65_534, 65_535, 65_536, 131_070, 4_194_305),
  fc.nat(200_000),
);
const blobArbitrary = fc.record({
  seed: fc.nat(1),
  byteCount: byteCountArbitrary,
  source: fc.constantFrom('memory', 'file'),
});

async function createWriter() {
  const services = createLocalServices();
  const { fileStore } = services;
  const writer = await PackWriter.create(services, 'pack', createTimeSlicer());
  const addBlobFrom = {
    memory: (content: Uint8Array) => writer.addObject('blob', content),
    file: async (content: Uint8Array) => {
      await fileStore.writeBytes('source', content);
      return writer.addFile('source');
    },
  };
  const finishPack = async () => {
    const { path, checksum } = await writer.finish();
    return Buffer.concat([await fileStore.readBytes(path), checksum]);
  };
  return { writer, addBlobFrom, finishPack };
}

test('writes a pack from which git reads every blob', () =>
  fc.assert(
    fc.asyncProperty(fc.array(blobArbitrary, { maxLength: 5 }), async (blobs) => {
      const { addBlobFrom, finishPack } = await createWriter();
      const contents = new Map<string, Buffer>();
      for (const { seed, byteCount, source } of blobs) {
        const content = createSeededBytes(seed, byteCount);
        contents.set(await addBlobFrom[source](content), content);
      }

      git.importPack(await finishPack());

      for (const [blobId, content] of contents) {
        expect(git.readObject('blob', blobId).equals(content)).toBe(true);
      }
    }),
    { numRuns: 30 },
  ));

test('writes equal content once', async () => {
  const { addBlobFrom, finishPack } = await createWriter();

  await addBlobFrom.file(Buffer.from('same'));
  await addBlobFrom.memory(Buffer.from('same'));

  const objectCount = (await finishPack()).readUInt32BE(8);
  expect(objectCount).toBe(1);
});

test('rejects a missing source file', async () => {
  const { writer } = await createWriter();

  await expect(writer.addFile('absent')).rejects.toThrow('No file exists at absent');
});
