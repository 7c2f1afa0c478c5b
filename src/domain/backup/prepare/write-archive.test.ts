import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';

import { unzipSync } from 'fflate';

import { FakeClock } from '../../../../test/fakes/fake-clock';
import { MemoryFileStore } from '../../../../test/fakes/memory-file-store';
import { writeArchive } from './write-archive';

const FILES = {
  'media/2024/05/first.jpg': randomBytes(600_001),
  'media/1950/01/second.mov': randomBytes(7),
};

async function buildArchive(): Promise<{ bytes: Buffer; offsets: Map<string, number> }> {
  const fileStore = new MemoryFileStore();
  const entries = [];
  for (const [name, bytes] of Object.entries(FILES)) {
    await fileStore.writeBytes(name, bytes);
    entries.push({ name, sourcePath: name, byteCount: bytes.length, localTimeMs: 0 });
  }
  const { offsets } = await writeArchive({ clock: new FakeClock(), fileStore }, entries, 'zip');
  return { bytes: Buffer.from(await fileStore.readBytes('zip')), offsets };
}

test.each(Object.entries(FILES))('a ZIP reader extracts %s', async (name, expectedBytes) => {
  const { bytes } = await buildArchive();

  expect(expectedBytes.equals(unzipSync(bytes)[name] ?? new Uint8Array())).toBe(true);
});

test.each(Object.entries(FILES))(
  'the offset of %s locates its bytes',
  async (name, expectedBytes) => {
    const { bytes, offsets } = await buildArchive();

    expect(offsets.get(name)).toBe(bytes.indexOf(expectedBytes));
  },
);

test('the header holds the CRC-32 of a file that spans several reads', async () => {
  const { bytes } = await buildArchive();

  expect(bytes.readUInt32LE(14)).toBe(crc32(FILES['media/2024/05/first.jpg']));
});
