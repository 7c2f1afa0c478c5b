import { customRandom } from 'nanoid';

import type { Cryptography } from './ports/cryptography';

// Safe in release asset names, URLs and case-insensitive file systems.
const ID_ALPHABET = '0123456789abcdefghijklmnopqrstuvwxyz';
const ID_LENGTH = 20;

export function createId(cryptography: Cryptography): string {
  return customRandom(ID_ALPHABET, ID_LENGTH, (count) => cryptography.getRandomBytes(count))();
}
