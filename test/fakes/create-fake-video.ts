interface FakeVideoOptions {
  brand?: string;
  width?: number;
  height?: number;
  isRotated?: boolean;
  durationMs?: number;
  /** The movie header's value: seconds since 1904. */
  createdAtSec?: number;
  /** Apple's ISO 8601 creation date. */
  creationDate?: string;
  has64BitFields?: boolean;
}

const FIXED_POINT_ONE = 0x10000;

function encodeIntegers(...values: number[]): Buffer {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value >>> 0, index * 4));
  return bytes;
}

export function createBox(type: string, ...parts: (Uint8Array | string)[]): Buffer {
  const payload = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([encodeIntegers(payload.length + 8), Buffer.from(type, 'latin1'), payload]);
}

function createMetadataBox(creationDate: string): Buffer {
  const keys = ['make', 'creationdate'].map((key) =>
    createBox('mdta', `com.apple.quicktime.${key}`),
  );
  const items = ['Apple', creationDate].map((value, index) =>
    createBox(
      String.fromCharCode(0, 0, 0, index + 1),
      createBox('data', encodeIntegers(1, 0), value),
    ),
  );
  return createBox(
    'meta',
    createBox('keys', encodeIntegers(0, keys.length), ...keys),
    createBox('ilst', ...items),
  );
}

/** A `moov` box with an audio track, then a video track. */
export function createMovieBox({
  width = 1920,
  height = 1080,
  isRotated = false,
  durationMs = 12_000,
  createdAtSec = 0,
  creationDate,
  has64BitFields = false,
}: FakeVideoOptions = {}): Buffer {
  const version = has64BitFields ? 1 << 24 : 0;
  const widen = (value: number): number[] =>
    has64BitFields ? [Math.floor(value / 2 ** 32), value] : [value];
  const commonFields = [version, ...widen(createdAtSec), ...widen(0)];
  const [cosine, sine] = isRotated ? [0, FIXED_POINT_ONE] : [FIXED_POINT_ONE, 0];
  const matrix = [cosine, sine, 0, -sine, cosine, 0, 0, 0, 1 << 30];
  const createTrack = (handler: string, ...size: number[]): Buffer =>
    createBox(
      'trak',
      createBox(
        'tkhd',
        encodeIntegers(...commonFields, 1, 0, ...widen(durationMs), 0, 0, 0, 0, ...matrix),
        encodeIntegers(...size.map((length) => length * FIXED_POINT_ONE)),
      ),
      createBox('mdia', createBox('hdlr', encodeIntegers(0, 0), handler)),
    );
  return createBox(
    'moov',
    createBox('mvhd', encodeIntegers(...commonFields, 1000, ...widen(durationMs))),
    createTrack('soun', 0, 0),
    createTrack('vide', width, height),
    creationDate ? createMetadataBox(creationDate) : '',
  );
}

/** A QuickTime or MP4 container with valid metadata and no playable samples. */
export function createFakeVideo(options: FakeVideoOptions = {}): Uint8Array {
  const fileType = createBox('ftyp', options.brand ?? 'qt  ', encodeIntegers(0));
  const samples = createBox('mdat', 'samples');
  return new Uint8Array(Buffer.concat([fileType, samples, createMovieBox(options)]));
}
