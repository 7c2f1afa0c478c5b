import { strToU8 } from 'fflate';
import * as fc from 'fast-check';

import { createManifestEntry } from '../../../test/support/create-manifest-entry';
import { RepositoryUnavailableError } from '../failure';
import {
  EMPTY_MANIFEST,
  encodeIndexFile,
  manifestSchema,
  MAX_INDEX_FILE_BYTE_COUNT,
  parseIndexFile,
} from './index-files';
import { isManifestEntry } from './manifest-entry';
import { toCloudItemRow } from './to-cloud-item-row';

const parseManifest = (bytes) => parseIndexFile(manifestSchema, new Map([['m', bytes]]), 'm');

const manifestArbitrary = fc
  .array(fc.string({ unit: 'binary' }), { maxLength: 5 })
  .map((fileNames) => ({
    ...EMPTY_MANIFEST,
    entries: fileNames.map((fileName) => createManifestEntry({ fileName })),
  }));

test('reads back every manifest that it writes, whatever its file names', () => {
  fc.assert(
    fc.property(manifestArbitrary, (manifest) => {
      expect(parseManifest(encodeIndexFile(manifest))).toEqual(manifest);
    }),
  );
});

test('rejects every truncated manifest with a typed error', () => {
  fc.assert(
    fc.property(manifestArbitrary, fc.nat(), (manifest, seed) => {
      const bytes = encodeIndexFile(manifest);

      const truncatedBytes = bytes.subarray(0, seed % (bytes.length - 1));

      expect(() => parseManifest(truncatedBytes)).toThrow(RepositoryUnavailableError);
    }),
  );
});

test('rejects arbitrary bytes and arbitrary JSON with a typed error', () => {
  const bytesArbitrary = fc.oneof(
    fc.uint8Array(),
    fc.json().map((json) => strToU8(json)),
  );

  fc.assert(
    fc.property(bytesArbitrary, (bytes) => {
      expect(() => parseManifest(bytes)).toThrow(RepositoryUnavailableError);
    }),
    { numRuns: 2000 },
  );
});

test('rejects an oversized manifest with a typed error', () => {
  const bytes = new Uint8Array(MAX_INDEX_FILE_BYTE_COUNT + 1).fill(0x20);
  bytes.set(encodeIndexFile(EMPTY_MANIFEST));

  expect(() => parseManifest(bytes)).toThrow(RepositoryUnavailableError);
});

test('can index every record that passes validation after a field is replaced', () => {
  const entry = createManifestEntry({ fileName: 'a.jpg' });
  const valueArbitrary = fc.oneof(
    fc.jsonValue(),
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  );
  const recordArbitrary = fc
    .tuple(fc.constantFrom(...Object.keys(entry), 'resources'), valueArbitrary)
    .map(([field, value]) => ({ ...entry, [field]: value }))
    .filter(isManifestEntry);

  fc.assert(
    fc.property(recordArbitrary, (record) => {
      expect(toCloudItemRow(record).day).toMatch(/^\d{4}-\d\d-\d\d$/);
    }),
    { numRuns: 1000 },
  );
});
