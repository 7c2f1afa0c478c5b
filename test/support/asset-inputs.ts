import { createFakeJpeg } from '../fakes/create-fake-jpeg';
import type { FakeAssetInput } from '../fakes/fake-media-library';

/** `IMG_0.JPG` is the oldest. */
export function createPhotoInputs(count: number): FakeAssetInput[] {
  return Array.from({ length: count }, (_, index) => ({
    fileName: `IMG_${index}.JPG`,
    createdAtMs: Date.parse('2025-03-04T10:00:00Z') + index * 60_000,
  }));
}

export function createPhotoInput(fileName: string, byteCount: number): FakeAssetInput {
  return { fileName, bytes: createFakeJpeg({ seed: fileName, byteCount }) };
}
