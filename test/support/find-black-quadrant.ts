import sharp from 'sharp';

/** The black quadrant of `createTestImage` as displayed: 0 is top left, 3 is bottom right. */
export async function findBlackQuadrant(image: Uint8Array | string): Promise<number> {
  const quadrants = sharp(image, { autoOrient: true }).resize(2, 2, { fit: 'fill' });
  const pixels = await quadrants.greyscale().raw().toBuffer();
  return pixels.indexOf(Math.min(...pixels));
}
