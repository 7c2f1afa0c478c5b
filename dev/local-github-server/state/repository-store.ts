import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import type { ServerClock } from '../server-context';
import { BareRepository } from './bare-repository';
import type { ReleaseStore } from './release-store';
import {
  DEFAULT_USER,
  type RepositoryRecord,
  type RepositorySettings,
  type StateFile,
  type User,
} from './state-file';

const DEFAULT_NAME = 'photo-library';

interface NewRepository {
  owner?: User;
  name?: string;
  description?: string | null;
  defaultBranch?: string;
  isPrivate?: boolean;
  /** False leaves the repository without a commit. */
  hasReadme?: boolean;
}

/** A method that takes `name` acts on that repository of `DEFAULT_USER`. */
export class RepositoryStore {
  constructor(
    private readonly stateFile: StateFile,
    private readonly releases: ReleaseStore,
    private readonly clock: ServerClock,
  ) {}

  findById(id: number): RepositoryRecord | undefined {
    return this.stateFile.state.repositories.find((repository) => repository.id === id);
  }

  /** Ignores case, as GitHub does. */
  findByName(ownerLogin: string, name: string): RepositoryRecord | undefined {
    return this.listOwnedBy(ownerLogin).find((repository) => isSameName(repository.name, name));
  }

  findByPreviousName(ownerLogin: string, name: string): RepositoryRecord | undefined {
    return this.listOwnedBy(ownerLogin).findLast(({ previousNames }) =>
      previousNames.some((previousName) => isSameName(previousName, name)),
    );
  }

  async create(options: NewRepository = {}): Promise<RepositoryRecord> {
    const repository: RepositoryRecord = {
      id: this.stateFile.createId(),
      owner: options.owner ?? DEFAULT_USER,
      name: options.name ?? DEFAULT_NAME,
      previousNames: [],
      description: options.description ?? null,
      defaultBranch: options.defaultBranch ?? 'main',
      createdAtMs: this.clock.getTimeMs(),
      isPrivate: options.isPrivate ?? true,
      isArchived: false,
      isBlocked: false,
      isOverQuota: false,
      hasImmutableReleases: false,
    };
    // Registered before the first await, so that a concurrent request finds the name taken.
    this.stateFile.state.repositories.push(repository);

    const git = this.openRecord(repository);
    await mkdir(git.directory, { recursive: true });
    await git.initialize();
    if (options.hasReadme ?? true) {
      await git.commitFiles('Initial commit', { 'README.md': `# ${repository.name}\n` });
    }
    this.stateFile.saveState();
    return repository;
  }

  open(name = DEFAULT_NAME): BareRepository {
    return this.openRecord(this.getByName(name));
  }

  openRecord({ owner, name, defaultBranch }: RepositoryRecord): BareRepository {
    const ownerDirectory = owner.id === DEFAULT_USER.id ? '' : path.join('users', owner.login);
    const directory = path.join(this.stateFile.dataDirectory, ownerDirectory, `${name}.git`);
    return new BareRepository(directory, defaultBranch, this.clock);
  }

  update(settings: Partial<RepositorySettings>, name = DEFAULT_NAME): void {
    Object.assign(this.getByName(name), settings);
    this.stateFile.saveState();
  }

  async rename(newName: string, name = DEFAULT_NAME): Promise<void> {
    const repository = this.getByName(name);
    await rename(
      this.openRecord(repository).directory,
      this.openRecord({ ...repository, name: newName }).directory,
    );
    repository.previousNames.push(repository.name);
    repository.name = newName;
    this.stateFile.saveState();
  }

  async delete(name = DEFAULT_NAME): Promise<void> {
    const repository = this.getByName(name);
    const { state } = this.stateFile;
    state.repositories = state.repositories.filter((candidate) => candidate !== repository);
    this.stateFile.saveState();
    for (const release of this.releases.listReleases(repository.id)) {
      await this.releases.removeRelease(release.id);
    }
    await rm(this.openRecord(repository).directory, { recursive: true });
  }

  private getByName(name: string): RepositoryRecord {
    const repository = this.findByName(DEFAULT_USER.login, name);
    if (!repository) throw new Error(`Repository ${DEFAULT_USER.login}/${name} does not exist`);
    return repository;
  }

  private listOwnedBy(ownerLogin: string): RepositoryRecord[] {
    return this.stateFile.state.repositories.filter(({ owner }) =>
      isSameName(owner.login, ownerLogin),
    );
  }
}

function isSameName(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}
