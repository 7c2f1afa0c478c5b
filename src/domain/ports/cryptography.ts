export type DigestAlgorithm = 'SHA-1' | 'SHA-256';

export interface Cryptography {
  /** Lowercase hexadecimal digest. Blocks the JavaScript thread: pass at most a few MB. */
  computeDigest(algorithm: DigestAlgorithm, bytes: Uint8Array): Promise<string>;
  getRandomBytes(byteCount: number): Uint8Array;
}
