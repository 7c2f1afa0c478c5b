import { ExpoCryptography } from './expo-cryptography';

jest.mock('expo-crypto', () => {
  const { webcrypto } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA1: 'SHA-1', SHA256: 'SHA-256' },
    digest: (algorithm: string, bytes: Uint8Array) => webcrypto.subtle.digest(algorithm, bytes),
    getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
  };
});

test.each([
  ['SHA-1', 'a9993e364706816aba3e25717850c26c9cd0d89d'],
  ['SHA-256', 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'],
] as const)('returns %s in lowercase hexadecimal', async (algorithm, expectedDigest) => {
  expect(await new ExpoCryptography().computeDigest(algorithm, Uint8Array.of(97, 98, 99))).toBe(
    expectedDigest,
  );
});

test('takes random bytes from the native generator', () => {
  expect(new ExpoCryptography().getRandomBytes(2)).toEqual(Uint8Array.of(7, 7));
});
