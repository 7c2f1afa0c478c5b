import { setImmediate } from 'node:timers/promises';

import { FakeClock } from '../fakes/fake-clock';
import { MemoryFileStore } from '../fakes/memory-file-store';
import { KillableProcess } from './killable-process';

test.each([
  ['before', []],
  ['after', ['first']],
])('runs no finally block after a kill %s a call', async (killStage, expectedPaths) => {
  const fileStore = new MemoryFileStore();
  const process = new KillableProcess(({ stage }) =>
    stage === killStage ? process.kill() : undefined,
  );
  const guardedStore = process.guardPort('fileStore', fileStore);

  void guardedStore
    .writeBytes('first', new Uint8Array(1))
    .finally(() => fileStore.writeBytes('finally', new Uint8Array(1)));
  await setImmediate();

  expect(fileStore.listPaths()).toEqual(expectedPaths);
});

test('fires no timer after a kill', () => {
  const clock = new FakeClock();
  const process = new KillableProcess();
  let hasFired = false;
  process.guardPort('clock', clock).setTimer(1000, () => (hasFired = true));

  process.kill();
  clock.advanceTime(1000);

  expect(hasFired).toBe(false);
});
