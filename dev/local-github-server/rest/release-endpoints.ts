import * as v from 'valibot';

import {
  createJsonReply,
  createNotFoundError,
  createRestError,
  createValidationError,
  type Reply,
} from '../http/reply';
import { readJsonBody } from '../http/route';
import type { AssetRecord, ReleaseRecord } from '../state/state-file';
import { createPageReply } from './create-page-reply';
import { createRepositoryEndpoint, type RepositoryCall } from './create-repository-endpoint';
import { describeAsset, describeRelease } from './describe-release';
import type { RestEndpoint } from './rest-gateway';

const newReleaseSchema = v.object({
  tag_name: v.pipe(v.string(), v.regex(/^\w+([./-]\w+)*$/)),
  name: v.optional(v.string()),
  body: v.optional(v.string()),
});

export const RELEASE_ENDPOINTS: RestEndpoint[] = [
  createRepositoryEndpoint('GET', '/releases', listReleases),
  createRepositoryEndpoint('POST', '/releases', createRelease),
  createRepositoryEndpoint('GET', '/releases/tags/*tag', getReleaseByTag),
  createRepositoryEndpoint('GET', '/releases/assets/:assetId', getAsset),
  createRepositoryEndpoint('DELETE', '/releases/assets/:assetId', deleteAsset),
  createRepositoryEndpoint('GET', '/releases/:releaseId', (call) =>
    createJsonReply(200, describeRelease(call, resolveRelease(call))),
  ),
  createRepositoryEndpoint('GET', '/releases/:releaseId/assets', listAssets),
  createRepositoryEndpoint('POST', '/releases/:releaseId/assets', uploadAsset),
];

function listReleases(call: RepositoryCall): Reply {
  const releases = call.context.releases.listReleases(call.repository.id);
  return createPageReply(call.request.url, releases, (release) => describeRelease(call, release));
}

async function createRelease(call: RepositoryCall): Promise<Reply> {
  const { context, request, repository, git } = call;
  const body = await readJsonBody(request, newReleaseSchema);
  const headId = await git.getHeadId();
  if (!headId) {
    const message = 'Repository is empty.';
    throw createValidationError({ resource: 'Release', code: 'custom', field: 'target', message });
  }
  if (findReleaseByTag(call, body.tag_name)) {
    throw createValidationError({ resource: 'Release', code: 'already_exists', field: 'tag_name' });
  }

  const release = context.releases.createRelease({
    repositoryId: repository.id,
    tag: body.tag_name,
    name: body.name ?? null,
    body: body.body ?? null,
    isImmutable: repository.hasImmutableReleases,
  });
  await git.createTag(release.tag, headId);
  return createJsonReply(201, describeRelease(call, release));
}

function getReleaseByTag(call: RepositoryCall): Reply {
  const release = findReleaseByTag(call, call.request.getParameter('tag'));
  if (!release) throw createNotFoundError();
  return createJsonReply(200, describeRelease(call, release));
}

function listAssets(call: RepositoryCall): Reply {
  const release = resolveRelease(call);
  const assets = call.context.releases.listAssets(release.id);
  return createPageReply(call.request.url, assets, (asset) => describeAsset(call, release, asset));
}

async function uploadAsset(call: RepositoryCall): Promise<Reply> {
  const { context, request } = call;
  const release = resolveRelease(call);
  const contentType = request.headers['content-type'];
  if (!contentType) throw createRestError(400, 'Invalid Content-Type');
  const byteCount = Number(request.headers['content-length'] ?? 0);
  if (byteCount === 0) throw createRestError(400, 'Bad Content-Length');
  const name = (request.url.searchParams.get('name') ?? '')
    .replace(/[^\w.+@-]+/g, '.')
    .replace(/^\.+|\.+$/g, '');
  if (!name) throw createRestError(400, 'Invalid name for request');
  checkUpload(call, release, name, byteCount);

  const fields = { releaseId: release.id, name, contentType };
  const asset = await context.releases.uploadAsset(fields, request.readBody());
  return createJsonReply(201, describeAsset(call, release, asset));
}

function checkUpload(
  { context }: RepositoryCall,
  release: ReleaseRecord,
  name: string,
  byteCount: number,
): void {
  const { maxAssetByteCount, maxAssetsPerRelease } = context.limits;
  const assets = context.releases.listAssets(release.id);
  const resource = 'ReleaseAsset';
  if (release.isImmutable) {
    throw createRestError(422, 'Cannot upload assets to an immutable release.');
  }
  if (byteCount > maxAssetByteCount) {
    const message = `size must be less than ${maxAssetByteCount + 1}`;
    throw createValidationError({ resource, code: 'custom', field: 'size', message });
  }
  if (assets.some((asset) => asset.name === name)) {
    throw createValidationError({ resource, code: 'already_exists', field: 'name' });
  }
  if (assets.length >= maxAssetsPerRelease) {
    const message = `file_count limited to ${maxAssetsPerRelease} assets per release`;
    throw createValidationError({ resource, code: 'custom', field: 'file_count', message });
  }
}

function getAsset(call: RepositoryCall): Reply {
  const { release, asset } = resolveAsset(call);
  if (call.request.headers.accept !== 'application/octet-stream') {
    return createJsonReply(200, describeAsset(call, release, asset));
  }
  if (asset.state !== 'uploaded') throw createNotFoundError();
  const location = call.context.urlSigner.createUrl(`/release-assets/${asset.id}`);
  return { status: 302, headers: { location, 'cache-control': 'no-cache' } };
}

async function deleteAsset(call: RepositoryCall): Promise<Reply> {
  const { release, asset } = resolveAsset(call);
  if (release.isImmutable) {
    throw createRestError(422, 'Cannot delete asset from an immutable release.');
  }
  await call.context.releases.removeAsset(asset.id);
  return { status: 204 };
}

function findReleaseByTag(call: RepositoryCall, tag: string): ReleaseRecord | undefined {
  const releases = call.context.releases.listReleases(call.repository.id);
  return releases.find((release) => release.tag === tag);
}

function resolveRelease(
  { context, request, repository }: RepositoryCall,
  releaseId = Number(request.getParameter('releaseId')),
): ReleaseRecord {
  const release = context.releases.listReleases(repository.id).find(({ id }) => id === releaseId);
  if (!release) throw createNotFoundError();
  return release;
}

function resolveAsset(call: RepositoryCall): { release: ReleaseRecord; asset: AssetRecord } {
  const asset = call.context.releases.findAsset(Number(call.request.getParameter('assetId')));
  if (!asset) throw createNotFoundError();
  return { release: resolveRelease(call, asset.releaseId), asset };
}
