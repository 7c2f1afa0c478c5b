import { Q } from '@nozbe/watermelondb';
import pLimit from 'p-limit';
import * as v from 'valibot';

import type { LocalDatabase } from '../../database/local-database';
import type { PendingEditModel } from '../../database/models/pending-edit-model';
import { StoredValue } from '../../database/stored-value';
import { ListenerSet } from '../listener-set';
import type { Clock } from '../ports/clock';
import { applyAlbumEdit } from './apply-album-edit';
import { applyItemEdit } from './apply-item-edit';
import { editSchema, isAlbumEdit, type Edit } from './edit';
import type { Album } from './index-files';
import type { ManifestEntry } from './manifest-entry';

export interface PendingEdit {
  editNumber: number;
  edit: Edit;
}

interface LoadedEdit extends PendingEdit {
  model: PendingEditModel;
  /** The records that the edit changes; empty for an album edit. */
  itemHashes: Set<string>;
}

const storedLastEditNumber = new StoredValue('last_edit_number', v.number(), 0);

function loadEdit(model: PendingEditModel): LoadedEdit {
  const edit = v.parse(editSchema, JSON.parse(model.json));
  const itemHashes = new Set(isAlbumEdit(edit) ? [] : edit.hashes);
  return { editNumber: model.editNumber, edit, model, itemHashes };
}

/** This phone's edits that the repository does not hold yet, oldest first. */
export class PendingEdits {
  readonly additionListeners = new ListenerSet();
  private edits: LoadedEdit[] = [];
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly database: LocalDatabase,
    private readonly clock: Clock,
  ) {}

  async load(): Promise<void> {
    const models = await this.database.pendingEdits.query(Q.sortBy('edit_number')).fetch();
    this.edits = models.map(loadEdit);
  }

  listEdits(): readonly PendingEdit[] {
    return this.edits;
  }

  addEdit(edit: Edit): Promise<void> {
    return this.runExclusively(async () => {
      // The clock keeps numbers above those of a database that was rolled back by a phone restore.
      const lastEditNumber = await storedLastEditNumber.read(this.database);
      const editNumber = Math.max(lastEditNumber + 1, this.clock.getTimeMs());
      await storedLastEditNumber.write(this.database, editNumber);
      const model = this.database.pendingEdits.prepareCreateFromDirtyRaw({
        id: String(editNumber),
        edit_number: editNumber,
        json: JSON.stringify(edit),
      });
      await this.database.saveModels(() => [model]);
      this.edits = [...this.edits, loadEdit(model)];
      this.additionListeners.notifyListeners();
    });
  }

  /** Deletes the edits up to and including `lastEditNumber`, and returns them. */
  deleteEdits(lastEditNumber: number): Promise<PendingEdit[]> {
    return this.runExclusively(async () => {
      const deletedEdits = this.edits.filter(({ editNumber }) => editNumber <= lastEditNumber);
      if (deletedEdits.length === 0) return [];
      await this.database.saveModels(() =>
        deletedEdits.map(({ model }) => model.prepareDestroyPermanently()),
      );
      // Only now: a row that outlived its element here would be committed again after a launch.
      this.edits = this.edits.slice(deletedEdits.length);
      return deletedEdits;
    });
  }

  replayOnEntry(confirmedEntry: ManifestEntry): ManifestEntry {
    let entry = confirmedEntry;
    for (const { edit, itemHashes } of this.edits) {
      if (!isAlbumEdit(edit) && itemHashes.has(entry.hash)) entry = applyItemEdit(entry, edit);
    }
    return entry;
  }

  async replayOnAlbum(albumId: string, confirmedAlbum: Album | null): Promise<Album | null> {
    let album = confirmedAlbum;
    for (const { edit } of this.edits) {
      if (isAlbumEdit(edit) && edit.albumId === albumId) {
        album = await applyAlbumEdit(this.database, album, edit);
      }
    }
    return album;
  }
}

export function listEditedAlbumIds(edits: readonly Pick<PendingEdit, 'edit'>[]): string[] {
  return [...new Set(edits.flatMap(({ edit }) => (isAlbumEdit(edit) ? [edit.albumId] : [])))];
}

export function listEditedHashes(edits: readonly Pick<PendingEdit, 'edit'>[]): string[] {
  return [...new Set(edits.flatMap(({ edit }) => (isAlbumEdit(edit) ? [] : edit.hashes)))];
}
