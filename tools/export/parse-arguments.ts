import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { ExportError } from './export-error';

export const USAGE =
  'Usage: GITHUB_TOKEN=... npm run export -- --repository OWNER/NAME --output-directory DIRECTORY';

const REPOSITORY_PATTERN = /^([\w-]+)\/((?!\.\.?$)[\w.-]+)$/;

export interface ExportArguments {
  ownerLogin: string;
  repositoryName: string;
  /** An absolute path. */
  outputDirectory: string;
  accessToken: string;
}

function parseOptions(args: string[]): Record<string, string | undefined> {
  try {
    const options = {
      repository: { type: 'string' },
      'output-directory': { type: 'string' },
    } as const;
    return parseArgs({ args, options }).values;
  } catch (error) {
    throw new ExportError(`${(error as Error).message}\n${USAGE}`);
  }
}

export function parseArguments(
  args: string[],
  environment: Record<string, string | undefined>,
): ExportArguments {
  const { repository = '', 'output-directory': outputDirectory } = parseOptions(args);
  const [, ownerLogin, repositoryName] = REPOSITORY_PATTERN.exec(repository) ?? [];
  if (!ownerLogin || !repositoryName) {
    throw new ExportError(`--repository must have the form OWNER/NAME\n${USAGE}`);
  }
  if (!outputDirectory) throw new ExportError(`--output-directory is required\n${USAGE}`);
  const accessToken = environment.GITHUB_TOKEN?.trim();
  if (!accessToken) {
    throw new ExportError(`GITHUB_TOKEN must hold a token that can read the repository\n${USAGE}`);
  }
  return {
    ownerLogin,
    repositoryName,
    // npm runs a script in the project's root, and passes the user's directory in INIT_CWD.
    outputDirectory: resolve(environment.INIT_CWD ?? '', outputDirectory),
    accessToken,
  };
}
