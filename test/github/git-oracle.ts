import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { devNull, tmpdir } from 'node:os';
import path from 'node:path';

/** The installed git in a new bare repository for each test, as the reference implementation. */
export class GitOracle {
  private directory: string;

  constructor() {
    beforeEach(() => {
      this.directory = mkdtempSync(path.join(tmpdir(), 'git-oracle-'));
      this.runGit(['init', '--bare', '--quiet']);
    });

    afterEach(() => rmSync(this.directory, { recursive: true }));
  }

  /** Throws when git fails. */
  runGit(commandArguments: string[], input: Uint8Array | string = ''): Buffer {
    return execFileSync('git', commandArguments, {
      input,
      stdio: 'pipe',
      maxBuffer: Infinity,
      env: {
        PATH: process.env.PATH,
        GIT_DIR: this.directory,
        GIT_CONFIG_GLOBAL: devNull,
        GIT_CONFIG_NOSYSTEM: '1',
      },
    });
  }

  /** Validates and stores the object, and returns its id. */
  writeObject(type: string, content: Uint8Array): string {
    return this.runGit(['hash-object', '-w', '--stdin', '-t', type], content).toString().trim();
  }

  readObject(type: string, objectId: string): Buffer {
    return this.runGit(['cat-file', type, objectId]);
  }

  createPack(objectIds: string[], options: string[] = []): Buffer {
    return this.runGit(['pack-objects', '--stdout', ...options], `${objectIds.join('\n')}\n`);
  }

  /** Applies the checks of a push, and returns the number of deltas in the pack. */
  importPack(pack: Uint8Array): number {
    const output = this.runGit(['index-pack', '--strict', '--stdin'], pack).toString();
    const [, packId] = output.trim().split('\t');
    const indexPath = path.join(this.directory, 'objects', 'pack', `pack-${packId}.idx`);
    const listing = this.runGit(['verify-pack', '--verbose', indexPath]).toString();
    return listing.match(/ \d+ [0-9a-f]{40}$/gm)?.length ?? 0;
  }
}
