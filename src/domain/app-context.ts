import type { LocalDatabase } from '../database/local-database';
import type { RepositoryAccess } from './account/repository-access';
import type { CloudLibrary } from './cloud-library/cloud-library';
import type { Services } from './ports/services';
import type { SettingsStore } from './settings/settings-store';
import type { StorageLimits } from './storage-limits';

/** The shared objects that backup, restore and verification are built from. */
export interface AppContext {
  services: Services;
  limits: StorageLimits;
  database: LocalDatabase;
  settings: SettingsStore;
  access: RepositoryAccess;
  cloudLibrary: CloudLibrary;
}

/** Deleted at every launch and at sign-out. */
export const TEMPORARY_DIRECTORY = 'tmp';
/** Survives a launch; deleted at sign-out. */
export const CACHE_DIRECTORY = 'library';
