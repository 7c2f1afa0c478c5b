import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

import { createTextReply, ReplyError, type Reply } from '../http/reply';
import type { Route, ServerRequest } from '../http/route';
import { MINUTE_MS } from '../limits';
import type { ServerContext } from '../server-context';
import { runGit, streamGit, tryGit } from '../state/run-git';
import type { RepositoryRecord, User } from '../state/state-file';

type Service = 'upload-pack' | 'receive-pack';

const HOOKS_DIRECTORY = path.join(__dirname, '..', 'hooks');

/** Git's smart HTTP protocol, served by the installed git. */
export function createGitRoutes(context: ServerContext): Route[] {
  return [
    {
      method: 'GET',
      paths: ['/:owner/:name/info/refs'],
      handleRequest: (request) => advertiseRefs(context, request),
    },
    {
      method: 'POST',
      paths: ['/:owner/:name/git-upload-pack'],
      handleRequest: (request) => uploadPack(context, request),
    },
    {
      method: 'POST',
      paths: ['/:owner/:name/git-receive-pack'],
      handleRequest: (request) => receivePack(context, request),
    },
  ];
}

async function advertiseRefs(context: ServerContext, request: ServerRequest): Promise<Reply> {
  const service = request.url.searchParams.get('service')?.replace(/^git-/, '');
  if (service !== 'upload-pack' && service !== 'receive-pack') {
    throw createGitError(403, 'Please upgrade your git client.');
  }
  const repository = authorizeRequest(context, request, service);
  chargeRequest(context, repository, 'gitReadsPerMinute');

  const { directory } = context.repositories.openRecord(repository);
  const command = [service, '--stateless-rpc', '--advertise-refs', directory];
  const refs = await runGit(directory, command, { environment: getProtocolEnvironment(request) });
  const line = `# service=git-${service}\n`;
  const preamble = `${(line.length + 4).toString(16).padStart(4, '0')}${line}0000`;
  return createGitReply(`${service}-advertisement`, Buffer.concat([Buffer.from(preamble), refs]));
}

async function uploadPack(context: ServerContext, request: ServerRequest): Promise<Reply> {
  const repository = authorizeRequest(context, request, 'upload-pack');
  checkContentType(request, 'upload-pack');
  chargeRequest(context, repository, 'gitReadsPerMinute');

  const body = await buffer(request.readBody());
  const { directory } = context.repositories.openRecord(repository);
  const output = streamGit(directory, ['upload-pack', '--stateless-rpc', directory], {
    input: [request.headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body],
    environment: getProtocolEnvironment(request),
  });
  return createGitReply('upload-pack-result', output);
}

async function receivePack(context: ServerContext, request: ServerRequest): Promise<Reply> {
  const repository = authorizeRequest(context, request, 'receive-pack');
  checkContentType(request, 'receive-pack');
  chargeRequest(context, repository, 'pushesPerMinute');

  const { directory } = context.repositories.openRecord(repository);
  const command = [
    ...['-c', `core.hooksPath=${HOOKS_DIRECTORY}`],
    ...['-c', `receive.maxInputSize=${context.limits.maxPushByteCount}`],
    ...['receive-pack', '--stateless-rpc', directory],
  ];
  const { exitCode, output, errorOutput } = await tryGit(directory, command, {
    input: request.readBody(),
    environment: {
      ...getProtocolEnvironment(request),
      IS_OVER_QUOTA: String(repository.isOverQuota),
      MAX_BLOB_BYTE_COUNT: String(context.limits.maxBlobByteCount),
    },
  });
  // A rejected push is reported inside a 200 response. Only a malformed request has no report.
  if (exitCode !== 0 && output.length === 0) throw createGitError(400, errorOutput);
  return createGitReply('receive-pack-result', output);
}

function authorizeRequest(
  context: ServerContext,
  request: ServerRequest,
  service: Service,
): RepositoryRecord {
  const user = authenticateUser(context, request);
  const ownerLogin = request.getParameter('owner');
  const name = request.getParameter('name').replace(/\.git$/, '');
  const repository =
    context.repositories.findByName(ownerLogin, name) ??
    context.repositories.findByPreviousName(ownerLogin, name);
  if (repository?.owner.id !== user.id) throw createGitError(404, 'Repository not found.');
  if (repository.isBlocked) {
    throw createGitError(403, 'Access to this repository has been disabled by GitHub staff.');
  }
  if (repository.isArchived && service === 'receive-pack') {
    throw createGitError(403, 'This repository was archived so it is read-only.');
  }
  return repository;
}

/** Git endpoints accept the Basic scheme only, with the token as the password. */
function authenticateUser(context: ServerContext, request: ServerRequest): User {
  const [, credentials = ''] = /^basic (.+)$/i.exec(request.headers.authorization ?? '') ?? [];
  const [, token = ''] = Buffer.from(credentials, 'base64').toString().split(':');
  const user = context.authorization.findUser(token);
  if (user) return user;
  const headers = { 'www-authenticate': 'Basic realm="GitHub"' };
  throw new ReplyError(createTextReply(401, 'Invalid username or token.', headers));
}

function checkContentType(request: ServerRequest, service: Service): void {
  const expectedType = `application/x-git-${service}-request`;
  if (request.headers['content-type'] !== expectedType) {
    throw createGitError(415, `Expected Content-Type ${expectedType}`);
  }
}

/** GitHub only recommends these rates and documents no response, so 429 is an assumption. */
function chargeRequest(
  { rateLimiter, limits }: ServerContext,
  repository: RepositoryRecord,
  limitName: 'pushesPerMinute' | 'gitReadsPerMinute',
): void {
  const retryAfterSec = rateLimiter.chargeSlidingWindows([
    { key: `${limitName} ${repository.id}`, limit: limits[limitName], windowMs: MINUTE_MS },
  ]);
  if (retryAfterSec === null) return;
  const headers = { 'retry-after': String(retryAfterSec) };
  throw new ReplyError(createTextReply(429, 'Too many requests.', headers));
}

function getProtocolEnvironment(request: ServerRequest): Record<string, string> {
  return { GIT_PROTOCOL: String(request.headers['git-protocol'] ?? '') };
}

function createGitReply(messageType: string, body: Reply['body']): Reply {
  const headers = {
    'content-type': `application/x-git-${messageType}`,
    'cache-control': 'no-cache, max-age=0, must-revalidate',
  };
  return { status: 200, headers, body };
}

function createGitError(status: number, message: string): ReplyError {
  return new ReplyError(createTextReply(status, message));
}
