import { getOutcome } from '../../../test/github/byte-inputs';
import { encodePktLine } from './pkt-line';
import { encodePushCommand, parsePushReport } from './receive-pack';

const REF_NAME = 'refs/heads/main';

function encodeSection(...lines: string[]): string {
  return `${lines.map((line) => Buffer.from(encodePktLine(line)).toString()).join('')}0000`;
}

function parseResponse(...packets: string[]) {
  return parsePushReport(Buffer.from(encodeSection(...packets)), REF_NAME);
}

test('creates a ref from the zero id', () => {
  const command = Buffer.from(encodePushCommand(REF_NAME, null, 'a'.repeat(40))).toString();

  expect(command).toMatch(/^[0-9a-f]{4}0{40} a{40} refs\/heads\/main\0.+0000$/);
});

test('accepts a report that is split across packets and keep-alives', async () => {
  const report = encodeSection('unpack ok\n', `ok ${REF_NAME}\n`);

  const result = await parseResponse('\x01', `\x01${report.slice(0, 6)}`, `\x01${report.slice(6)}`);

  expect(result.isAccepted).toBe(true);
});

test("returns the server's messages with a refusal", async () => {
  const report = encodeSection('unpack ok\n', `ng ${REF_NAME} pre-receive hook declined\n`);

  const result = await parseResponse('\x02error: GH001\n', `\x01${report}`);

  expect(result).toEqual({ isAccepted: false, text: expect.stringContaining('GH001') });
});

test.each([
  [
    'another ref',
    `\x01${encodeSection('unpack ok\n', 'ok refs/heads/other\n')}`,
    'invalidResponse',
  ],
  ['a truncated report', '\x01000eunpack ok\n', 'invalidResponse'],
  ['a fatal error', '\x03fatal: out of memory', 'server'],
])('leaves the outcome unknown after %s', async (_, packet, expectedKind) => {
  expect(await getOutcome(parseResponse(packet))).toBe(expectedKind);
});
