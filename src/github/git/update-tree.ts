import { CodeHostError } from '../../domain/ports/code-host-error';
import { splitPath } from './split-path';
import type { TimeSlicer } from './time-slicer';
import { DIRECTORY_MODE, FILE_MODE, isDirectory, isFile, type TreeEntry } from './tree';

export interface TreeStore {
  readTree(treeId: string): Promise<TreeEntry[]>;
  /** Returns the id of the new tree. */
  writeTree(entries: TreeEntry[]): Promise<string>;
}

/** The changes inside one directory, by name. A null blob id deletes the file. */
interface DirectoryChanges {
  files: Map<string, string | null>;
  directories: Map<string, DirectoryChanges>;
}

/**
 * Applies `blobIdsByPath`, in which null deletes a file, and returns the new root entries. Writes
 * each changed subtree to `treeStore` and drops those that become empty. Rejects a file that would
 * replace a directory, and the reverse.
 */
export async function updateTree(
  rootEntries: TreeEntry[],
  blobIdsByPath: Map<string, string | null>,
  treeStore: TreeStore,
  timeSlicer: TimeSlicer,
): Promise<TreeEntry[]> {
  const rootChanges = createDirectoryChanges();
  for (const [path, blobId] of blobIdsByPath) {
    addChange(rootChanges, splitPath(path), blobId);
    await timeSlicer.yieldIfDue();
  }
  return applyChanges(rootEntries, rootChanges, treeStore);
}

function createDirectoryChanges(): DirectoryChanges {
  return { files: new Map(), directories: new Map() };
}

function addChange(changes: DirectoryChanges, names: string[], blobId: string | null): void {
  const [name = '', ...remainingNames] = names;
  if (remainingNames.length === 0) {
    changes.files.set(name, blobId);
    return;
  }
  const directoryChanges = changes.directories.get(name) ?? createDirectoryChanges();
  changes.directories.set(name, directoryChanges);
  addChange(directoryChanges, remainingNames, blobId);
}

async function applyChanges(
  oldEntries: TreeEntry[],
  changes: DirectoryChanges,
  treeStore: TreeStore,
): Promise<TreeEntry[]> {
  const entries = new Map<string, TreeEntry>();
  for (const entry of oldEntries) {
    const isReplaced = isFile(entry) && changes.files.has(entry.name);
    if (!isReplaced) entries.set(entry.name, entry);
  }

  for (const [name, directoryChanges] of changes.directories) {
    const oldEntry = entries.get(name);
    let children: TreeEntry[] = [];
    if (oldEntry && isDirectory(oldEntry)) {
      children = await treeStore.readTree(oldEntry.objectId);
      entries.delete(name);
    }
    children = await applyChanges(children, directoryChanges, treeStore);
    if (children.length === 0) continue;
    const objectId = await treeStore.writeTree(children);
    addEntry(entries, { name, mode: DIRECTORY_MODE, objectId });
  }

  for (const [name, objectId] of changes.files) {
    if (objectId !== null) addEntry(entries, { name, mode: FILE_MODE, objectId });
  }
  return [...entries.values()];
}

function addEntry(entries: Map<string, TreeEntry>, entry: TreeEntry): void {
  if (entries.has(entry.name)) {
    const message = `${JSON.stringify(entry.name)} cannot name both a file and a directory`;
    throw new CodeHostError('rejected', message);
  }
  entries.set(entry.name, entry);
}
