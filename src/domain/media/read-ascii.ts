/** A short signature or type code. One character for each byte. */
export function readAscii(bytes: Uint8Array, offset: number, byteCount: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + byteCount));
}
