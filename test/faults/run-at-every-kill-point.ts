import { KillableProcess, type CallPoint } from './killable-process';

/**
 * Runs `runTrial` with a process that is killed at the first point that matches `isKillPoint`, then
 * at the second, and so on, until a trial has no further point. Returns the points of the kills.
 */
export async function runAtEveryKillPoint(
  isKillPoint: (point: CallPoint) => boolean,
  runTrial: (process: KillableProcess) => Promise<void>,
): Promise<CallPoint[]> {
  const killPoints: CallPoint[] = [];
  for (;;) {
    const killIndex = killPoints.length;
    let pointCount = 0;
    const process = new KillableProcess((point) => {
      if (!isKillPoint(point) || pointCount++ < killIndex) return;
      killPoints.push(point);
      process.kill();
    });
    try {
      await runTrial(process);
    } catch (cause) {
      const { stage, port, method } = killPoints[killIndex] ?? {};
      throw new Error(`Trial ${killIndex} failed, with a kill ${stage} ${port}.${method}`, {
        cause,
      });
    }
    if (!process.isKilled) return killPoints;
  }
}
