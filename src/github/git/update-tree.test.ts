import { createTimeSlicer } from '../../../test/github/create-local-services';
import { DIRECTORY_MODE, FILE_MODE, type TreeEntry } from './tree';
import { updateTree } from './update-tree';

const FILE = { name: 'file', mode: FILE_MODE, objectId: 'file-id' };
const DIRECTORY = { name: 'directory', mode: DIRECTORY_MODE, objectId: 'directory-id' };

/** Every existing subtree holds only `FILE`. */
function applyChanges(entries: TreeEntry[], changes: Record<string, string | null>) {
  const treeStore = { readTree: async () => [FILE], writeTree: async () => 'new-tree-id' };
  return updateTree(entries, new Map(Object.entries(changes)), treeStore, createTimeSlicer());
}

test('keeps the mode of an entry that it does not change', async () => {
  const submodule = { name: 'submodule', mode: '160000', objectId: 'commit-id' };

  expect(await applyChanges([submodule], { file: 'file-id' })).toEqual([submodule, FILE]);
});

test('does not delete a directory by its own path', async () => {
  expect(await applyChanges([DIRECTORY], { directory: null })).toEqual([DIRECTORY]);
});

test('does not delete a file by a path below it', async () => {
  expect(await applyChanges([FILE], { 'file/child': null })).toEqual([FILE]);
});

test('replaces a deleted file with a directory', async () => {
  const entries = await applyChanges([FILE], { file: null, 'file/child': 'id' });

  expect(entries).toEqual([{ name: 'file', mode: DIRECTORY_MODE, objectId: 'new-tree-id' }]);
});

test.each(['directory', 'file/child'])('rejects a file at %s, which is taken', async (path) => {
  const update = applyChanges([FILE, DIRECTORY], { [path]: 'id' });

  await expect(update).rejects.toMatchObject({ kind: 'rejected' });
});

test.each(['', '/a', 'a/', 'a//b', '../a', 'a/./b', '.GIT/config', 'a\0b'])(
  'rejects the path %j',
  async (path) => {
    await expect(applyChanges([], { [path]: 'id' })).rejects.toMatchObject({ kind: 'rejected' });
  },
);
