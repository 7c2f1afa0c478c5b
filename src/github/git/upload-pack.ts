import { strToU8 } from 'fflate';

import { concatBytes } from '../../domain/concat-bytes';
import { CodeHostError } from '../../domain/ports/code-host-error';
import { createInvalidResponseError } from '../create-invalid-response-error';
import { ByteReader } from './byte-reader';
import { assertObjectId } from './git-object';
import {
  decodePktText,
  DELIMITER_PACKET,
  encodePktLine,
  FLUSH_PACKET,
  readPktLine,
  SIDE_BAND,
} from './pkt-line';

// The messages of git's protocol version 2: https://git-scm.com/docs/protocol-v2

export function encodeListRefsRequest(refName: string): Uint8Array {
  return encodeCommand('ls-refs', [`ref-prefix ${refName}`]);
}

/** Returns null when `refName` does not exist. */
export async function parseListRefsResponse(
  body: Uint8Array,
  refName: string,
): Promise<string | null> {
  const reader = ByteReader.fromBytes(body);
  for (let line = await readLine(reader); line !== null; line = await readLine(reader)) {
    const [objectId = '', name] = line.split(' ');
    assertObjectId(objectId, 'invalidResponse');
    if (name === refName) return objectId;
  }
  return null;
}

/** The request by which a partial clone gets its missing blobs. */
export function encodeBlobFetchRequest(blobIds: string[]): Uint8Array {
  return encodeFetchCommand(blobIds, []);
}

/** Asks for a commit or tree with the trees below it, and no ancestor. */
export function encodeTreeFetchRequest(rootId: string): Uint8Array {
  return encodeFetchCommand([rootId], ['deepen 1']);
}

/** Skips to the pack in a fetch response, and returns a reader of the pack's bytes. */
export async function openFetchedPack(response: ByteReader): Promise<ByteReader> {
  let line = await readLine(response);
  while (line !== 'packfile') line = await readLine(response);

  return new ByteReader(async () => {
    const payload = await readPktLine(response);
    if (payload === null) return null;
    const data = payload.subarray(1);
    switch (payload[0]) {
      case SIDE_BAND.data:
        return data;
      case SIDE_BAND.progress:
        return new Uint8Array();
      case SIDE_BAND.error:
        throw new CodeHostError('server', `git-upload-pack failed: ${decodePktText(data)}`);
      default:
        throw createInvalidResponseError(`The fetch response uses side-band ${payload[0]}`);
    }
  });
}

function encodeFetchCommand(objectIds: string[], extraArguments: string[]): Uint8Array {
  for (const objectId of objectIds) assertObjectId(objectId, 'notFound');
  return encodeCommand('fetch', [
    'no-progress',
    'ofs-delta',
    // The filter does not apply to a blob that a `want` names.
    'filter blob:none',
    ...extraArguments,
    ...objectIds.map((objectId) => `want ${objectId}`),
    'done',
  ]);
}

function encodeCommand(command: string, commandArguments: string[]): Uint8Array {
  return concatBytes([
    encodePktLine(`command=${command}\n`),
    strToU8(DELIMITER_PACKET),
    ...commandArguments.map((argument) => encodePktLine(`${argument}\n`)),
    strToU8(FLUSH_PACKET),
  ]);
}

/** Returns null at the end of a section, and rejects for an error packet. */
async function readLine(reader: ByteReader): Promise<string | null> {
  const payload = await readPktLine(reader);
  if (payload === null) return null;
  const line = decodePktText(payload);
  if (!line.startsWith('ERR ')) return line;
  // The protocol has no error codes. This is git's text for an absent object.
  const kind = line.includes('not our ref') ? 'notFound' : 'server';
  throw new CodeHostError(kind, `git-upload-pack failed: ${line}`);
}
