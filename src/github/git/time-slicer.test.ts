import { FakeClock } from '../../../test/fakes/fake-clock';
import { TimeSlicer } from './time-slicer';

test.each([
  [19, false],
  [20, true],
  [-3_600_000, true],
])('after a clock change of %d ms, ends the task: %s', async (changeMs, shouldEndTask) => {
  const clock = new FakeClock();
  const timeSlicer = new TimeSlicer(clock);
  let hasTaskEnded = false;
  setImmediate(() => (hasTaskEnded = true));
  clock.setTime(clock.getTimeMs() + changeMs);

  await timeSlicer.yieldIfDue();

  expect(hasTaskEnded).toBe(shouldEndTask);
});

test('rejects once the signal is aborted', async () => {
  const timeSlicer = new TimeSlicer(new FakeClock(), AbortSignal.abort());

  await expect(timeSlicer.yieldIfDue()).rejects.toMatchObject({ name: 'AbortError' });
});
