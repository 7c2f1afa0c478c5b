import { strFromU8, strToU8 } from 'fflate';

import { concatBytes } from '../../domain/concat-bytes';
import { CodeHostError } from '../../domain/ports/code-host-error';
import { createInvalidResponseError } from '../create-invalid-response-error';
import { ByteReader } from './byte-reader';
import { decodePktText, encodePktLine, FLUSH_PACKET, readPktSection, SIDE_BAND } from './pkt-line';

// The messages of a push: https://git-scm.com/docs/pack-protocol#_pushing_data_to_a_server

const ZERO_OBJECT_ID = '0'.repeat(40);
/** The side-band carries the reason for a refusal, and keep-alive packets during processing. */
const CAPABILITIES = 'report-status side-band-64k quiet';

interface PushReport {
  isAccepted: boolean;
  /** The server's messages and status lines. */
  text: string;
}

/** The part of the request that precedes the pack. A null `oldId` creates the ref. */
export function encodePushCommand(
  refName: string,
  oldId: string | null,
  newId: string,
): Uint8Array {
  const command = `${oldId ?? ZERO_OBJECT_ID} ${newId} ${refName}\0${CAPABILITIES}`;
  return concatBytes([encodePktLine(command), strToU8(FLUSH_PACKET)]);
}

/** Rejects when the response does not state the outcome for `refName`, which is then unknown. */
export async function parsePushReport(body: Uint8Array, refName: string): Promise<PushReport> {
  const payloads = await readPktSection(ByteReader.fromBytes(body));
  const readBand = (band: number): Uint8Array =>
    concatBytes(payloads.filter((payload) => payload[0] === band).map((data) => data.subarray(1)));

  const report = readBand(SIDE_BAND.data);
  const messages = strFromU8(readBand(SIDE_BAND.progress)) + strFromU8(readBand(SIDE_BAND.error));
  if (report.length === 0) {
    throw new CodeHostError('server', `git-receive-pack sent no report: ${messages}`);
  }

  const lines = (await readPktSection(ByteReader.fromBytes(report))).map(decodePktText);
  const isAccepted = lines.includes('unpack ok') && lines.includes(`ok ${refName}`);
  if (!isAccepted && !lines.some((line) => line.startsWith(`ng ${refName} `))) {
    throw createInvalidResponseError(`The push report has no status for ${refName}`);
  }
  return { isAccepted, text: [messages, ...lines].join('\n') };
}
