import type { File } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { DigestAlgorithm } from '../../domain/ports/cryptography';

const MAX_EXPO_DIGEST_BYTE_COUNT = 50_000_000;
const BLOB_UTIL_ALGORITHMS = { 'SHA-1': 'sha1', 'SHA-256': 'sha256' } as const;

/**
 * `File.digest` reads in a loop with no autorelease pool, so its memory can grow with the file.
 * Remove this module and react-native-blob-util, which only iOS links, when that loop has one.
 */
export function computeFileDigest(algorithm: DigestAlgorithm, file: File): Promise<string> {
  if (file.size <= MAX_EXPO_DIGEST_BYTE_COUNT) return file.digest(algorithm);
  const absolutePath = decodeURIComponent(new URL(file.uri).pathname);
  return ReactNativeBlobUtil.fs.hash(absolutePath, BLOB_UTIL_ALGORITHMS[algorithm]);
}
