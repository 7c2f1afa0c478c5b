import { createReadStream } from 'node:fs';

import { createTextReply, type Reply, type ReplyHeaders } from '../http/reply';
import type { Route, ServerRequest } from '../http/route';
import type { ServerContext } from '../server-context';

/** What GitHub's asset host answers to an expired URL. */
const EXPIRED_ASSET_URL_STATUS = 618;

interface Download {
  byteCount: number;
  headers?: ReplyHeaders;
  /** `end` is inclusive. */
  readRange(start: number, end: number): AsyncIterable<Buffer>;
}

/** The routes of the download origin, which a signature authorizes instead of a token. */
export function createDownloadRoutes(context: ServerContext): Route[] {
  return [
    {
      method: 'GET',
      paths: ['/release-assets/:assetId'],
      handleRequest: (request) => downloadAsset(context, request),
    },
    {
      method: 'GET',
      paths: ['/raw/:repositoryId/:commitId/*path'],
      handleRequest: (request) => downloadFile(context, request),
    },
  ];
}

function downloadAsset({ urlSigner, releases }: ServerContext, request: ServerRequest): Reply {
  if (request.headers.authorization) {
    return createTextReply(400, 'Only one auth mechanism allowed');
  }
  const validity = urlSigner.verifyUrl(request.url);
  if (validity === 'expired') return createTextReply(EXPIRED_ASSET_URL_STATUS, 'jwt:expired');
  const asset = releases.findAsset(Number(request.getParameter('assetId')));
  if (validity === 'forged' || !asset) return createTextReply(404, 'Not Found');

  return createDownloadReply(request, {
    byteCount: asset.byteCount,
    headers: { 'content-disposition': `attachment; filename=${asset.name}` },
    async *readRange(start, end) {
      yield* createReadStream(releases.getAssetPath(asset.id), { start, end });
    },
  });
}

async function downloadFile(context: ServerContext, request: ServerRequest): Promise<Reply> {
  const repository = context.repositories.findById(Number(request.getParameter('repositoryId')));
  if (context.urlSigner.verifyUrl(request.url) !== 'valid' || !repository) {
    return createTextReply(404, 'Not Found');
  }
  const git = context.repositories.openRecord(repository);
  const entry = await git.findEntry(request.getParameter('commitId'), request.getParameter('path'));
  if (!entry || entry.byteCount === null) return createTextReply(404, 'Not Found');

  return createDownloadReply(request, {
    byteCount: entry.byteCount,
    async *readRange(start, end) {
      let offset = 0;
      for await (const chunk of git.streamBlob(entry.objectId)) {
        yield chunk.subarray(Math.max(start - offset, 0), end + 1 - offset);
        offset += chunk.length;
        if (offset > end) return;
      }
    },
  });
}

function createDownloadReply(request: ServerRequest, download: Download): Reply {
  const { byteCount } = download;
  const { range } = request.headers;
  const bounds = /^bytes=(\d+)-(\d*)$/.exec(range ?? 'bytes=0-');
  if (!bounds) return createTextReply(501, 'Suffix and multiple ranges are not supported');

  const start = Number(bounds[1]);
  const end = Math.min(bounds[2] ? Number(bounds[2]) : Infinity, byteCount - 1);
  if (range && start > end) {
    return createTextReply(416, 'Invalid range', { 'content-range': `bytes */${byteCount}` });
  }
  return {
    status: range ? 206 : 200,
    headers: {
      'accept-ranges': 'bytes',
      'access-control-allow-origin': '*',
      'content-type': 'application/octet-stream',
      'content-length': String(end + 1 - start),
      ...(range && { 'content-range': `bytes ${start}-${end}/${byteCount}` }),
      ...download.headers,
    },
    body: byteCount === 0 ? undefined : download.readRange(start, end),
  };
}
