import type { File } from 'expo-file-system';

import { computeFileDigest } from './compute-file-digest.ios';

jest.mock('react-native-blob-util', () => ({
  fs: { hash: async (path: string, algorithm: string) => `blob-util ${algorithm} ${path}` },
}));

function createFile(size: number): File {
  const digest = async (algorithm: string) => `expo ${algorithm}`;
  return { size, uri: 'file:///cache/my%20video.mov', digest } as File;
}

test('hashes a file of 50 MB with Expo', async () => {
  expect(await computeFileDigest('SHA-256', createFile(50_000_000))).toBe('expo SHA-256');
});

test('hashes a larger file with blob-util, by its decoded path', async () => {
  expect(await computeFileDigest('SHA-256', createFile(50_000_001))).toBe(
    'blob-util sha256 /cache/my video.mov',
  );
});
