import { createCloudStateStatement } from '../../../database/cloud-state-statement';
import { toSqlBoolean } from '../../../database/define-table';
import {
  createDeleteStatement,
  createUpsertStatement,
  JSON_LIST,
  type SqlStatement,
} from '../../../database/sql-statement';
import type { PhoneItemRow } from '../../../database/tables/phone-items';
import { toSearchText } from '../../../database/to-search-text';
import type { AppContext } from '../../app-context';
import { getCaptureDay } from '../../media/capture-time';
import { resolveCaptureTime } from '../../media/resolve-capture-time';
import { throwIfAborted } from '../../ports/abort-error';
import type { Clock } from '../../ports/clock';
import type { PhoneAsset } from '../../ports/media-library';
import type { Settings } from '../../settings/settings-store';
import { splitIntoChunks } from '../../split-into-chunks';
import {
  createDropAutomaticJobsStatement,
  createResetJobsStatement,
} from '../queue/job-statements';
import { loadScope } from './load-scope';

const FIRST_PAGE_ASSET_COUNT = 100;
const COMPARED_ROWS_PER_TASK = 1000;

const LISTING_COLUMNS = [
  'modified_at_ms',
  'is_live_photo',
  'is_in_scope',
  'width',
  'height',
  'duration_sec',
] as const;

type KnownRow = Pick<
  PhoneItemRow,
  'id' | 'file_name' | 'created_at_ms' | 'modified_at_ms' | 'is_live_photo' | 'is_in_scope'
>;

interface ListedAsset {
  asset: PhoneAsset;
  isInScope: boolean;
  row: KnownRow | undefined;
}

function createRow({ asset, isInScope }: ListedAsset, clock: Clock): PhoneItemRow {
  const captureTime = resolveCaptureTime(asset, clock);
  return {
    id: asset.id,
    file_name: asset.fileName,
    search_name: toSearchText(asset.fileName),
    kind: asset.kind,
    taken_at_ms: captureTime.takenAtMs,
    utc_offset_minutes: captureTime.utcOffsetMinutes,
    day: getCaptureDay(captureTime),
    width: asset.width,
    height: asset.height,
    duration_sec: asset.durationSec,
    is_live_photo: toSqlBoolean(asset.isLivePhoto),
    is_in_scope: toSqlBoolean(isInScope),
    created_at_ms: asset.createdAtMs,
    modified_at_ms: asset.modifiedAtMs,
    hashed_modified_at_ms: null,
    hash: null,
    edited_hash: null,
    paired_video_hash: null,
    byte_count: null,
    previous_item_hash: null,
    item_hash: null,
    cloud_state: 'absent',
  };
}

/** After app data moves to another phone, a known id can name a different photo. */
function isKnownAsset({ asset, row }: ListedAsset): boolean {
  return row?.file_name === asset.fileName && row.created_at_ms === asset.createdAtMs;
}

function hasContentChanged(listed: ListedAsset): boolean {
  const { asset, row } = listed;
  return (
    !isKnownAsset(listed) ||
    row?.modified_at_ms !== asset.modifiedAtMs ||
    row.is_live_photo !== toSqlBoolean(asset.isLivePhoto)
  );
}

function hasChanged(listed: ListedAsset): boolean {
  return hasContentChanged(listed) || listed.row?.is_in_scope !== toSqlBoolean(listed.isInScope);
}

function createSaveStatements(changes: ListedAsset[], clock: Clock): SqlStatement[] {
  const createRows = (isKnown: boolean): PhoneItemRow[] =>
    changes
      .filter((listed) => isKnownAsset(listed) === isKnown)
      .map((listed) => createRow(listed, clock));
  const listIds = (predicate: (listed: ListedAsset) => boolean): string[] =>
    changes.filter((listed) => listed.row && predicate(listed)).map(({ asset }) => asset.id);
  const modifiedIds = listIds(hasContentChanged);
  const knownRows = createRows(true);
  return [
    createUpsertStatement('phone_items', createRows(false)),
    // A known asset keeps its hashes, and the capture time that was read from its file.
    ...(knownRows.length > 0
      ? [createUpsertStatement('phone_items', knownRows, [...LISTING_COLUMNS])]
      : []),
    createDropAutomaticJobsStatement(listIds(({ isInScope }) => !isInScope)),
    createResetJobsStatement(modifiedIds),
    createCloudStateStatement({ assetIds: modifiedIds }),
  ];
}

async function saveAssets(
  { database, services: { clock } }: AppContext,
  assets: PhoneAsset[],
  isInScope: (assetId: string) => boolean,
): Promise<void> {
  const rows = await database.selectRows<KnownRow>(
    `select id, file_name, created_at_ms, modified_at_ms, is_live_photo, is_in_scope
     from phone_items where id in ${JSON_LIST}`,
    [JSON.stringify(assets.map(({ id }) => id))],
  );
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const changes = assets
    .map((asset) => ({ asset, isInScope: isInScope(asset.id), row: rowsById.get(asset.id) }))
    .filter(hasChanged);
  for (const chunk of splitIntoChunks(changes)) {
    await clock.yieldToEventLoop();
    await database.executeStatements(createSaveStatements(chunk, clock));
  }
}

async function deleteUnlistedItems(
  { database, services: { clock } }: AppContext,
  listedIds: ReadonlySet<string>,
  signal: AbortSignal,
): Promise<void> {
  if ((await database.selectNumber('select count(*) from phone_items')) === listedIds.size) return;
  let afterId: string | undefined = '';
  while (afterId !== undefined) {
    throwIfAborted(signal);
    const rows: { id: string }[] = await database.selectRows(
      'select id from phone_items where id > ? order by id limit ?',
      [afterId, COMPARED_ROWS_PER_TASK],
    );
    const unlistedIds = rows.map(({ id }) => id).filter((id) => !listedIds.has(id));
    if (unlistedIds.length > 0) {
      await database.executeStatements([
        createDeleteStatement('phone_items', unlistedIds),
        createDeleteStatement('upload_jobs', unlistedIds),
        createDeleteStatement('waiting_edits', unlistedIds, 'asset_id'),
      ]);
    }
    afterId = rows.at(-1)?.id;
    await clock.yieldToEventLoop();
  }
}

/** Makes `phone_items` equal to the phone library. Reads no file and writes no unchanged row. */
export async function scanLibrary(
  context: AppContext,
  settings: Settings,
  signal: AbortSignal,
): Promise<void> {
  const { database, services } = context;
  if (!(await database.selectNumber('select exists (select 1 from phone_items)'))) {
    // A full listing takes seconds on a large library. The full pass sets this page's scope.
    const firstPage = await services.mediaLibrary.listAssets({ limit: FIRST_PAGE_ASSET_COUNT });
    await saveAssets(context, firstPage, () => false);
  }

  const assets = await services.mediaLibrary.listAssets();
  const isInScope = await loadScope(services, settings);
  const listedIds = new Set<string>();
  for (const chunk of splitIntoChunks(assets, COMPARED_ROWS_PER_TASK)) {
    await services.clock.yieldToEventLoop();
    throwIfAborted(signal);
    for (const { id } of chunk) listedIds.add(id);
    await saveAssets(context, chunk, isInScope);
  }
  await deleteUnlistedItems(context, listedIds, signal);
}
