import { trimToSegmentLimit } from './trim-to-segment-limit';

test.each([
  ['jpg', '\xff\xd8', 0xff],
  ['jpg', '\xff\xd8', 0x00],
  ['png', '\x89PNG\r\n\x1a\n', 0x00],
  ['webp', 'RIFF\xff\xff\xff\x0fWEBP', 0x00],
] as const)(
  'keeps under 16 KB of a %s file that is filled after %j with %d',
  (format, header, fill) => {
    const bytes = Buffer.alloc(4_000_000, fill);
    bytes.write(header, 'latin1');

    expect(trimToSegmentLimit(bytes, format).length).toBeLessThan(16_384);
  },
);
