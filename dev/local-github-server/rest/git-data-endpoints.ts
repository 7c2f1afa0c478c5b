import { createJsonReply, createNotFoundError, createRestError, type Reply } from '../http/reply';
import type { Commit } from '../state/bare-repository';
import { createPageReply } from './create-page-reply';
import { createRepositoryEndpoint, type RepositoryCall } from './create-repository-endpoint';
import { formatTimestamp, getRepositoryUrls } from './describe-account';
import type { RestEndpoint } from './rest-gateway';

export const GIT_DATA_ENDPOINTS: RestEndpoint[] = [
  createRepositoryEndpoint('GET', '/git/trees/*revision', getTree),
  createRepositoryEndpoint('GET', '/commits', listCommits),
];

export function describeGitCommit({ context, repository }: RepositoryCall, commit: Commit): object {
  const { apiUrl } = getRepositoryUrls(context.origin, repository);
  const author = {
    name: commit.authorName,
    email: commit.authorEmail,
    date: formatTimestamp(commit.committedAtMs),
  };
  return {
    url: `${apiUrl}/git/commits/${commit.id}`,
    message: commit.message,
    author,
    committer: author,
    tree: { sha: commit.treeId, url: `${apiUrl}/git/trees/${commit.treeId}` },
    comment_count: 0,
  };
}

async function getTree(call: RepositoryCall): Promise<Reply> {
  const { context, request, repository, git } = call;
  const revision = request.getParameter('revision');
  const treeId = await git.resolveRevision(revision, 'tree');
  if (!treeId && /^[0-9a-f]{40}$/.test(revision) && (await git.getHeadId()) !== null) {
    throw createRestError(422, 'Invalid object requested. SHA must identify a commit or a tree.');
  }
  if (!treeId) throw await createMissingRevisionError(call);

  // Any value of `recursive`, even "false", turns recursion on.
  const entries = await git.listTree(treeId, request.url.searchParams.has('recursive'));
  const { apiUrl } = getRepositoryUrls(context.origin, repository);
  return createJsonReply(200, {
    sha: treeId,
    url: `${apiUrl}/git/trees/${treeId}`,
    truncated: entries.length > context.limits.maxTreeEntries,
    tree: entries.slice(0, context.limits.maxTreeEntries).map((entry) => ({
      path: entry.path,
      mode: entry.mode,
      type: entry.type,
      sha: entry.objectId,
      size: entry.byteCount ?? undefined,
      url: `${apiUrl}/git/${entry.type}s/${entry.objectId}`,
    })),
  });
}

async function listCommits(call: RepositoryCall): Promise<Reply> {
  const { context, request, repository, git } = call;
  const { searchParams } = request.url;
  const commitId = await git.resolveRevision(searchParams.get('sha') ?? 'HEAD', 'commit');
  if (!commitId) throw await createMissingRevisionError(call);

  const commits = await git.listCommits(commitId, searchParams.get('path') ?? undefined);
  const { apiUrl, webUrl } = getRepositoryUrls(context.origin, repository);
  return createPageReply(request.url, commits, (commit) => ({
    sha: commit.id,
    node_id: `C_${commit.id}`,
    url: `${apiUrl}/commits/${commit.id}`,
    html_url: `${webUrl}/commit/${commit.id}`,
    comments_url: `${apiUrl}/commits/${commit.id}/comments`,
    commit: describeGitCommit(call, commit),
    author: null,
    committer: null,
    parents: commit.parentIds.map((sha) => ({ sha, url: `${apiUrl}/commits/${sha}` })),
  }));
}

async function createMissingRevisionError({ git }: RepositoryCall): Promise<Error> {
  const isEmpty = (await git.getHeadId()) === null;
  return isEmpty ? createRestError(409, 'Git Repository is empty.') : createNotFoundError();
}
