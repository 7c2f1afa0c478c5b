import { Model, tableSchema } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

export const pendingEditsTable = tableSchema({
  name: 'pending_edits',
  columns: [
    { name: 'edit_number', type: 'number' },
    { name: 'json', type: 'string' },
  ],
});

/** An edit that the repository does not hold yet. */
export class PendingEditModel extends Model {
  static override table = pendingEditsTable.name;

  @field('edit_number') editNumber!: number;
  @field('json') json!: string;
}
