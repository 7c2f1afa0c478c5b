import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { devNull } from 'node:os';
import { buffer, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

interface GitOptions {
  input?: Iterable<Buffer> | AsyncIterable<Buffer>;
  environment?: Record<string, string>;
}

interface GitResult {
  exitCode: number | null;
  output: Buffer;
  errorOutput: string;
}

function spawnGit(
  gitDirectory: string,
  commandArguments: string[],
  { input = [], environment }: GitOptions,
): ChildProcessWithoutNullStreams {
  const child = spawn('git', ['--git-dir', gitDirectory, ...commandArguments], {
    // The developer's own git configuration and GIT_* variables must not affect the server.
    env: {
      NODE_ENV: process.env.NODE_ENV,
      PATH: process.env.PATH,
      GIT_CONFIG_GLOBAL: devNull,
      GIT_CONFIG_NOSYSTEM: '1',
      GIT_LITERAL_PATHSPECS: '1',
      ...environment,
    },
  });
  // When `input` fails or git stops reading it, git reports the truncated input itself.
  pipeline(input, child.stdin).catch(() => child.stdin.destroy());
  return child;
}

/** Resolves for any exit code. */
export async function tryGit(
  gitDirectory: string,
  commandArguments: string[],
  options: GitOptions = {},
): Promise<GitResult> {
  const child = spawnGit(gitDirectory, commandArguments, options);
  const [output, errorOutput] = await Promise.all([
    buffer(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: child.exitCode, output, errorOutput };
}

export async function runGit(
  gitDirectory: string,
  commandArguments: string[],
  options?: GitOptions,
): Promise<Buffer> {
  const { exitCode, output, errorOutput } = await tryGit(gitDirectory, commandArguments, options);
  if (exitCode !== 0) {
    throw new Error(`git ${commandArguments.join(' ')} exited with ${exitCode}: ${errorOutput}`);
  }
  return output;
}

/** Starts git on the first read, and ends it when the reader stops. */
export async function* streamGit(
  gitDirectory: string,
  commandArguments: string[],
  options: GitOptions = {},
): AsyncGenerator<Buffer> {
  const child = spawnGit(gitDirectory, commandArguments, options);
  child.stderr.resume();
  try {
    await once(child, 'spawn');
    yield* child.stdout;
  } finally {
    child.kill();
  }
}
