import type { AssetRecord, ReleaseRecord } from '../state/state-file';
import type { RepositoryCall } from './create-repository-endpoint';
import { describeUser, formatTimestamp, getRepositoryUrls } from './describe-account';

export function describeRelease(call: RepositoryCall, release: ReleaseRecord): object {
  const { context, repository } = call;
  const { apiUrl, webUrl } = getRepositoryUrls(context.origin, repository);
  const url = `${apiUrl}/releases/${release.id}`;
  return {
    id: release.id,
    node_id: `RE_${release.id}`,
    tag_name: release.tag,
    name: release.name,
    body: release.body,
    target_commitish: repository.defaultBranch,
    draft: false,
    prerelease: false,
    immutable: release.isImmutable,
    author: describeUser(context.origin, repository.owner),
    assets: context.releases
      .listAssets(release.id)
      .map((asset) => describeAsset(call, release, asset)),
    created_at: formatTimestamp(release.createdAtMs),
    published_at: formatTimestamp(release.createdAtMs),
    url,
    html_url: `${webUrl}/releases/tag/${release.tag}`,
    assets_url: `${url}/assets`,
    upload_url: `${url}/assets{?name,label}`,
    tarball_url: `${apiUrl}/tarball/${release.tag}`,
    zipball_url: `${apiUrl}/zipball/${release.tag}`,
  };
}

export function describeAsset(
  { context, repository }: RepositoryCall,
  release: ReleaseRecord,
  asset: AssetRecord,
): object {
  const { apiUrl, webUrl } = getRepositoryUrls(context.origin, repository);
  return {
    id: asset.id,
    node_id: `RA_${asset.id}`,
    name: asset.name,
    label: null,
    content_type: asset.contentType,
    state: asset.state,
    size: asset.byteCount,
    digest: asset.sha256 && `sha256:${asset.sha256}`,
    download_count: 0,
    uploader: describeUser(context.origin, repository.owner),
    created_at: formatTimestamp(asset.createdAtMs),
    updated_at: formatTimestamp(asset.createdAtMs),
    url: `${apiUrl}/releases/assets/${asset.id}`,
    browser_download_url: `${webUrl}/releases/download/${release.tag}/${asset.name}`,
  };
}
