import * as fc from 'fast-check';

import { createChunkedReader, getOutcome } from '../../../test/github/byte-inputs';
import { ByteReader } from './byte-reader';
import { encodePktLine, FLUSH_PACKET, MAX_PKT_LINE_BYTE_COUNT, readPktSection } from './pkt-line';

const textsArbitrary = fc.array(fc.string({ unit: 'binary' }));

function encodeSection(texts: string[]): Buffer {
  return Buffer.concat([...texts.map(encodePktLine), Buffer.from(FLUSH_PACKET)]);
}

test.each([
  ['a\n', '0006a\n'],
  ['', '0004'],
  ['é', '0006é'],
])('encodes %j as %j', (text, expectedLine) => {
  expect(Buffer.from(encodePktLine(text)).toString()).toBe(expectedLine);
});

test('refuses to encode a line over the limit', () => {
  expect(() => encodePktLine('a'.repeat(MAX_PKT_LINE_BYTE_COUNT - 3))).toThrow(RangeError);
});

test('reads the lines that it encoded, in chunks of any size', () =>
  fc.assert(
    fc.asyncProperty(textsArbitrary, fc.integer({ min: 1, max: 64 }), async (texts, chunkSize) => {
      const payloads = await readPktSection(createChunkedReader(encodeSection(texts), chunkSize));

      expect(payloads.map((payload) => Buffer.from(payload).toString())).toEqual(texts);
    }),
  ));

test('rejects a section that is truncated anywhere', () =>
  fc.assert(
    fc.asyncProperty(textsArbitrary, fc.nat(), async (texts, position) => {
      const section = encodeSection(texts);
      const reader = ByteReader.fromBytes(section.subarray(0, position % section.length));

      expect(await getOutcome(readPktSection(reader))).toBe('invalidResponse');
    }),
  ));

test.each(['0003', 'fff1', '-001', '00 8', '<htm'])('rejects the length %j', async (prefix) => {
  const reader = ByteReader.fromBytes(Buffer.from(prefix.padEnd(70_000, '0')));

  expect(await getOutcome(readPktSection(reader))).toBe('invalidResponse');
});
