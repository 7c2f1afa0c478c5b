import type { Collection } from '../../domain/library/collection';

export const PHONE_COLLECTION: Collection = { type: 'phone' };
export const CLOUD_COLLECTION: Collection = { type: 'cloud' };
export const FAVOURITES_COLLECTION: Collection = { type: 'favourites' };
export const TRASH_COLLECTION: Collection = { type: 'trash' };
