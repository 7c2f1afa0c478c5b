import { createHash } from 'node:crypto';

/** Immutable. A string value is a blob id. Commits share their unchanged directories. */
export type Tree = ReadonlyMap<string, Tree | string>;

export const EMPTY_TREE: Tree = new Map();

const treeIds = new WeakMap<Tree, string>();

export function computeObjectId(type: 'blob' | 'tree' | 'commit', bytes: Uint8Array): string {
  return createHash('sha1').update(`${type} ${bytes.length}\0`).update(bytes).digest('hex');
}

/** Equal for equal contents. Only blob ids match those of git. */
export function getObjectId(node: Tree | string): string {
  if (typeof node === 'string') return node;
  let treeId = treeIds.get(node);
  if (treeId === undefined) {
    const lines = [...node].map(([name, child]) => `${name} ${getObjectId(child)}`);
    treeId = computeObjectId('tree', Buffer.from(lines.sort().join('\n')));
    treeIds.set(node, treeId);
  }
  return treeId;
}

export function findNode(tree: Tree, path: string): Tree | string | undefined {
  let node: Tree | string | undefined = tree;
  for (const name of path.split('/').filter(Boolean)) {
    node = typeof node === 'object' ? node.get(name) : undefined;
  }
  return node;
}

/** `blobIds` maps each changed path to its blob id, or to null for a deletion. */
export function updateTree(tree: Tree, blobIds: ReadonlyMap<string, string | null>): Tree {
  const entries = new Map(tree);
  const changesByDirectory = new Map<string, Map<string, string | null>>();
  for (const [path, blobId] of blobIds) {
    const [name = '', ...childNames] = path.split('/');
    if (childNames.length > 0) {
      const changes = changesByDirectory.get(name) ?? new Map<string, string | null>();
      changesByDirectory.set(name, changes.set(childNames.join('/'), blobId));
    } else if (blobId === null) entries.delete(name);
    else entries.set(name, blobId);
  }
  for (const [name, changes] of changesByDirectory) {
    const child = entries.get(name);
    const directory = updateTree(typeof child === 'object' ? child : EMPTY_TREE, changes);
    if (directory.size > 0) entries.set(name, directory);
    else if (typeof child === 'object') entries.delete(name);
  }
  return entries;
}

/** Pairs of path and blob id. */
export function listTreeFiles(tree: Tree, prefix = ''): [string, string][] {
  return [...tree].flatMap(([name, node]): [string, string][] =>
    typeof node === 'string' ? [[prefix + name, node]] : listTreeFiles(node, `${prefix}${name}/`),
  );
}
