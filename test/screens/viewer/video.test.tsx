import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { AUTO_HIDE_DELAY_MS } from '../../../src/screens/viewer/controls/use-controls-visibility';
import { STALL_TIMEOUT_MS } from '../../../src/screens/viewer/playback/playback';
import { MAX_STREAM_ATTEMPT_COUNT } from '../../../src/screens/viewer/playback/playback-source-loader';
import { createFakeVideo } from '../../fakes/create-fake-video';
import type { TestApp } from '../../support/launch-app';
import { pressControl, waitUntilSettled } from '../render-with-services';
import { advancePlayback, emitStatus, failAttempts, getPlayer } from './player-driver';
import {
  createPhotoOfDay,
  openItem,
  openSettledItem,
  performGesture,
  readSource,
  renderCloudLibrary,
  renderPhoneLibrary,
  runPageAction,
} from './viewer-driver';

const PHONE = { type: 'phone' } as const;
const CLOUD = { type: 'cloud' } as const;
const VIDEO_BYTES = Uint8Array.from(createFakeVideo({ durationMs: 60_000 }));
const VIDEO = { fileName: 'clip.mov', bytes: VIDEO_BYTES, durationSec: 60 };

async function startCloudVideo(): Promise<TestApp> {
  const app = await renderCloudLibrary([VIDEO, createPhotoOfDay(1)]);
  await openSettledItem(app, CLOUD);
  await emitStatus(app, 'readyToPlay');
  return app;
}

describe('controls', () => {
  test('plays a phone video when it opens', async () => {
    await openSettledItem(await renderPhoneLibrary([{ ...VIDEO, id: 'clip' }]), PHONE);

    expect(getPlayer()).toMatchObject({ playing: true, source: { uri: 'file:///library/clip' } });
  });

  test('waits for "Play" before streaming on cellular', async () => {
    const app = await renderCloudLibrary([VIDEO]);
    await waitUntilSettled(app, () => app.services.networkMonitor.setConnectionType('cellular'));

    await openSettledItem(app, CLOUD);

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    expect(app.services.codeHost.countOperations('getFileUrl')).toBe(0);
  });

  test.each([
    ['Pause', { playing: false }],
    ['Mute', { muted: true }],
  ])('"%s" reaches the player', async (label, expectedState) => {
    await startCloudVideo();

    await pressControl(label);

    expect(getPlayer()).toMatchObject(expectedState);
  });

  test('seeks to where the slider is dragged', async () => {
    await startCloudVideo();
    await fireEvent(screen.getByRole('slider'), 'layout', {
      nativeEvent: { layout: { width: 200 } },
    });

    await performGesture('time-slider-pan', { x: 100 });

    expect(getPlayer()).toMatchObject({
      currentTime: 30,
      playing: true,
      scrubbingModeOptions: { scrubbingModeEnabled: false },
    });
  });

  test('"Replay" restarts a finished video', async () => {
    await startCloudVideo();
    await advancePlayback(60);
    await act(() => getPlayer().emit('playToEnd'));

    await pressControl('Replay');

    expect(getPlayer()).toMatchObject({ currentTime: 0, playing: true });
  });

  test('stops when paging away', async () => {
    await startCloudVideo();

    await runPageAction('next');

    expect(getPlayer().playing).toBe(false);
  });

  test('pauses when the app leaves the foreground', async () => {
    const app = await startCloudVideo();

    await act(() => app.services.appLifecycle.setInForeground(false));

    expect(getPlayer().playing).toBe(false);
  });

  test.each([
    [false, 0],
    [true, 1],
  ])(
    'with screen reader %s, %d sliders remain after the auto-hide delay',
    async (isEnabled, expectedCount) => {
      jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValueOnce(isEnabled);
      await startCloudVideo();

      await act(() => jest.advanceTimersByTimeAsync(AUTO_HIDE_DELAY_MS));

      expect(screen.queryAllByRole('slider')).toHaveLength(expectedCount);
    },
  );
});

