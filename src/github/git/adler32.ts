export const INITIAL_ADLER32 = 1;
const MODULUS = 65521;
/** Keeps both sums below 2^30 between reductions, so that they stay small integers. */
const RUN_BYTE_COUNT = 2048;

/**
 * Continues the zlib checksum `checksum` over `bytes`. Every uploaded byte passes through here, and
 * an interpreter runs the unrolled loop three times as fast as fflate's level 0.
 */
export function updateAdler32(checksum: number, bytes: Uint8Array): number {
  let a = checksum & 0xffff;
  let b = checksum >>> 16;
  let index = 0;
  while (index < bytes.length) {
    const runEnd = Math.min(index + RUN_BYTE_COUNT, bytes.length);
    const unrolledEnd = runEnd - 7;
    for (; index < unrolledEnd; index += 8) {
      b += a += bytes[index] ?? 0;
      b += a += bytes[index + 1] ?? 0;
      b += a += bytes[index + 2] ?? 0;
      b += a += bytes[index + 3] ?? 0;
      b += a += bytes[index + 4] ?? 0;
      b += a += bytes[index + 5] ?? 0;
      b += a += bytes[index + 6] ?? 0;
      b += a += bytes[index + 7] ?? 0;
    }
    for (; index < runEnd; index++) b += a += bytes[index] ?? 0;
    a %= MODULUS;
    b %= MODULUS;
  }
  return ((b << 16) | a) >>> 0;
}
