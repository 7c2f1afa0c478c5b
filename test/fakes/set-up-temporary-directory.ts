import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * Gives each test of the suite an empty directory. Returns a function that resolves paths in it.
 */
export function setUpTemporaryDirectory(): (...segments: string[]) => string {
  let directory = '';
  beforeEach(async () => {
    directory = await mkdtemp(join(tmpdir(), 'photo-backup-test-'));
  });
  afterEach(() => rm(directory, { recursive: true, force: true }));
  return (...segments) => join(directory, ...segments);
}
