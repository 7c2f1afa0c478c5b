import { setImmediate } from 'node:timers/promises';

import { shareAsync } from 'expo-sharing';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { getCacheFile } from '../files/cache-files';
import { ExpoSystemUi } from './expo-system-ui';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/fakes/expo/fake-expo-file-system'),
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ dismissBrowser: jest.fn(), openBrowserAsync: jest.fn() }));

const PAGE_URL = 'https://host.test/login/device';
const systemUi = new ExpoSystemUi();

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  jest.mocked(dismissBrowser).mockReset();
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('resolves openBrowser while the browser is still open', async () => {
    jest.mocked(openBrowserAsync).mockReturnValue(new Promise(() => undefined));

    await expect(systemUi.openBrowser(PAGE_URL)).resolves.toBeUndefined();
  });

  test('accepts closeBrowser when no browser is open', async () => {
    jest.mocked(dismissBrowser).mockRejectedValue(new Error('There is no browser to dismiss'));

    await expect(systemUi.closeBrowser()).resolves.toBeUndefined();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('rejects openBrowser when the phone has no browser', async () => {
    jest.mocked(openBrowserAsync).mockRejectedValue(new Error('No matching browser activity'));

    await expect(systemUi.openBrowser(PAGE_URL)).rejects.toThrow('No matching browser');
  });

  test('accepts closeBrowser although dismissBrowser returns no promise', async () => {
    await expect(systemUi.closeBrowser()).resolves.toBeUndefined();
  });
});

test('shares every file in order', async () => {
  await systemUi.shareFiles(['first.jpg', 'second.jpg']);

  const sharedUris = jest.mocked(shareAsync).mock.calls.map(([uri]) => uri);
  expect(sharedUris).toEqual([getCacheFile('first.jpg').uri, getCacheFile('second.jpg').uri]);
});

test('opens no second share sheet while the first is open', async () => {
  jest.mocked(shareAsync).mockReturnValue(new Promise(() => undefined));

  void systemUi.shareFiles(['first.jpg', 'second.jpg']);
  await setImmediate();

  expect(shareAsync).toHaveBeenCalledTimes(1);
});
