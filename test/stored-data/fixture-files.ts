import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { CodeHostUser } from '../../src/domain/ports/code-host';

const FIXTURES_DIRECTORY = join(__dirname, '..', 'fixtures');

/** What the code host holds outside git. */
export interface HostMetadata {
  repositoryId: number;
  owner: CodeHostUser;
  releases: { tag: string; assets: { id: number; name: string }[] }[];
}

/** The files of the fixture whose database has `schemaVersion`. */
export function getFixturePaths(schemaVersion: number) {
  const directory = join(FIXTURES_DIRECTORY, `version-${schemaVersion}`);
  return {
    directory,
    bundle: join(directory, 'repository.bundle'),
    assetDirectory: join(directory, 'release-assets'),
    hostMetadata: join(directory, 'host.json'),
    database: join(directory, 'database.sqlite'),
    /** Maps the name of each file that a restore saves to its SHA-256. */
    restoredFiles: join(directory, 'restored-files.json'),
  };
}

export function listFixtureVersions(): number[] {
  return readdirSync(FIXTURES_DIRECTORY)
    .filter((name) => name.startsWith('version-'))
    .map((name) => Number(name.slice('version-'.length)));
}
