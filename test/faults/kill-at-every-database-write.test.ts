import { createTestServices } from '../fakes/create-test-services';
import { RepositoryOracle } from '../simulation/repository-oracle';
import { createFakeProcessServices } from './create-fake-process-services';
import { expectCompleteBackup, runApp, setUpPhone } from './interrupted-backup';
import { isDatabaseCommit, type KillableProcess } from './killable-process';
import { runAtEveryKillPoint } from './run-at-every-kill-point';

const MIN_TRANSACTION_COUNT = 20;

async function runInterruptedBackup(process: KillableProcess): Promise<void> {
  const services = createTestServices();
  const { codeHostServer, fileStore, mediaLibrary } = services;
  await setUpPhone(services, mediaLibrary, codeHostServer.issueTokens());
  await process.runUntilKilled(
    runApp(createFakeProcessServices(process, services, codeHostServer)),
  );

  const state = await runApp(services);

  expect(state).toMatchObject({ status: { kind: 'complete' }, backedUpCount: 4 });
  expectCompleteBackup(RepositoryOracle.fromFake(codeHostServer.getRepository()));
  expect(fileStore.listPaths()).toEqual([]);
}

test.each(['before', 'after'])(
  'finishes the backup at the next launch after a kill %s any transaction commits',
  async (stage) => {
    const killPoints = await runAtEveryKillPoint(
      (point) => isDatabaseCommit(point) && point.stage === stage,
      runInterruptedBackup,
    );

    expect(killPoints.length).toBeGreaterThan(MIN_TRANSACTION_COUNT);
  },
);