describe('streaming', () => {
  test('streams a cloud video from its signed URL', async () => {
    await startCloudVideo();

    expect(getPlayer()).toMatchObject({
      playing: true,
      source: { uri: expect.stringMatching(/signature=.*#\.mov$/) },
    });
  });

  test('continues from the same position when the signed URL expires', async () => {
    const app = await startCloudVideo();
    const expiredUri = getPlayer().source.uri;
    await advancePlayback(42);

    await emitStatus(app, 'error');

    expect(getPlayer().source.uri).not.toBe(expiredUri);
    expect(getPlayer()).toMatchObject({
      currentTime: 42,
      playing: true,
      source: { uri: expect.stringMatching(/signature=/) },
    });
  });

  test('renews the signed URL when buffering stalls', async () => {
    const app = await startCloudVideo();
    await emitStatus(app, 'loading');

    await waitUntilSettled(app, () => app.services.clock.advanceTime(STALL_TIMEOUT_MS));

    expect(app.services.codeHost.countOperations('getFileUrl')).toBe(2);
  });

  test('keeps streaming through any number of expiries while playback advances', async () => {
    const app = await startCloudVideo();

    for (let expiry = 1; expiry <= MAX_STREAM_ATTEMPT_COUNT + 1; expiry += 1) {
      await advancePlayback(expiry * 10);
      await emitStatus(app, 'error');
      await emitStatus(app, 'readyToPlay');
    }

    expect(getPlayer().source.uri).toMatch(/signature=/);
  });

  test('plays a downloaded file when the player refuses every stream', async () => {
    const app = await startCloudVideo();

    await failAttempts(app, MAX_STREAM_ATTEMPT_COUNT);

    expect(await readSource(app, getPlayer().source.uri)).toEqual(VIDEO_BYTES);
  });

  test('shows the progress of a video that can only be downloaded', async () => {
    const app = await renderCloudLibrary([VIDEO]);
    jest.spyOn(app.library.mediaSources, 'getVideoStream').mockResolvedValue(null);
    jest
      .spyOn(app.library.mediaSources, 'downloadVideo')
      .mockImplementation((_, { onProgress }) => {
        onProgress?.(12_000_000, 48_000_000);
        return new Promise(() => {});
      });

    await openItem(app, CLOUD);

    expect(await screen.findByText('12 of 48 MB')).toBeOnTheScreen();
  });

  test('"Cancel" returns from the download to the play button', async () => {
    const app = await renderCloudLibrary([VIDEO]);
    jest.spyOn(app.library.mediaSources, 'getVideoStream').mockResolvedValue(null);
    const downloadVideo = jest
      .spyOn(app.library.mediaSources, 'downloadVideo')
      .mockReturnValue(new Promise(() => {}));
    await openItem(app, CLOUD);

    await pressControl('Cancel');

    expect(downloadVideo.mock.calls[0][1].signal?.aborted).toBe(true);
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('shows an error when the downloaded file is refused too', async () => {
    const app = await startCloudVideo();

    await failAttempts(app, MAX_STREAM_ATTEMPT_COUNT + 1);

    expect(screen.getByText("Couldn't play this video")).toBeOnTheScreen();
  });

  test('plays after "Try again"', async () => {
    const app = await startCloudVideo();
    await failAttempts(app, MAX_STREAM_ATTEMPT_COUNT + 1);

    await pressControl('Try again');
    await waitUntilSettled(app);
    await emitStatus(app, 'readyToPlay');

    expect(screen.getByRole('button', { name: 'Pause', busy: false })).toBeOnTheScreen();
  });

  test('shows a preview while offline', async () => {
    const app = await renderCloudLibrary([VIDEO]);
    await waitUntilSettled(app, () => app.services.networkMonitor.setConnectionType('offline'));

    await openItem(app, CLOUD);

    expect(await screen.findByText('Offline. Showing a preview.')).toBeOnTheScreen();
  });
});

describe('Live Photo', () => {
  test('plays the motion from the phone', async () => {
    const app = await renderPhoneLibrary([{ pairedVideo: VIDEO_BYTES }]);
    await openSettledItem(app, PHONE);

    await pressControl('Live');
    await waitUntilSettled(app);

    expect(await readSource(app, getPlayer().source.uri)).toEqual(VIDEO_BYTES);
  });

  test('streams the motion from the cloud', async () => {
    await openSettledItem(await renderCloudLibrary([{ pairedVideo: VIDEO_BYTES }]), CLOUD);

    await pressControl('Live');

    await waitFor(() =>
      expect(getPlayer()).toMatchObject({
        playing: true,
        source: { uri: expect.stringMatching(/#\.mov$/) },
      }),
    );
  });

  test('explains why the motion cannot play', async () => {
    const app = await renderCloudLibrary([{ pairedVideo: VIDEO_BYTES }]);
    await openSettledItem(app, CLOUD);
    await waitUntilSettled(app, () => app.services.networkMonitor.setConnectionType('offline'));

    await pressControl('Live');

    expect(await screen.findByText("Can't reach GitHub. Check your connection.")).toBeOnTheScreen();
  });
});
