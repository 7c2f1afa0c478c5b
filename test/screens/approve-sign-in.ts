import { screen } from '@testing-library/react-native';

import type { TestApp } from '../support/launch-app';
import { waitUntilSettled } from './render-with-services';

export const USER_CODE_PATTERN = /^WDJB-\d+$/;
export const POLL_INTERVAL_MS = 5_000;

/** Approves the code that is on screen, and lets the app poll once. */
export async function approveSignIn(app: TestApp): Promise<void> {
  await screen.findByText(USER_CODE_PATTERN);
  app.services.codeHostServer.approveDeviceCode();
  await waitUntilSettled(app, () => app.services.clock.advanceTime(POLL_INTERVAL_MS));
}
