import { randomBytes } from 'node:crypto';

import { ABSENT_OBJECT_ID, ContractFixture } from './contract-fixture';
import { CONTRACT_TARGETS } from './contract-targets';

describe.each(CONTRACT_TARGETS)('reads on $name', (target) => {
  const fixture = new ContractFixture(target);

  async function commitBlobs(files: Record<string, string | Uint8Array>) {
    return fixture.client.listAllFiles(await fixture.commitFiles(files));
  }

  test('lists the files and subdirectories of a directory', async () => {
    const commitId = await fixture.commitFiles({ 'media/a.jpg': 'a', 'media/b/c.jpg': 'c' });

    const entries = await fixture.openClient().listDirectory(commitId, 'media');

    expect(entries).toEqual([
      { name: 'a.jpg', type: 'file', objectId: '2e65efe2a145dda7ee51d1741299f848e5bf752e' },
      { name: 'b', type: 'directory', objectId: expect.stringMatching(/^[0-9a-f]{40}$/) },
    ]);
  });

  test.each(['absent', 'absent/nested', 'README.md'])('lists nothing in %s', async (path) => {
    expect(await fixture.client.listDirectory(fixture.initialHeadId, path)).toEqual([]);
  });

  test('lists nothing in a commit without files', async () => {
    const commitId = await fixture.commitFiles({ 'README.md': null });

    expect(await fixture.openClient().listDirectory(commitId, '')).toEqual([]);
  });

  test('reads a file as it was at an earlier commit', async () => {
    const commitId = await fixture.commitFiles({ 'a.json': '1' });
    await fixture.commitFiles({ 'a.json': '2' });

    expect(await fixture.readTexts(commitId, ['a.json'])).toEqual({ 'a.json': '1' });
  });

  test('reads a single file of over 1 MB', async () => {
    const text = randomBytes(1_000_000).toString('hex');
    const commitId = await fixture.commitFiles({ 'albums.json': text });

    expect(await fixture.readTexts(commitId, ['albums.json'])).toEqual({ 'albums.json': text });
  });

  test('reads files of several directories', async () => {
    const files = { 'a.json': 'same', 'b/c.json': 'same', 'b/d/empty.json': '' };
    const commitId = await fixture.commitFiles(files);

    expect(await fixture.readTexts(commitId, Object.keys(files))).toEqual(files);
  });

  test.each([[[]], [['absent']], [['media']], [['absent', 'media', 'media/absent']]])(
    'reads no file for the paths %j',
    async (paths) => {
      const commitId = await fixture.commitFiles({ 'media/a.jpg': 'a' });

      expect(await fixture.readTexts(commitId, paths)).toEqual({});
    },
  );

  test('rejects with notFound for a file of an unknown commit', async () => {
    const read = fixture.client.readFiles(ABSENT_OBJECT_ID, ['README.md']);

    await expect(read).rejects.toMatchObject({ kind: 'notFound' });
  });

  test('lists the commits that changed a file, newest first', async () => {
    const firstId = await fixture.commitFiles({ 'a.json': '1' });
    const secondId = await fixture.commitFiles({ 'a.json': '2' });
    const headId = await fixture.commitFiles({ 'b.json': '1' });

    expect(await fixture.client.listFileHistory(headId, 'a.json')).toEqual([secondId, firstId]);
  });

  test('downloads each blob to its destination', async () => {
    const photo = randomBytes(5_000_000);
    const blobIds = await commitBlobs({ photo, thumbnail: 'thumbnail' });

    await fixture.client.downloadBlobs([
      { blobId: blobIds.get('photo'), destinationPath: 'out/photo' },
      { blobId: blobIds.get('thumbnail'), destinationPath: 'out/thumbnail' },
    ]);

    expect(photo.equals(await fixture.fileStore.readBytes('out/photo'))).toBe(true);
    expect(await fixture.readLocalText('out/thumbnail')).toBe('thumbnail');
  });

  test('downloads one blob to several destinations', async () => {
    const blobId = (await commitBlobs({ a: 'same' })).get('a');
    const paths = ['out/1', 'out/2', 'out/3'];

    await fixture.client.downloadBlobs(paths.map((path) => ({ blobId, destinationPath: path })));

    const texts = await Promise.all(paths.map((path) => fixture.readLocalText(path)));
    expect(texts).toEqual(['same', 'same', 'same']);
  });

  test('rejects with notFound when one blob is absent', async () => {
    const blobIds = await commitBlobs({ a: 'a' });

    const download = fixture.client.downloadBlobs([
      { blobId: blobIds.get('a'), destinationPath: 'out/a' },
      { blobId: ABSENT_OBJECT_ID, destinationPath: 'out/b' },
    ]);

    await expect(download).rejects.toMatchObject({ kind: 'notFound' });
  });

  test('returns a URL without the token for a file', async () => {
    const url = await fixture.client.getFileUrl(fixture.initialHeadId, 'README.md');

    expect(url).toMatch(/^https?:/);
    expect(url).not.toContain(fixture.tokens.accessToken);
  });

  test('rejects with notFound for the URL of a missing file', async () => {
    const url = fixture.client.getFileUrl(fixture.initialHeadId, 'absent.mp4');

    await expect(url).rejects.toMatchObject({ kind: 'notFound' });
  });
});
