import type { Failure, RepositoryProblem } from '../../domain/failure';
import type { Clock } from '../../domain/ports/clock';
import { formatTime, toPhoneTime } from '../../ui/format/dates';

export const REPOSITORY_PROBLEM_MESSAGES: Record<RepositoryProblem, string> = {
  public: 'photo-library is public. Make it private before backing up.',
  deleted: 'Your library was deleted from GitHub. Restore it there, or start a new one.',
  archived: 'Your library is archived on GitHub. Unarchive it to continue.',
  blocked: 'GitHub has blocked your library. Open it on GitHub to see why.',
  full: "GitHub says your library is full and won't accept more.",
  needsNewerApp:
    'Your library was changed by a newer version of this app. Update the app to continue.',
  unreadableIndex: "Your library's index can't be read. Nothing was changed.",
  unrelatedContent:
    'You already have a repository called photo-library. Rename it on GitHub, then try again.',
};

/** The cause of `failure`, and what the user can do about it. */
export function describeFailure(failure: Failure, clock: Clock): string {
  switch (failure.kind) {
    case 'unreachable':
      return "Can't reach GitHub. Check your connection.";
    case 'unauthorized':
      return 'GitHub access has ended. Sign in again to continue.';
    case 'rateLimited':
      return failure.resetAtMs === null
        ? 'GitHub asked for a break. Try again in a few minutes.'
        : `GitHub asked for a break until ${formatTime(toPhoneTime(failure.resetAtMs, clock))}.`;
    case 'repositoryUnavailable':
      return REPOSITORY_PROBLEM_MESSAGES[failure.problem];
    case 'storageFull':
      return 'Not enough space on this phone.';
    case 'notOnPhone':
      return 'No longer on this phone.';
    case 'damagedFile':
      return failure.problem === 'missing'
        ? `${failure.fileName} is missing from your backup.`
        : `${failure.fileName} is damaged in your backup.`;
    case 'unknown':
      return 'Something went wrong. Try again.';
  }
}
