import { Z_NO_FLUSH, Z_OK, Z_STREAM_END, zlibInflate, zlibInflateInit2, ZStream } from 'pako';

import { createInvalidResponseError } from '../create-invalid-response-error';
import type { ByteReader } from './byte-reader';
import type { ContentSink } from './object-file';

const ZLIB_HEADER_BYTE_COUNT = 2;
const ZLIB_TRAILER_BYTE_COUNT = 4;
/** A negative window size selects raw deflate. */
const RAW_WINDOW_BITS = -15;
const OUTPUT_CHUNK_BYTE_COUNT = 64 * 1024;

/**
 * Inflates the zlib stream of one pack entry, which must hold `byteCount` bytes, and leaves `pack`
 * at the next entry. A pack has no compressed lengths, so this needs pako: fflate does not report
 * where a stream ends. The Adler-32 is skipped, since it is slow and the object id covers the
 * bytes.
 */
export async function inflateEntry(
  pack: ByteReader,
  byteCount: number,
  sink: ContentSink,
): Promise<void> {
  const { offset } = pack;
  await pack.readBytes(ZLIB_HEADER_BYTE_COUNT);
  const stream = new ZStream();
  zlibInflateInit2(stream, RAW_WINDOW_BITS);
  // One spare byte makes a stream that is too long overrun `byteCount`.
  const output = new Uint8Array(Math.min(byteCount + 1, OUTPUT_CHUNK_BYTE_COUNT));
  stream.output = output;

  let status: number = Z_OK;
  while (status === Z_OK && stream.total_out <= byteCount) {
    stream.input = await pack.peekChunk();
    stream.next_in = 0;
    stream.avail_in = stream.input.length;
    stream.next_out = 0;
    stream.avail_out = output.length;
    status = zlibInflate(stream, Z_NO_FLUSH);
    pack.consume(stream.next_in);
    await sink(output.slice(0, stream.next_out));
  }
  if (status !== Z_STREAM_END || stream.total_out !== byteCount) {
    throw createInvalidResponseError(
      `The zlib stream at offset ${offset} does not inflate to ${byteCount} bytes`,
    );
  }
  await pack.readBytes(ZLIB_TRAILER_BYTE_COUNT);
}
