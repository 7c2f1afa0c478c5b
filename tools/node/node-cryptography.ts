import { createHash, randomFillSync } from 'node:crypto';

import type { Cryptography, DigestAlgorithm } from '../../src/domain/ports/cryptography';

export const NODE_DIGEST_NAMES = { 'SHA-1': 'sha1', 'SHA-256': 'sha256' } as const;

export class NodeCryptography implements Cryptography {
  async computeDigest(algorithm: DigestAlgorithm, bytes: Uint8Array): Promise<string> {
    return createHash(NODE_DIGEST_NAMES[algorithm]).update(bytes).digest('hex');
  }

  getRandomBytes(byteCount: number): Uint8Array {
    return randomFillSync(new Uint8Array(byteCount));
  }
}
