import { createDataView } from '../create-data-view';
import { BoxReader, findBox, FULL_BOX_HEADER_BYTE_COUNT } from './box-reader';
import type { BufferedFileReader } from './buffered-file-reader';
import type { MediaFormat } from './media-format';
import { readAscii } from './read-ascii';

const PNG_SIGNATURE_BYTE_COUNT = 8;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_ALPHA_FLAG = 0x04;
/** Length, type and checksum. */
const PNG_CHUNK_OVERHEAD_BYTE_COUNT = 12;
const MAX_PNG_CHUNK_COUNT = 256;
const WEBP_ALPHA_FLAG = 0x10;
const WEBP_ANIMATION_FLAG = 0x02;
const HEIF_ALPHA_PATTERN = /auxiliary:alpha|hevc:2015:auxid:1/;

async function isOpaqueStillPng(file: BufferedFileReader): Promise<boolean> {
  const [colorType = 0] = await file.readBytes(PNG_COLOR_TYPE_OFFSET, 1);
  if (colorType & PNG_ALPHA_FLAG) return false;
  let offset = PNG_SIGNATURE_BYTE_COUNT;
  for (let chunkIndex = 0; chunkIndex < MAX_PNG_CHUNK_COUNT; chunkIndex++) {
    const header = await file.readBytes(offset, 8);
    const type = readAscii(header, 4, 4);
    // Transparency (tRNS) and animation (acTL) are declared before the pixels (IDAT).
    if (type === 'IDAT') return true;
    if (type === 'tRNS' || type === 'acTL' || header.length < 8) return false;
    offset += createDataView(header).getUint32(0) + PNG_CHUNK_OVERHEAD_BYTE_COUNT;
  }
  return false;
}

async function isOpaqueStillWebp(file: BufferedFileReader): Promise<boolean> {
  const header = await file.readBytes(0, 25);
  const chunkType = readAscii(header, 12, 4);
  if (chunkType === 'VP8X') return !((header[20] ?? 0) & (WEBP_ALPHA_FLAG | WEBP_ANIMATION_FLAG));
  if (chunkType === 'VP8L') return !((header[24] ?? 0) & WEBP_ALPHA_FLAG);
  return chunkType === 'VP8 ';
}

async function isOpaqueStillHeif(file: BufferedFileReader): Promise<boolean> {
  const reader = new BoxReader(file);
  const rootBoxes = await reader.listChildren(reader.root);
  const isImageSequence = findBox(rootBoxes, 'moov') !== undefined;
  if (isImageSequence) return false;
  const meta = await reader.listChildren(findBox(rootBoxes, 'meta'), FULL_BOX_HEADER_BYTE_COUNT);
  const properties = await reader.findDescendant(findBox(meta, 'iprp'), 'ipco');
  for (const property of await reader.listChildren(properties)) {
    if (property.type !== 'auxC') continue;
    const payload = await reader.readPayload(property);
    if (HEIF_ALPHA_PATTERN.test(readAscii(payload, 0, payload.length))) return false;
  }
  return properties !== undefined;
}

/**
 * True only when the headers prove that a JPEG can represent the image. An alpha channel counts as
 * transparency, since only decoding could show it to be opaque. GIF and RAW files never qualify.
 */
export async function isOpaqueStillImage(
  file: BufferedFileReader,
  format: MediaFormat,
): Promise<boolean> {
  switch (format) {
    case 'jpg':
      return true;
    case 'png':
      return isOpaqueStillPng(file);
    case 'webp':
      return isOpaqueStillWebp(file);
    case 'heic':
    case 'avif':
      return isOpaqueStillHeif(file);
    default:
      return false;
  }
}
