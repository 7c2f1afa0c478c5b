import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDatabase } from '../../database/local-database';
import { StoredValue } from '../../database/stored-value';
import { QUALITIES } from '../media/quality';
import type { ConnectionType } from '../ports/network-monitor';

const settingsSchema = v.object({
  scope: v.optional(v.picklist(['all', 'albums']), 'all'),
  /** The phone albums to back up when `scope` is `albums`. */
  scopeAlbumIds: v.optional(v.array(v.string()), []),
  /** The phone albums to leave out when `scope` is `all`. */
  excludedAlbumIds: v.optional(v.array(v.string()), []),
  quality: v.optional(v.picklist(QUALITIES), 'original'),
  autoBackup: v.optional(v.boolean(), true),
  allowCellular: v.optional(v.boolean(), false),
  theme: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  /** Columns added to a grid's default for its width, by pinching. */
  gridColumnOffset: v.optional(v.number(), 0),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS = v.parse(settingsSchema, {});

const storedSettings = new StoredValue('settings', settingsSchema, DEFAULT_SETTINGS);

/** The cellular rule, for backups, restores and full checks. */
export function isTransferAllowed(connectionType: ConnectionType, settings: Settings): boolean {
  return connectionType === 'wifi' || (connectionType === 'cellular' && settings.allowCellular);
}

export class SettingsStore {
  readonly state: StoreApi<Settings>;

  static async load(database: LocalDatabase): Promise<SettingsStore> {
    return new SettingsStore(database, await storedSettings.read(database));
  }

  private constructor(
    private readonly database: LocalDatabase,
    settings: Settings,
  ) {
    this.state = createStore(() => settings);
  }

  /** Applies `changes` at once, and reverts them if they cannot be saved. */
  async updateSettings(changes: Partial<Settings>): Promise<void> {
    const previousSettings = this.state.getState();
    this.state.setState(changes);
    try {
      await storedSettings.write(this.database, this.state.getState());
    } catch (error) {
      this.state.setState(previousSettings);
      throw error;
    }
  }
}
