import { createManifestEntry } from '../../../test/support/create-manifest-entry';
import { getRestoredFileName } from './file-names';

describe('getRestoredFileName', () => {
  test.each([
    ['IMG_0001.HEIC', 'IMG_0001.HEIC'],
    ['Zürich 10.45.52 .png', 'Zürich 10.45.52 .png'],
    ['../x.jpg', '__x.jpg'],
    ['a\\b:c\n.jpg', 'a_b_c_.jpg'],
    ['CON.jpg', '_CON.jpg'],
    ['.hidden.jpg', '_hidden.jpg'],
    ['\ud83d.jpg', '_.jpg'],
    ['no extension', 'no extension.jpg'],
    [`${'😀'.repeat(100)}.jpg`, `${'😀'.repeat(55)}.jpg`],
  ])('maps %j to %j', (fileName, expectedName) => {
    const entry = createManifestEntry({ fileName });

    expect(getRestoredFileName(entry, entry)).toBe(expectedName);
  });

  test.each([
    ['IMG_1.HEIC', 'IMG_1.jpg'],
    ['IMG_1.JPEG', 'IMG_1.JPEG'],
  ])('names the reduced copy of %s %s', (fileName, expectedName) => {
    const entry = createManifestEntry({ fileName, storedHash: '0'.repeat(64) });

    expect(getRestoredFileName(entry, entry)).toBe(expectedName);
  });

  test('names a nameless file after its hash', () => {
    const entry = createManifestEntry({ fileName: '' });

    expect(getRestoredFileName(entry, entry)).toBe(`${entry.hash}.jpg`);
  });
});
