import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import * as v from 'valibot';

import { createJsonReply, createNotFoundError, createRestError, type Reply } from '../http/reply';
import { readJsonBody } from '../http/route';
import type { TreeEntry } from '../state/bare-repository';
import { createRepositoryEndpoint, type RepositoryCall } from './create-repository-endpoint';
import { getRepositoryUrls } from './describe-account';
import { describeGitCommit } from './git-data-endpoints';
import type { RestEndpoint } from './rest-gateway';

const fileWriteSchema = v.object({
  message: v.string(),
  content: v.string(),
  sha: v.optional(v.string()),
});

export const CONTENT_ENDPOINTS: RestEndpoint[] = [
  createRepositoryEndpoint('GET', '/contents{/*path}', getContent),
  createRepositoryEndpoint('PUT', '/contents/*path', writeFile),
];

async function getContent(call: RepositoryCall): Promise<Reply> {
  const { request, git } = call;
  const ref = request.url.searchParams.get('ref');
  const commitId = await git.resolveRevision(ref ?? 'HEAD', 'commit');
  if (!commitId) {
    const message = ref ? `No commit found for the ref ${ref}` : 'This repository is empty.';
    throw createRestError(404, message);
  }

  const entryPath = request.getParameter('path').replace(/\/$/, '');
  const entry =
    entryPath === ''
      ? { mode: '040000', type: 'tree', objectId: commitId, byteCount: null, path: '' }
      : await git.findEntry(commitId, entryPath);
  if (!entry) throw createNotFoundError();
  return entry.type === 'tree'
    ? getDirectory(call, commitId, entry)
    : getFile(call, commitId, entry);
}

async function getDirectory(
  call: RepositoryCall,
  commitId: string,
  directory: TreeEntry,
): Promise<Reply> {
  const entries = (await call.git.listTree(directory.objectId))
    .slice(0, call.context.limits.maxDirectoryListingEntries)
    .map((entry) => ({ ...entry, path: path.posix.join(directory.path, entry.path) }))
    .map((entry) => describeEntry(call, commitId, entry));
  return createJsonReply(
    200,
    acceptsMediaType(call, 'object')
      ? { ...describeEntry(call, commitId, directory), entries }
      : entries,
  );
}

async function getFile(call: RepositoryCall, commitId: string, file: TreeEntry): Promise<Reply> {
  const byteCount = file.byteCount ?? 0;
  const content = call.git.streamBlob(file.objectId);
  if (acceptsMediaType(call, 'raw')) {
    const headers = {
      'content-type': 'application/vnd.github.raw+json',
      'content-length': String(byteCount),
    };
    return { status: 200, headers, body: content };
  }

  // A large file comes with status 200 and no content.
  const isInline = byteCount <= call.context.limits.maxInlineContentByteCount;
  const base64 = isInline ? (await buffer(content)).toString('base64') : '';
  return createJsonReply(200, {
    ...describeEntry(call, commitId, file),
    encoding: isInline ? 'base64' : 'none',
    content: base64.replace(/.{1,60}/g, '$&\n'),
  });
}

async function writeFile(call: RepositoryCall): Promise<Reply> {
  const { context, request, repository, git } = call;
  if (repository.isOverQuota) throw createRestError(403, 'Repository is above its size quota.');
  const body = await readJsonBody(request, fileWriteSchema);
  const content = Buffer.from(body.content, 'base64');
  if (content.length > context.limits.maxContentWriteByteCount) {
    throw createRestError(422, 'Sorry, the file is too large to be processed.');
  }

  const filePath = request.getParameter('path');
  if (filePath.split('/').some((name) => ['', '.', '..', '.git'].includes(name))) {
    throw createRestError(422, 'path contains a malformed path component');
  }
  const headId = await git.getHeadId();
  const previousFile = headId ? await git.findEntry(headId, filePath) : undefined;
  if (previousFile && body.sha === undefined) {
    throw createRestError(422, 'Invalid request.\n\n"sha" wasn\'t supplied.');
  }
  if (previousFile && body.sha !== previousFile.objectId) {
    throw createRestError(409, `${filePath} does not match ${body.sha}`);
  }

  const commit = await git.tryCommitFiles(headId, body.message, { [filePath]: content });
  if (!commit) throw createRestError(409, `is at ${await git.getHeadId()} but expected ${headId}`);
  const file = await git.findEntry(commit.id, filePath);
  return createJsonReply(previousFile ? 200 : 201, {
    content: file && describeEntry(call, commit.id, file),
    commit: { sha: commit.id, ...describeGitCommit(call, commit) },
  });
}

function acceptsMediaType({ request }: RepositoryCall, type: 'raw' | 'object'): boolean {
  return new RegExp(`application/vnd\\.github(\\.v3)?\\.${type}`).test(
    request.headers.accept ?? '',
  );
}

function describeEntry(call: RepositoryCall, commitId: string, entry: TreeEntry): object {
  const { context, repository } = call;
  const { apiUrl, webUrl } = getRepositoryUrls(context.origin, repository);
  const encodedPath = entry.path.split('/').map(encodeURIComponent).join('/');
  const links = {
    self: `${apiUrl}/contents/${encodedPath}?ref=${commitId}`,
    git: `${apiUrl}/git/${entry.type}s/${entry.objectId}`,
    html: `${webUrl}/${entry.type}/${commitId}/${encodedPath}`,
  };
  const isFile = entry.type === 'blob';
  return {
    type: isFile ? 'file' : 'dir',
    name: path.posix.basename(entry.path),
    path: entry.path,
    sha: entry.objectId,
    size: entry.byteCount ?? 0,
    url: links.self,
    git_url: links.git,
    html_url: links.html,
    download_url: isFile
      ? context.urlSigner.createUrl(`/raw/${repository.id}/${commitId}/${encodedPath}`)
      : null,
    _links: links,
  };
}
