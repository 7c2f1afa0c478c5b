import * as v from 'valibot';

import type { Collection } from '../../domain/library/collection';
import type { ItemId } from '../../domain/library/library-item';

export interface ViewerParameters {
  collection: Collection;
  itemId: ItemId;
}

const collectionSchema = v.variant('type', [
  v.object({ type: v.picklist(['phone', 'cloud', 'favourites', 'trash']) }),
  v.object({ type: v.literal('album'), albumId: v.string() }),
  v.object({
    type: v.literal('search'),
    text: v.string(),
    filters: v.array(v.picklist(['videos', 'favourites', 'livePhotos', 'notBackedUp'])),
  }),
  v.object({ type: v.literal('day'), day: v.pipe(v.string(), v.isoDate()) }),
]);

const parametersSchema = v.object({
  collection: v.pipe(v.string(), v.parseJson(), collectionSchema),
  itemId: v.pipe(v.string(), v.nonEmpty()),
});

/** Returns null for invalid route parameters, which a deep link can supply. */
export function parseViewerParameters(parameters: unknown): ViewerParameters | null {
  const result = v.safeParse(parametersSchema, parameters);
  return result.success ? result.output : null;
}
