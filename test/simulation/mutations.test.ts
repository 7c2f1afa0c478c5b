import * as fc from 'fast-check';

import type { CommitRequest, ReleaseAsset } from '../../src/domain/ports/repository-client';
import { InvariantError, type Invariant } from './invariant-error';
import { scenarioArbitrary } from './scenario';
import { Simulation, type Mutation } from './simulation';

const MAX_RUN_COUNT = 100;
const WRITE_DELAY_MS = 500;

/** Every device acts at every step, which makes conflicts frequent. */
const contendedScenario = scenarioArbitrary
  .filter(({ devices }) => devices.length > 1)
  .map((scenario) => ({
    ...scenario,
    steps: scenario.steps.map((step) => ({ ...step, deviceIndex: null })),
  }));

/**
 * Pushes on the head instead of replaying the change, when the commits since the expected head and
 * the push itself all have a message that starts with `messagePrefix`.
 */
function ignoreConflicts(messagePrefix: string): Mutation {
  return ({ server }) =>
    ({ name, parameters }, execute) => {
      if (name !== 'createCommit') return execute();
      const commit = parameters[0] as CommitRequest;
      const { commits, headId } = server.getRepository();
      const newCommits = commits.slice(
        commits.findIndex(({ id }) => id === commit.expectedHeadId) + 1,
      );
      if ([...newCommits, commit].every(({ message }) => message.startsWith(messagePrefix))) {
        commit.expectedHeadId = headId;
      }
      return execute();
    };
}

/** Reports a commit that met a conflict as applied. */
const dropConflictingCommits: Mutation =
  ({ server }) =>
  async ({ name, parameters }, execute) => {
    const commit = parameters[0] as CommitRequest;
    const isBackup = name === 'createCommit' && commit.message.startsWith('Back up');
    const isStale = isBackup && commit.expectedHeadId !== server.getRepository().headId;
    return isStale ? 'commit-that-does-not-exist' : execute();
  };

/** Commits the records first, and the files that they name afterwards. */
const writeRecordsBeforeFiles: Mutation =
  ({ loop, server }) =>
  async ({ name, parameters }, execute) => {
    if (name !== 'createCommit') return execute();
    const commit = parameters[0] as CommitRequest;
    const fileChanges = commit.changes.filter(({ type }) => type === 'writeBlob');
    commit.changes = commit.changes.filter(({ type }) => type !== 'writeBlob');
    const commitId = await execute();
    if (fileChanges.length === 0) return commitId;
    await loop.sleep(WRITE_DELAY_MS);
    const repository = server.getRepository();
    return repository.receivePush(repository.headId, 'Add files', fileChanges, new Map());
  };

/** Lets the commit start while the asset that it names is still uploading. */
const writeRecordsBeforeAssets: Mutation =
  ({ loop, server }) =>
  async ({ name }, execute) => {
    const result = await execute();
    if (name !== 'uploadAsset') return result;
    const asset = server.getRepository().releases.getAsset((result as ReleaseAsset).id);
    asset.isComplete = false;
    loop.schedule(10 * WRITE_DELAY_MS, () => (asset.isComplete = true));
    return result;
  };

/** Runs scenarios until one violates `invariant`. Returns every invariant that was violated. */
async function listViolations(mutation: Mutation, invariant: Invariant): Promise<Invariant[]> {
  const violations: Invariant[] = [];
  for (const scenario of await fc.sample(contendedScenario, { seed: 1, numRuns: MAX_RUN_COUNT })) {
    try {
      await new Simulation(scenario, mutation).run();
    } catch (error) {
      if (error instanceof InvariantError) violations.push(error.invariant);
    }
    if (violations.includes(invariant)) break;
  }
  return violations;
}

test.each<[string, Mutation, Invariant]>([
  ['a backup that ignores a conflict', ignoreConflicts('Back up'), 'recordNeverRegresses'],
  ['an edit that ignores a conflict', ignoreConflicts('Edit'), 'editIsPreserved'],
  ['a conflict that is reported as success', dropConflictingCommits, 'backedUpItemIsStored'],
  ['a record that is written before its file', writeRecordsBeforeFiles, 'recordNamesExistingFile'],
  [
    'a record that is written before its asset',
    writeRecordsBeforeAssets,
    'recordNamesExistingFile',
  ],
])('detects %s', async (_, mutation, invariant) => {
  expect(await listViolations(mutation, invariant)).toContain(invariant);
});
