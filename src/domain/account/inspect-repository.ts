import { strFromU8 } from 'fflate';

import { ALBUMS_PATH, MANIFEST_PATH } from '../cloud-library/index-files';
import type { RepositoryClient } from '../ports/repository-client';

export const README_PATH = 'README.md';

const LIBRARY_NAMES = [
  ALBUMS_PATH,
  MANIFEST_PATH,
  README_PATH,
  'manifest',
  'media',
  'thumbs',
  'thumbs-by-month',
];

/** The README that GitHub generates: the repository's name, and at most its description. */
const GENERATED_README_PATTERN = /^# \S+\s*(?:\n.*\s*)?$/;

type RepositoryContents =
  | { type: 'empty'; headId: string | null }
  | { type: 'library'; headId: string; hasAlbumsFile: boolean }
  | { type: 'unrelated' };

/** Decides from the root directory whether the app may write here. Writes nothing. */
export async function inspectRepository(client: RepositoryClient): Promise<RepositoryContents> {
  const headId = await client.getHeadId();
  if (headId === null) return { type: 'empty', headId };
  const names = (await client.listDirectory(headId, '')).map(({ name }) => name);

  if (names.every((name) => name === README_PATH)) {
    const readme = (await client.readFiles(headId, [README_PATH])).get(README_PATH);
    const isGenerated = !readme || GENERATED_README_PATTERN.test(strFromU8(readme));
    return isGenerated ? { type: 'empty', headId } : { type: 'unrelated' };
  }

  const hasManifest = names.includes(MANIFEST_PATH);
  const hasAlbumsFile = names.includes(ALBUMS_PATH);
  const hasOnlyLibraryNames = names.every((name) => LIBRARY_NAMES.includes(name));
  // The user may have added files beside a library, or deleted its index files.
  const isLibrary = (hasManifest && hasAlbumsFile) || hasOnlyLibraryNames;
  return isLibrary ? { type: 'library', headId, hasAlbumsFile } : { type: 'unrelated' };
}
