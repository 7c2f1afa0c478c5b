import { execFileSync } from 'node:child_process';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { unzipSync } from 'fflate';

import { openNodeSqlConnection } from '../../dev/stand-ins/node-sql-connection';
import type { SqlConnection } from '../../src/database/sql-connection';
import { FakeCodeHostServer } from '../fakes/code-host/fake-code-host-server';
import { FakeClock } from '../fakes/fake-clock';
import { getFixturePaths, type HostMetadata } from './fixture-files';

function readBundleFiles(bundlePath: string, cloneDirectory: string): Record<string, Uint8Array> {
  execFileSync('git', ['clone', '--bare', '--quiet', bundlePath, cloneDirectory]);
  const archive = execFileSync('git', ['-C', cloneDirectory, 'archive', '--format=zip', 'HEAD']);
  return unzipSync(archive, { filter: ({ name }) => !name.endsWith('/') });
}

/** A code host that holds the fixture's repository, with the ids that its records name. */
export function loadFixtureServer(version: number, cloneDirectory: string): FakeCodeHostServer {
  const paths = getFixturePaths(version);
  const metadata: HostMetadata = JSON.parse(readFileSync(paths.hostMetadata, 'utf8'));
  const server = new FakeCodeHostServer(new FakeClock());
  const allocateId = jest.spyOn(server, 'allocateId');
  server.user = metadata.owner;

  allocateId.mockReturnValueOnce(metadata.repositoryId);
  const files = readBundleFiles(paths.bundle, cloneDirectory);
  const { releases } = server.createRepository('photo-library', files);
  for (const { tag, assets } of metadata.releases) {
    const release = releases.createRelease(tag);
    for (const { id, name } of assets) {
      allocateId.mockReturnValueOnce(id);
      const bytes = new Uint8Array(readFileSync(join(paths.assetDirectory, String(id))));
      releases.addAsset(release.id, name, bytes);
    }
  }
  return server;
}

export function openFixtureDatabase(version: number, copyPath: string): Promise<SqlConnection> {
  copyFileSync(getFixturePaths(version).database, copyPath);
  return openNodeSqlConnection(copyPath);
}
