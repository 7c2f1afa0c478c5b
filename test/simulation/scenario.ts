import * as fc from 'fast-check';

import { QUALITIES } from '../../src/domain/media/quality';
import { CATALOG_SIZE } from './media-catalog';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

/**
 * Selects an element of whatever list the device shows at that step, modulo its length. The
 * first two are favoured, so that devices often edit the same item.
 */
const index = fc.oneof(fc.nat(1), fc.nat(23));
const skewMs = fc.constantFrom(0, -3 * MINUTE_MS, 90 * MINUTE_MS, YEAR_MS, -YEAR_MS);
const catalogItem = { catalogIndex: fc.nat(CATALOG_SIZE - 1), hasMotion: fc.boolean() };
const tile = { tab: fc.constantFrom('phone', 'cloud'), itemIndex: index };

function defineAction<Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
): fc.WeightedArbitrary<{ type: Type } & Fields> {
  const arbitrary = fc.record(fields, { noNullPrototype: true });
  return { weight, arbitrary: arbitrary.map((values) => ({ type, ...(values as Fields) })) };
}

const actionArbitrary = fc.oneof(
  defineAction(10, 'addPhoto', catalogItem),
  defineAction(4, 'editPhoto', { itemIndex: index, editIndex: fc.nat(1) }),
  defineAction(2, 'removePhoto', { itemIndex: index }),

  defineAction(2, 'createAlbum', {}),
  defineAction(3, 'renameAlbum', { albumIndex: index }),
  defineAction(1, 'deleteAlbum', { albumIndex: index }),
  defineAction(6, 'addToAlbum', { albumIndex: index, ...tile }),
  defineAction(3, 'removeFromAlbum', { albumIndex: index, itemIndex: index }),
  defineAction(2, 'setAlbumCover', { albumIndex: index, itemIndex: index }),
  defineAction(6, 'toggleFavourite', tile),
  defineAction(7, 'moveToTrash', tile),
  defineAction(2, 'restoreFromTrash', { itemIndex: index }),
  defineAction(6, 'deletePermanently', { itemIndex: index }),
  defineAction(6, 'changeQuality', {
    quality: fc.constantFrom(...QUALITIES),
    shouldUpgrade: fc.constantFrom(true, true, false),
  }),
  defineAction(6, 'refresh', {}),
);

const faultArbitrary = fc.oneof(
  defineAction(4, 'setConnection', {
    connectionType: fc.constantFrom('offline', 'cellular', 'wifi', 'wifi'),
  }),
  defineAction(6, 'killProcess', {
    target: fc.constantFrom('request', 'writeRequest', 'databaseCommit'),
    skipCount: fc.oneof(fc.nat(1), fc.nat(12)),
    stage: fc.constantFrom('before', 'after'),
  }),
  defineAction(7, 'failRequest', {
    fault: fc.constantFrom('lostResponse', 'serverError', 'rateLimit', 'latePush'),
    isWriteOnly: fc.boolean(),
    skipCount: fc.nat(2),
  }),
  defineAction(2, 'fillDiskForFiles', {
    freeByteCount: fc.constantFrom(0, 5000, 15_000),
    durationMs: fc.constantFrom(3000, MINUTE_MS, 20 * MINUTE_MS),
  }),
  defineAction(6, 'fillDiskForTransactions', {
    skipCount: fc.nat(12),
    failureCount: fc.constantFrom(1, 1, 2, 10),
  }),
  defineAction(1, 'expireTokens', {}),
  defineAction(1, 'setClock', { skewMs }),
);

export const scenarioArbitrary = fc.noBias(
  fc.record({
    randomSeed: fc.nat(),
    maxTreeMediaByteCount: fc.constantFrom(0, 6000, 1_000_000),
    shouldKeepConflictingBlobs: fc.boolean(),
    /** The time before the first step. */
    firstBackupDurationMs: fc.constantFrom(0, 5000, 2 * MINUTE_MS),
    devices: fc.array(
      fc.record({
        skewMs,
        quality: fc.constantFrom('original', 'saver', 'saver'),
        photos: fc.array(fc.record(catalogItem), { minLength: 1, maxLength: 4 }),
      }),
      { minLength: 1, maxLength: 3 },
    ),
    steps: fc.array(
      fc.record({
        /** Null for every device at once. */
        deviceIndex: fc.option(fc.nat(5), { freq: 4 }),
        /** Starts just before the action, so that it meets the work that the action causes. */
        fault: fc.option(faultArbitrary, { freq: 2 }),
        action: actionArbitrary,
        /** The time until the next step. The short ones end in the middle of a transfer. */
        durationMs: fc.constantFrom(0, 0, 40, 150, 400, 1100, 1600, 5000, MINUTE_MS),
      }),
      { maxLength: 36, size: 'max' },
    ),
  }),
);

export type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = Scenario['steps'][number];
export type Action = Step['action'];
export type Fault = NonNullable<Step['fault']>;
export type ActionOf<Type extends (Action | Fault)['type']> = Extract<
  Action | Fault,
  { type: Type }
>;
