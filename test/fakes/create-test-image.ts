import sharp, { type Sharp } from 'sharp';

export const CAMERA_EXIF = {
  IFD0: { Make: 'Canon', Model: 'EOS R6' },
  IFD2: { DateTimeOriginal: '2024:03:31 21:15:07', OffsetTimeOriginal: '-07:00' },
  IFD3: {
    GPSLatitudeRef: 'S',
    GPSLatitude: '33/1 51/1 2448/100',
    GPSLongitudeRef: 'W',
    GPSLongitude: '70/1 39/1 0/1',
  },
};

/** Real pixels: black in the top left quadrant, white elsewhere. */
export function createTestImage(width = 60, height = 40): Sharp {
  const pixels = Buffer.alloc(width * height * 3, 255);
  for (let row = 0; row < height / 2; row++) {
    pixels.fill(0, row * width * 3, (row * width + width / 2) * 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}
