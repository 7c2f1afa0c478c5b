import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDatabase } from '../../database/local-database';
import { StoredValue } from '../../database/stored-value';
import type { CodeHostSession, Repository, Tokens } from '../ports/code-host';
import type { Services } from '../ports/services';
import { TokenManager } from './token-manager';

export interface AccountState {
  /** The first screen that the user has not completed. `ready` leads to the tabs. */
  stage: 'signedOut' | 'repositorySetup' | 'backupSettings' | 'ready';
  login: string | null;
  repositoryName: string | null;
  repositoryUrl: string | null;
}

const accountSchema = v.object({
  isSignedIn: v.boolean(),
  /** False from each sign-in until setup has checked whose tokens they are. */
  isSetUp: v.boolean(),
  hasCompletedFirstRun: v.boolean(),
  /** The repository that the local index describes. */
  repository: v.nullable(
    v.object({
      id: v.number(),
      owner: v.object({ id: v.number(), login: v.string() }),
      name: v.string(),
      defaultBranch: v.string(),
      isPrivate: v.boolean(),
      isArchived: v.boolean(),
      webUrl: v.string(),
    }),
  ),
});

type Account = v.InferOutput<typeof accountSchema>;

const NO_ACCOUNT: Account = {
  isSignedIn: false,
  isSetUp: false,
  hasCompletedFirstRun: false,
  repository: null,
};

const storedAccount = new StoredValue('account', accountSchema, NO_ACCOUNT);

function getStage(account: Account): AccountState['stage'] {
  if (!account.isSignedIn) return 'signedOut';
  if (!account.isSetUp) return 'repositorySetup';
  return account.hasCompletedFirstRun ? 'ready' : 'backupSettings';
}

function toAccountState(account: Account): AccountState {
  return {
    stage: getStage(account),
    login: account.repository?.owner.login ?? null,
    repositoryName: account.repository?.name ?? null,
    repositoryUrl: account.repository?.webUrl ?? null,
  };
}

export class AccountManager {
  readonly state: StoreApi<AccountState>;
  readonly session: CodeHostSession;
  private readonly tokenManager: TokenManager;

  static async load(services: Services, database: LocalDatabase): Promise<AccountManager> {
    const manager = new AccountManager(services, database, await storedAccount.read(database));
    // The iOS keychain outlives a reinstall.
    if (!manager.account.isSignedIn) await manager.tokenManager.clearTokens();
    return manager;
  }

  private constructor(
    services: Services,
    private readonly database: LocalDatabase,
    private account: Account,
  ) {
    this.state = createStore(() => toAccountState(account));
    this.tokenManager = new TokenManager(services);
    this.session = services.codeHost.openSession(this.tokenManager);
  }

  getRepository(): Repository | null {
    return this.account.repository;
  }

  /** Keeps the local index: setup discards it only if the repository turns out to be another. */
  async signIn(tokens: Tokens): Promise<void> {
    // The tokens may be another user's, so no later launch may use them without a setup.
    await storedAccount.write(this.database, { ...this.account, isSetUp: false });
    await this.tokenManager.setTokens(tokens);
    await this.updateAccount({ isSignedIn: true, isSetUp: false });
  }

  setRepository(repository: Repository): Promise<void> {
    return this.updateAccount({ repository });
  }

  completeSetup(): Promise<void> {
    return this.updateAccount({ isSetUp: true });
  }

  /** Ends the first run. Save the settings first: "Not now" turns `autoBackup` off. */
  completeFirstRun(): Promise<void> {
    return this.updateAccount({ hasCompletedFirstRun: true });
  }

  async signOut(): Promise<void> {
    await this.tokenManager.clearTokens();
    await this.updateAccount(NO_ACCOUNT);
  }

  private async updateAccount(changes: Partial<Account>): Promise<void> {
    const account = { ...this.account, ...changes };
    await storedAccount.write(this.database, account);
    this.account = account;
    this.state.setState(toAccountState(account));
  }
}
