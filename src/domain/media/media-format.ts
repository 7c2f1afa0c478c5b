import { readAscii } from './read-ascii';

const CONTENT_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  gif: 'image/gif',
  webp: 'image/webp',
  heic: 'image/heic',
  avif: 'image/avif',
  tif: 'image/tiff',
  dng: 'image/x-adobe-dng',
  cr3: 'image/x-canon-cr3',
  mov: 'video/quicktime',
  mp4: 'video/mp4',
  '3gp': 'video/3gpp',
  webm: 'video/webm',
  mkv: 'video/x-matroska',
  avi: 'video/x-msvideo',
} as const;

/** Each format is named by its usual extension. */
export type MediaFormat = keyof typeof CONTENT_TYPES;

interface FileType {
  extension: string;
  contentType: string;
}

export const SIGNATURE_BYTE_COUNT = 64;

const SIGNATURES: [RegExp, MediaFormat][] = [
  [/^\xff\xd8\xff/, 'jpg'],
  [/^\x89PNG\r\n/, 'png'],
  [/^GIF8[79]a/, 'gif'],
  [/^RIFF[^]{4}WEBP/, 'webp'],
  [/^RIFF[^]{4}AVI /, 'avi'],
  [/^(II\*\0|MM\0\*)/, 'tif'],
  [/^\x1a\x45\xdf\xa3[^]*webm/, 'webm'],
  [/^\x1a\x45\xdf\xa3/, 'mkv'],
  // ISO base media files, by major or compatible brand. The generic brands come last.
  [/^[^]{4}ftyp([^]{4})*avi[fs]/, 'avif'],
  [/^[^]{4}ftyp(hei[cxms]|hev[cxms]|mif1|msf1)/, 'heic'],
  [/^[^]{4}ftypcrx /, 'cr3'],
  [/^[^]{4}ftypqt {2}/, 'mov'],
  [/^[^]{4}ftyp3g/, '3gp'],
  [/^[^]{4}ftyp/, 'mp4'],
  [/^[^]{4}(moov|mdat|wide)/, 'mov'],
];

/** RAW formats with a plain TIFF signature, which only the file name distinguishes. */
const TIFF_BASED_EXTENSIONS = ['3fr', 'arw', 'cr2', 'erf', 'iiq', 'nef', 'nrw', 'pef', 'srw'];

/** `header` is the file's first `SIGNATURE_BYTE_COUNT` bytes. */
export function detectMediaFormat(header: Uint8Array): MediaFormat | null {
  const text = readAscii(header, 0, SIGNATURE_BYTE_COUNT);
  return SIGNATURES.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}

/** `fileName` decides only what `format` leaves open. The extension is safe in any path or URL. */
export function getFileType(format: MediaFormat | null, fileName: string): FileType {
  const nameExtension = /\.([a-z0-9]{1,8})$/.exec(fileName.toLowerCase())?.[1] ?? 'bin';
  if (format === null || (format === 'tif' && TIFF_BASED_EXTENSIONS.includes(nameExtension))) {
    return { extension: nameExtension, contentType: 'application/octet-stream' };
  }
  return { extension: format, contentType: CONTENT_TYPES[format] };
}
