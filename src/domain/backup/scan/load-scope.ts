import type { Services } from '../../ports/services';
import type { Settings } from '../../settings/settings-store';
import { splitIntoChunks } from '../../split-into-chunks';

const IDS_PER_TASK = 10_000;

function listScopeAlbumIds(settings: Settings): string[] {
  return settings.scope === 'albums' ? settings.scopeAlbumIds : settings.excludedAlbumIds;
}

/** Equal for settings that select the same assets. */
export function getScopeKey(settings: Settings): string {
  return JSON.stringify([settings.scope, listScopeAlbumIds(settings)]);
}

/**
 * Returns the test of whether an asset is in scope. Call it after listing the library, so that the
 * albums cover every listed asset and no new member of an excluded album passes.
 */
export async function loadScope(
  { clock, mediaLibrary }: Services,
  settings: Settings,
): Promise<(assetId: string) => boolean> {
  const memberIds = new Set<string>();
  for (const albumId of listScopeAlbumIds(settings)) {
    const members = await mediaLibrary.listAssets({ albumId });
    for (const chunk of splitIntoChunks(members, IDS_PER_TASK)) {
      await clock.yieldToEventLoop();
      for (const { id } of chunk) memberIds.add(id);
    }
  }
  return (assetId) => memberIds.has(assetId) === (settings.scope === 'albums');
}
