import { crc32 } from 'node:zlib';

import * as fc from 'fast-check';

import { updateCrc32 } from './update-crc32';

test("equals zlib's CRC-32 for any bytes, split at any offset", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), fc.nat(200), (bytes, offset) => {
      const crc = updateCrc32(updateCrc32(0, bytes.subarray(0, offset)), bytes.subarray(offset));

      expect(crc).toBe(crc32(bytes));
    }),
  );
});
