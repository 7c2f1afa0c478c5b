import { getOutcome } from '../../../test/github/byte-inputs';
import { ByteReader } from './byte-reader';
import { encodePktLine, FLUSH_PACKET } from './pkt-line';
import { encodeBlobFetchRequest, openFetchedPack, parseListRefsResponse } from './upload-pack';

const REF_NAME = 'refs/heads/main';

function encodeResponse(...lines: string[]): Buffer {
  return Buffer.concat([...lines.map(encodePktLine), Buffer.from(FLUSH_PACKET)]);
}

async function readPackStart(...lines: string[]): Promise<string> {
  const pack = await openFetchedPack(ByteReader.fromBytes(encodeResponse(...lines)));
  return Buffer.from(await pack.readBytes(4)).toString();
}

test('ignores a ref whose name only starts with the requested one', async () => {
  const response = encodeResponse(`${'a'.repeat(40)} ${REF_NAME}-old\n`);

  expect(await parseListRefsResponse(response, REF_NAME)).toBeNull();
});

test('does not take an empty response for a missing ref', async () => {
  const parsing = parseListRefsResponse(new Uint8Array(), REF_NAME);

  expect(await getOutcome(parsing)).toBe('invalidResponse');
});

test('refuses an object id that could inject a protocol line', () => {
  expect(() => encodeBlobFetchRequest([`${'a'.repeat(40)}\ndone`])).toThrow(
    'not a SHA-1 object id',
  );
});

test('joins the data packets of a pack and skips progress', async () => {
  expect(await readPackStart('packfile\n', '\x01PA', '\x02Counting', '\x01', '\x01CK')).toBe(
    'PACK',
  );
});

test.each([
  [['ERR upload-pack: not our ref'], 'notFound'],
  [['ERR temporarily unavailable'], 'server'],
  [['packfile\n', '\x03fatal'], 'server'],
  [['packfile\n', '\x09'], 'invalidResponse'],
  [['acknowledgments\n'], 'invalidResponse'],
])('rejects the fetch response %j with %s', async (lines, expectedKind) => {
  expect(await getOutcome(readPackStart(...lines))).toBe(expectedKind);
});
