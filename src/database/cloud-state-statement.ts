import { JSON_LIST, type SqlStatement } from './sql-statement';

function createHoldsPartCondition(hashColumn: string): string {
  return `(${hashColumn} = cloud.id or exists (
            select 1 from hash_aliases where id = ${hashColumn} || ':' || cloud.id))`;
}

// A file's own record wins over one that holds it as a resource, unless its own is deleted.
const MATCHING_ITEM_HASH = `coalesce(
  (select id from cloud_items where id = phone.hash and visibility != 'deleted'),
  (select owner.id from hash_aliases alias join cloud_items owner on owner.id = alias.item_hash
   where alias.hash = phone.hash order by owner.visibility = 'deleted' limit 1),
  phone.hash)`;

const CLOUD_STATE = `case
  when cloud.id is null or phone.hashed_modified_at_ms is not phone.modified_at_ms then 'absent'
  when cloud.visibility != 'deleted'
    and (phone.edited_hash is null or ${createHoldsPartCondition('phone.edited_hash')})
    and (not phone.is_live_photo or ${createHoldsPartCondition('phone.paired_video_hash')})
    and not exists (select 1 from damaged_files where item_hash = cloud.id) then 'stored'
  when cloud.visibility != 'visible' then 'removed'
  else 'absent' end`;

/**
 * The one definition of "backed up": derives `item_hash` and `cloud_state` for the phone items
 * with the given asset ids, or for those that belong to the given records. Put it last in every
 * transaction that changes a phone item's hashes, `modified_at_ms` or `is_live_photo`, a cloud
 * item, or `damaged_files`.
 */
export function createCloudStateStatement(
  scope: { assetIds: string[] } | { itemHashes: string[] },
): SqlStatement {
  const { condition, parameters } =
    'assetIds' in scope
      ? { condition: `phone.id in ${JSON_LIST}`, parameters: [JSON.stringify(scope.assetIds)] }
      : {
          condition: `phone.item_hash in ${JSON_LIST} or phone.hash in (
                        select value from json_each(?) union all
                        select hash from hash_aliases where item_hash in ${JSON_LIST})`,
          parameters: Array<string>(3).fill(JSON.stringify(scope.itemHashes)),
        };
  return {
    table: 'phone_items',
    sql: `update phone_items set item_hash = derived.item_hash, cloud_state = derived.cloud_state
          from (select phone.id, cloud.id as item_hash, ${CLOUD_STATE} as cloud_state
                from phone_items phone left join cloud_items cloud on cloud.id = ${MATCHING_ITEM_HASH}
                where ${condition}) derived
          where phone_items.id = derived.id
            and (phone_items.item_hash, phone_items.cloud_state)
              is not (derived.item_hash, derived.cloud_state)`,
    parameters,
  };
}
