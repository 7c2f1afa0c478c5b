import type { Clock } from '../ports/clock';
import type { PhoneAsset } from '../ports/media-library';
import type { CaptureTime } from './capture-time';

/** The capture time of `asset` from its listing alone, without reading the file. */
export declare function resolveCaptureTime(asset: PhoneAsset, clock: Clock): CaptureTime;
