import { Model, tableSchema } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

export const albumsTable = tableSchema({
  name: 'albums',
  columns: [
    { name: 'name', type: 'string' },
    { name: 'cover_hash', type: 'string', isOptional: true },
    { name: 'updated_at_ms', type: 'number' },
    { name: 'has_pending_edits', type: 'boolean' },
  ],
});

/** An album as the screens show it, with this phone's pending edits applied. */
export class AlbumModel extends Model {
  static override table = albumsTable.name;

  @field('name') name!: string;
  @field('cover_hash') coverHash!: string | null;
  @field('updated_at_ms') updatedAtMs!: number;
  @field('has_pending_edits') hasPendingEdits!: boolean;
}
