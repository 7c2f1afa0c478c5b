import type { HttpRequest } from '../../src/domain/ports/http-transport';
import { expectCompleteBackup, runApp, setUpPhone } from './interrupted-backup';
import { isRequest, type KillableProcess } from './killable-process';
import { LocalHostPhone } from './local-host-phone';
import { runAtEveryKillPoint } from './run-at-every-kill-point';

const RELAUNCH_DELAY_MS = 60_000;
const TEST_TIMEOUT_MS = 600_000;

async function runInterruptedBackup(process: KillableProcess): Promise<void> {
  const phone = await LocalHostPhone.start();
  try {
    const { clock, mediaLibrary } = phone.services;
    const tokens = phone.server.authorization.issueTokens();
    await setUpPhone(phone.createLaunchServices(), mediaLibrary, tokens);
    await process.runUntilKilled(runApp(phone.createLaunchServices(process)));
    await process.waitForStartedCalls();
    clock.advanceTime(RELAUNCH_DELAY_MS);

    const state = await runApp(phone.createLaunchServices());

    expect(state).toMatchObject({ status: { kind: 'complete' }, backedUpCount: 4 });
    expectCompleteBackup(await phone.readRepository());
    expect(await phone.listCachePaths()).toEqual([]);
    expect(() => phone.runGit('fsck', '--strict')).not.toThrow();
  } finally {
    await phone.close();
  }
}

test.each([
  ['before a request is sent', 'before'],
  ['after a request, with its response lost', 'after'],
])(
  'finishes the backup at the next launch after a kill %s',
  async (_, stage) => {
    const killPoints = await runAtEveryKillPoint(
      (point) => isRequest(point) && point.stage === stage,
      runInterruptedBackup,
    );

    expect(killPoints.map(({ parameters }) => (parameters[0] as HttpRequest).url)).toEqual(
      expect.arrayContaining(
        [/git-receive-pack$/, /\/releases$/, /name=.*\.mov$/, /name=.*\.zip$/].map((pattern) =>
          expect.stringMatching(pattern),
        ),
      ),
    );
  },
  TEST_TIMEOUT_MS,
);
