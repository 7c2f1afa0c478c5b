import { hex } from '@scure/base';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';

import type { Cryptography, DigestAlgorithm } from '../../domain/ports/cryptography';

const EXPO_ALGORITHMS: Record<DigestAlgorithm, CryptoDigestAlgorithm> = {
  'SHA-1': CryptoDigestAlgorithm.SHA1,
  'SHA-256': CryptoDigestAlgorithm.SHA256,
};

export class ExpoCryptography implements Cryptography {
  async computeDigest(algorithm: DigestAlgorithm, bytes: Uint8Array): Promise<string> {
    // Hermes has no SharedArrayBuffer, the only other buffer that the parameter's type allows.
    const digestBuffer = await digest(EXPO_ALGORITHMS[algorithm], bytes as Uint8Array<ArrayBuffer>);
    return hex.encode(new Uint8Array(digestBuffer));
  }

  /** expo-crypto's own `getRandomBytes` can fall back to `Math.random` in a development build. */
  getRandomBytes(byteCount: number): Uint8Array {
    return getRandomValues(new Uint8Array(byteCount));
  }
}
