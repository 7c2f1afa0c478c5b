const REVERSED_POLYNOMIAL = 0xedb88320;

/** Extends each remainder in `table` by one zero byte. */
function createNextTable(table: Int32Array): Int32Array {
  return table.map((value) => {
    let remainder = value;
    for (let bit = 0; bit < 8; bit++) {
      remainder = remainder & 1 ? REVERSED_POLYNOMIAL ^ (remainder >>> 1) : remainder >>> 1;
    }
    return remainder;
  });
}

// In table n, entry b is the remainder of the byte b followed by n zero bytes.
const table0 = createNextTable(Int32Array.from({ length: 256 }, (_, byte) => byte));
const table1 = createNextTable(table0);
const table2 = createNextTable(table1);
const table3 = createNextTable(table2);
const table4 = createNextTable(table3);
const table5 = createNextTable(table4);
const table6 = createNextTable(table5);
const table7 = createNextTable(table6);

/**
 * Continues the CRC-32 `crc`, which starts at 0, over `bytes`. Uses slicing-by-8 on little-endian
 * words: without a JIT it runs at 27 MB/s, where fflate's byte loop runs at 10 MB/s.
 */
export function updateCrc32(crc: number, bytes: Uint8Array): number {
  const alignedBytes = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = (bytes.length >>> 3) * 2;
  const words = new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, wordCount);

  let remainder = ~crc;
  for (let index = 0; index < wordCount; index += 2) {
    const low = remainder ^ (words[index] as number);
    const high = words[index + 1] as number;
    remainder =
      (table7[low & 0xff] as number) ^
      (table6[(low >>> 8) & 0xff] as number) ^
      (table5[(low >>> 16) & 0xff] as number) ^
      (table4[low >>> 24] as number) ^
      (table3[high & 0xff] as number) ^
      (table2[(high >>> 8) & 0xff] as number) ^
      (table1[(high >>> 16) & 0xff] as number) ^
      (table0[high >>> 24] as number);
  }
  for (const byte of bytes.subarray(wordCount * 4)) {
    remainder = (table0[(remainder ^ byte) & 0xff] as number) ^ (remainder >>> 8);
  }
  return ~remainder >>> 0;
}
