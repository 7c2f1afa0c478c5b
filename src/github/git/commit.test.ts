import * as fc from 'fast-check';

import { GitOracle } from '../../../test/github/git-oracle';
import { decodeCommitTreeId, encodeCommit } from './commit';

const git = new GitOracle();

const COMMIT = {
  treeId: '4b825dc642cb6eb9a060e54bf8d69288fbee4904',
  parentId: null,
  authorName: 'octocat',
  authorEmail: '1+octocat@users.noreply.github.com',
  timeMs: 0,
  message: 'Back up 1 item',
};

test('passes git fsck with any message and time', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), fc.date(), (message, date) => {
      const commit = encodeCommit({ ...COMMIT, message, timeMs: date.getTime() || 0 });

      git.writeObject('commit', commit);

      expect(() => git.runGit(['fsck', '--strict'])).not.toThrow();
    }),
    { numRuns: 25 },
  ));

test('decodes the tree id', () => {
  expect(decodeCommitTreeId(encodeCommit(COMMIT))).toBe(COMMIT.treeId);
});

test('rejects a commit without a tree', () => {
  expect(() => decodeCommitTreeId(Buffer.from('author a'))).toThrow('no tree header');
});
