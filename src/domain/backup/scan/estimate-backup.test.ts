import type { PhoneAsset } from '../../ports/media-library';
import { estimateByteCount } from './estimate-backup';

const PHOTO: PhoneAsset = {
  id: 'asset',
  fileName: 'IMG_0001.JPG',
  kind: 'photo',
  width: 4000,
  height: 3000,
  durationSec: null,
  createdAtMs: null,
  modifiedAtMs: 0,
  isLivePhoto: false,
};
const VIDEO: PhoneAsset = { ...PHOTO, kind: 'video', width: 1920, height: 1080, durationSec: 10 };

test.each([
  ['a photo from a camera', 3_000_000, PHOTO],
  ['a photo from a messenger', 268_800, { ...PHOTO, width: 1600, height: 1200 }],
  ['a video from a camera', 14_929_920, VIDEO],
  ['a video from a messenger', 1_843_200, { ...VIDEO, width: 1280, height: 720 }],
])('estimates %s at %i bytes', (_, expectedByteCount, asset) => {
  expect(estimateByteCount(asset, 'original')).toBe(expectedByteCount);
});
