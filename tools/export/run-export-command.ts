import { RepositoryUnavailableError } from '../../src/domain/failure';
import { exportLibrary, type ExportServices, type ExportSummary } from './export-library';
import { parseArguments, USAGE } from './parse-arguments';

const VERIFY_ADVICE = 'Run Verify backup in the app, then export again.';

function describeError(error: unknown): string {
  if (!(error instanceof RepositoryUnavailableError)) {
    return error instanceof Error ? error.message : String(error);
  }
  return error.problem === 'needsNewerApp'
    ? 'A newer version of the app wrote this library. Update this project, then export again.'
    : `The repository has no readable photo index. If it is your library: ${VERIFY_ADVICE}`;
}

function listProblems(summary: ExportSummary): string[] {
  const problems = summary.damagedFiles.map(
    ({ path, problem }) => `Not exported: the stored copy of ${path} is ${problem}.`,
  );
  if (summary.invalidRecordCount > 0) {
    problems.push(`Records that could not be read: ${summary.invalidRecordCount}.`);
  }
  if (summary.hasUnreadableAlbums) problems.push('The albums could not be read.');
  return problems;
}

/** Returns the exit code: 0 only when everything was exported. */
export async function runExportCommand(
  services: ExportServices,
  args: string[],
  environment: Record<string, string | undefined>,
): Promise<number> {
  if (args.includes('--help')) {
    services.printMessage(USAGE);
    return 0;
  }
  try {
    const summary = await exportLibrary(services, parseArguments(args, environment));
    services.printMessage(
      `Files written: ${summary.writtenFileCount}. Already there: ${summary.unchangedFileCount}. ` +
        `Items left in the trash: ${summary.trashedItemCount}.`,
    );
    const problems = listProblems(summary);
    if (problems.length === 0) return 0;
    services.printMessage([...problems, VERIFY_ADVICE].join('\n'));
  } catch (error) {
    services.printMessage(describeError(error));
  }
  return 1;
}
