import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import * as v from 'valibot';

const USAGE_EXIT_CODE = 2;

class UsageError extends Error {
  override readonly name = 'UsageError';
}

/** npm runs a script in the project's root, and records the caller's directory in `INIT_CWD`. */
const pathSchema = v.pipe(
  v.string(),
  v.nonEmpty('must not be empty'),
  v.transform((value) => path.resolve(process.env.INIT_CWD ?? '', value)),
);

export const existingDirectorySchema = v.pipe(
  pathSchema,
  v.check(
    (value) => statSync(value, { throwIfNoEntry: false })?.isDirectory() ?? false,
    ({ input }) => `must be an existing directory, but ${input} is not`,
  ),
);

export const directorySchema = v.pipe(
  pathSchema,
  v.check(
    (value) => statSync(value, { throwIfNoEntry: false })?.isDirectory() ?? true,
    ({ input }) => `must be a directory, but ${input} is a file`,
  ),
);

export const deviceNameSchema = v.optional(
  v.pipe(v.string(), v.nonEmpty('must not be empty')),
  'default',
);

interface Command<Entries extends v.ObjectEntries> {
  usage: string;
  /** The schema of each `--name value` option. */
  options: Entries;
  run(options: v.InferOutput<v.ObjectSchema<Entries, string>>): Promise<void>;
}

/** Prints a failure as one message, and exits with 2 for bad arguments and 1 for anything else. */
export async function runCommand<Entries extends v.ObjectEntries>(
  command: Command<Entries>,
): Promise<void> {
  if (process.argv.includes('--help')) {
    console.log(`Usage: ${command.usage}`);
    return;
  }
  try {
    const options = parseOptions(command.options);
    checkGitIsInstalled();
    await command.run(options);
  } catch (error) {
    console.error(`Error: ${error instanceof Error ? error.message : String(error)}`);
    if (error instanceof UsageError) console.error(`Usage: ${command.usage}`);
    process.exit(error instanceof UsageError ? USAGE_EXIT_CODE : 1);
  }
}

function parseOptions<Entries extends v.ObjectEntries>(
  entries: Entries,
): v.InferOutput<v.ObjectSchema<Entries, string>> {
  const result = v.safeParse(v.object(entries, 'is required'), readArguments(Object.keys(entries)));
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new UsageError(`--${v.getDotPath(issue)} ${issue.message}`);
}

function readArguments(optionNames: string[]): object {
  const options = Object.fromEntries(
    optionNames.map((name) => [name, { type: 'string' as const }]),
  );
  try {
    return parseArgs({ options }).values;
  } catch (error) {
    throw new UsageError((error as Error).message, { cause: error });
  }
}

function checkGitIsInstalled(): void {
  try {
    execFileSync('git', ['--version']);
  } catch (error) {
    throw new Error('The local GitHub server needs git on PATH', { cause: error });
  }
}
