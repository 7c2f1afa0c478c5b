import { deflateSync } from 'node:zlib';

import * as fc from 'fast-check';

import { INITIAL_ADLER32, updateAdler32 } from './adler32';

function computeZlibChecksum(bytes: Uint8Array): number {
  return deflateSync(bytes).subarray(-4).readUInt32BE();
}

test("equals zlib's checksum wherever the input is split", () => {
  const bytesArbitrary = fc.uint8Array({ maxLength: 5000, size: 'max' });
  fc.assert(
    fc.property(bytesArbitrary, bytesArbitrary, (first, second) => {
      const checksum = updateAdler32(updateAdler32(INITIAL_ADLER32, first), second);

      expect(checksum).toBe(computeZlibChecksum(Buffer.concat([first, second])));
    }),
  );
});

test('does not overflow on a long run of 0xff', () => {
  const bytes = new Uint8Array(1_000_000).fill(0xff);

  expect(updateAdler32(INITIAL_ADLER32, bytes)).toBe(computeZlibChecksum(bytes));
});
