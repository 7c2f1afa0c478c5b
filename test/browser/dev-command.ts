import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');

export interface DevCommand {
  url: string;
  /** Does what Ctrl+C does, and resolves when every process of the command has ended. */
  stop(): Promise<void>;
}

/** Runs `npm run dev` and resolves when it has printed the preview's address. */
export async function startDevCommand(dataDirectory: string): Promise<DevCommand> {
  const options = ['--data-directory', dataDirectory, '--port', '0'];
  const child = spawn('npm', ['run', 'dev', '--', ...options], {
    cwd: PROJECT_DIRECTORY,
    detached: true,
    env: { ...process.env, FORCE_COLOR: '0' },
  });
  // Metro inherits the error pipe, so `close` also waits for Metro.
  const closed = once(child, 'close');

  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const match = /Preview +(http:\S+)\n/.exec(output);
      if (match) resolve(match[1]);
    });
    closed.then(() => reject(new Error(`npm run dev ended early:\n${output}`)), reject);
  });

  return {
    url,
    async stop() {
      process.kill(-child.pid, 'SIGINT');
      await closed;
    },
  };
}
