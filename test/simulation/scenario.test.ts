import * as fc from 'fast-check';

import type { FakeRepository } from '../fakes/code-host/fake-repository';
import { RepositoryOracle } from './repository-oracle';
import { scenarioArbitrary, type Scenario } from './scenario';
import { Simulation } from './simulation';

const SAMPLE_SIZE = 100;
/** The optional directories of a repository, and the optional fields of a record. */
const FORMAT_PARTS = [
  'manifest',
  'media',
  'thumbs-by-month',
  'assetOffsetBytes',
  'continuationAssetIds',
  'resources',
  'previousStoredHashes',
  'trashedAt',
  'deletedAt',
];

async function runScenario(scenario: Scenario): Promise<FakeRepository> {
  const simulation = new Simulation(scenario);
  await simulation.run();
  return simulation.environment.server.getRepository();
}

test('writes the same commits whenever a scenario is run', async () => {
  const scenarios = await fc.sample(scenarioArbitrary, { seed: 1, numRuns: SAMPLE_SIZE });
  const [longestScenario] = scenarios.sort(
    (first, second) => second.steps.length - first.steps.length,
  );
  const { commits } = await runScenario(longestScenario);

  const repository = await runScenario(longestScenario);

  expect(repository.commits).toEqual(commits);
});

test('reaches every part of the repository format', async () => {
  const unreachedParts = new Set(FORMAT_PARTS);

  for (const scenario of await fc.sample(scenarioArbitrary, { seed: 1, numRuns: SAMPLE_SIZE })) {
    const { records, files } = RepositoryOracle.fromFake(await runScenario(scenario));
    const fieldNames = [...records.values()].flatMap((record) => Object.keys(record));
    const directories = [...files.keys()].map((path) => path.split('/')[0]);
    for (const part of [...fieldNames, ...directories]) unreachedParts.delete(part);
    if (unreachedParts.size === 0) break;
  }

  expect([...unreachedParts]).toEqual([]);
});
