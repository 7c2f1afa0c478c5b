export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegOptions {
  destinationPath: string;
  /** The output is never larger than its source. */
  maxLongEdge: number;
  /** From 0 to 1. */
  quality: number;
}

/** Paths are `FileStore` paths. Output is upright and has no metadata. */
export interface ImageProcessor {
  /** Returns the output's size, or null when the image cannot be decoded. */
  encodeJpeg(sourcePath: string, options: JpegOptions): Promise<ImageSize | null>;
  /** Encodes a frame of a video in the phone library. Returns null when it cannot be decoded. */
  encodeVideoFrame(assetId: string, options: JpegOptions): Promise<ImageSize | null>;
  /** The base64 thumbhash of a thumbnail. */
  computeThumbhash(thumbnailPath: string): Promise<string>;
}
