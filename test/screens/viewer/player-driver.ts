import { act } from '@testing-library/react-native';
import { createVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';

import type { TestApp } from '../../support/launch-app';
import { waitUntilSettled } from '../render-with-services';

/** expo-video's own mock of the native player. It keeps state, but emits no status or time. */
type MockPlayer = VideoPlayer & { source: { uri: string } };

let play: jest.SpyInstance;

beforeEach(() => {
  play = jest.spyOn(Object.getPrototypeOf(createVideoPlayer(null)), 'play');
});

afterEach(() => jest.restoreAllMocks());

export function getPlayer(): MockPlayer {
  return play.mock.contexts.at(-1);
}

export async function emitStatus(app: TestApp, status: VideoPlayerStatus): Promise<void> {
  await waitUntilSettled(app, () =>
    Object.assign(getPlayer(), { status }).emit('statusChange', { status }),
  );
}

export async function advancePlayback(currentTime: number): Promise<void> {
  await act(() =>
    Object.assign(getPlayer(), { currentTime }).emit('timeUpdate', { currentTime } as never),
  );
}

export async function failAttempts(app: TestApp, attemptCount: number): Promise<void> {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await emitStatus(app, 'error');
}
