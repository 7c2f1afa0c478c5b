import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { findFreePort } from '../loopback-server';

const EXPO_PROJECT_DIRECTORY = path.join(__dirname, '..');
const READINESS_POLL_INTERVAL_MS = 200;

const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Stops the download of React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Where the dev entry's page and scripts come from. Any number of previews can share one. */
export interface WebBundle {
  metroOrigin: string;
}

interface MetroProcess extends WebBundle {
  close(): Promise<void>;
}

/** Resolves when Metro accepts requests. It bundles on the first one. */
export async function startMetro(): Promise<MetroProcess> {
  const port = await findFreePort();
  const metroOrigin = `http://localhost:${port}`;
  const child = spawnExpo(['start', '--web', '--localhost', '--port', String(port)]);
  const exited = once(child, 'exit');

  while (!(await isMetroReady(metroOrigin))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`expo start exited with ${child.exitCode ?? child.signalCode}`);
    }
    await sleep(READINESS_POLL_INTERVAL_MS);
  }
  return {
    metroOrigin,
    async close() {
      child.kill();
      await exited;
    },
  };
}

function spawnExpo(commandArguments: string[]): ChildProcess {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: EXPO_PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    // Expo's standard output names Metro's own address, where the app has no phone to talk to.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const killChild = (): void => void child.kill();
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));
  return child;
}

function isMetroReady(metroOrigin: string): Promise<boolean> {
  return fetch(`${metroOrigin}/status`).then(
    (response) => response.ok,
    () => false,
  );
}
