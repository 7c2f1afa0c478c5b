import type { File } from 'expo-file-system';

import type { DigestAlgorithm } from '../../domain/ports/cryptography';

/**
 * Android hashes a file of any size in one reused buffer. iOS has its own version of this module.
 */
export function computeFileDigest(algorithm: DigestAlgorithm, file: File): Promise<string> {
  return file.digest(algorithm);
}
