import { strToU8 } from 'fflate';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CloudLibrary } from '../cloud-library/cloud-library';
import {
  ALBUMS_PATH,
  EMPTY_ALBUMS_FILE,
  EMPTY_MANIFEST,
  encodeIndexFile,
  MANIFEST_PATH,
} from '../cloud-library/index-files';
import { classifyFailure, RepositoryUnavailableError, type Failure } from '../failure';
import type { CodeHostUser, Repository } from '../ports/code-host';
import { isCodeHostError } from '../ports/code-host-error';
import type { FileChange } from '../ports/repository-client';
import type { AccountManager } from './account-manager';
import { inspectRepository, README_PATH } from './inspect-repository';
import type { RepositoryAccess } from './repository-access';
import { getWriteProblem, toRepositoryError } from './repository-problem';
import { REPOSITORY_README } from './repository-readme';

export const REPOSITORY_NAME = 'photo-library';

export interface SetupState {
  /** The step that is running, or that failed. */
  step: 'find' | 'create' | 'prepare' | 'done';
  /** Whether the repository existed already. */
  isExisting: boolean;
  failure: Failure | null;
  repositoryUrl: string | null;
}

const INITIAL_STATE: SetupState = {
  step: 'find',
  isExisting: false,
  failure: null,
  repositoryUrl: null,
};

const INITIAL_FILES: FileChange[] = [
  { type: 'writeBytes', path: README_PATH, bytes: strToU8(REPOSITORY_README) },
  { type: 'writeBytes', path: MANIFEST_PATH, bytes: encodeIndexFile(EMPTY_MANIFEST) },
  { type: 'writeBytes', path: ALBUMS_PATH, bytes: encodeIndexFile(EMPTY_ALBUMS_FILE) },
];

interface RepositorySetupOptions {
  account: AccountManager;
  access: RepositoryAccess;
  cloudLibrary: CloudLibrary;
  /** Runs `task` while no worker uses the repository. */
  runWithoutWorkers: (task: () => Promise<void>) => Promise<void>;
}

/** Finds or creates the library. On success, the account moves to its next stage. */
export class RepositorySetup {
  readonly state: StoreApi<SetupState> = createStore(() => INITIAL_STATE);
  private currentRun: Promise<void> | null = null;

  constructor(private readonly options: RepositorySetupOptions) {}

  /**
   * Never rejects. It can also run from the `ready` stage, to replace a deleted repository.
   * `shouldRecoverIndex` lets it restore an unreadable index from the repository's history.
   */
  run({ shouldRecoverIndex } = { shouldRecoverIndex: false }): Promise<void> {
    if (this.currentRun) return this.currentRun;
    this.resetState();
    this.currentRun = this.options
      .runWithoutWorkers(() => this.setUpRepository(shouldRecoverIndex))
      .then(
        () => this.state.setState({ step: 'done' }),
        (error) => this.state.setState({ failure: classifyFailure(toRepositoryError(error)) }),
      )
      .finally(() => (this.currentRun = null));
    return this.currentRun;
  }

  resetState(): void {
    this.state.setState(INITIAL_STATE);
  }

  private async setUpRepository(shouldRecoverIndex: boolean): Promise<void> {
    const { account, access, cloudLibrary } = this.options;
    const user = await account.session.getUser();
    const existingRepository = await this.findRepository(user);
    this.state.setState({ step: 'create', isExisting: existingRepository !== null });
    const repository = existingRepository ?? (await this.createRepository(user));
    this.state.setState({ repositoryUrl: repository.webUrl });
    const problem = getWriteProblem(repository);
    if (problem) throw new RepositoryUnavailableError(problem);

    this.state.setState({ step: 'prepare' });
    if (repository.id !== account.getRepository()?.id) await cloudLibrary.discardLibrary();
    await account.setRepository(repository);
    await access.resetState();
    await this.prepareLibrary(shouldRecoverIndex);
    await account.completeSetup();
  }

  private async findRepository(user: CodeHostUser): Promise<Repository | null> {
    const { account } = this.options;
    const { session } = account;
    const knownRepository = account.getRepository();
    const repository =
      (knownRepository?.owner.id === user.id &&
        (await session.findRepositoryById(knownRepository.id))) ||
      (await session.findRepository(user.login, REPOSITORY_NAME));
    if (repository?.owner.id !== user.id) return null;
    if (repository.name === REPOSITORY_NAME) return repository;
    // The old name still leads to a renamed repository, which may have been renamed to free it.
    const contents = await inspectRepository(session.openRepository(repository));
    return contents.type === 'library' ? repository : null;
  }

  private async createRepository(user: CodeHostUser): Promise<Repository> {
    const { session } = this.options.account;
    try {
      return await session.createRepository(REPOSITORY_NAME);
    } catch (error) {
      // Another phone may have created it since the search.
      const isTaken = isCodeHostError(error) && error.reason === 'alreadyExists';
      const repository = isTaken && (await session.findRepository(user.login, REPOSITORY_NAME));
      if (!repository) throw error;
      return repository;
    }
  }

  private async prepareLibrary(shouldRecoverIndex: boolean): Promise<void> {
    const { access, cloudLibrary } = this.options;
    const contents = await access.read(inspectRepository);
    switch (contents.type) {
      case 'unrelated':
        throw new RepositoryUnavailableError('unrelatedContent');
      case 'empty':
        await this.writeInitialFiles(contents.headId);
        return this.prepareLibrary(shouldRecoverIndex);
      case 'library':
        if (shouldRecoverIndex || !contents.hasAlbumsFile) await cloudLibrary.recoverIndex();
        else await cloudLibrary.readIndexFiles(contents.headId);
    }
  }

  private async writeInitialFiles(expectedHeadId: string | null): Promise<void> {
    try {
      await this.options.access.write('push', (client) =>
        client.createCommit({
          expectedHeadId,
          message: 'Create the library',
          changes: INITIAL_FILES,
        }),
      );
    } catch (error) {
      // After a conflict, the caller inspects what the other phone wrote.
      if (!isCodeHostError(error, 'conflict')) throw error;
    }
  }
}
