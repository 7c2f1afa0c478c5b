import * as fc from 'fast-check';

import { getOutcome } from '../../../test/github/byte-inputs';
import { createTimeSlicer } from '../../../test/github/create-local-services';
import { GitOracle } from '../../../test/github/git-oracle';
import { decodeTree, DIRECTORY_MODE, encodeTree, FILE_MODE, type TreeEntry } from './tree';

const git = new GitOracle();

// These characters sort around `/`, or differently in UTF-8 and UTF-16.
const nameArbitrary = fc.string({
  unit: fc.constantFrom('a', 'B', '.', '-', '0', ' ', '\n', '"', 'é', '\uff5e', '😀'),
  minLength: 1,
  maxLength: 3,
});
const entriesArbitrary = fc.uniqueArray(
  fc.record(
    {
      name: nameArbitrary,
      mode: fc.constantFrom(FILE_MODE, '100755', '120000', DIRECTORY_MODE),
      objectId: fc.stringMatching(/^[0-9a-f]{39}1$/),
    },
    { noNullPrototype: true },
  ),
  { selector: (entry) => entry.name, maxLength: 40, size: 'max' },
);

function encodeWithGit(entries: TreeEntry[]): Buffer {
  const lines = entries.map(({ name, mode, objectId }) => {
    const type = mode === DIRECTORY_MODE ? 'tree' : 'blob';
    return `${mode} ${type} ${objectId}\t${name}\0`;
  });
  const treeId = git.runGit(['mktree', '-z', '--missing'], lines.join('')).toString().trim();
  return git.readObject('tree', treeId);
}

test('encodes the same bytes as git mktree', () =>
  fc.assert(
    fc.asyncProperty(entriesArbitrary, async (entries) => {
      const { content } = await encodeTree(entries, createTimeSlicer());

      expect(Buffer.from(content)).toEqual(encodeWithGit(entries));
    }),
    { numRuns: 50 },
  ));

test('decodes the entries of git mktree', () =>
  fc.assert(
    fc.asyncProperty(entriesArbitrary, async (entries) => {
      const decodedEntries = await decodeTree(encodeWithGit(entries), createTimeSlicer());

      expect(new Set(decodedEntries)).toEqual(new Set(entries));
    }),
    { numRuns: 50 },
  ));

test('rejects an entry that is truncated anywhere', async () => {
  const content = encodeWithGit([{ name: 'a.jpg', mode: FILE_MODE, objectId: 'ab'.repeat(20) }]);

  for (let byteCount = 1; byteCount < content.length; byteCount++) {
    const decoding = decodeTree(content.subarray(0, byteCount), createTimeSlicer());

    expect(await getOutcome(decoding)).toBe('invalidResponse');
  }
});

test('rejects a name that holds a slash', async () => {
  const content = Buffer.from(`${FILE_MODE} ../a\0${'x'.repeat(20)}`);

  expect(await getOutcome(decodeTree(content, createTimeSlicer()))).toBe('invalidResponse');
});

test('fails only with invalidResponse on arbitrary bytes', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 200, size: 'max' }), async (bytes) => {
      const content = Buffer.concat([Buffer.from(`${FILE_MODE} `), bytes]);

      const outcome = await getOutcome(decodeTree(content, createTimeSlicer()));

      expect(['success', 'invalidResponse']).toContain(outcome);
    }),
  ));
