import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppRoot } from '../../src/screens/shell/app-root';
import { createAppOpener } from '../../src/screens/shell/create-app-opener';
import { createTestServices } from '../fakes/create-test-services';
import { createSignedInApp, createTestApp } from '../support/launch-app';
import { pressControl, renderWithServices } from './render-with-services';

describe('launch', () => {
  beforeEach(() => jest.useFakeTimers());

  test('asks for the latest version when the database cannot be migrated', async () => {
    const services = createTestServices();
    const connection = await services.openSqlConnection('persistent');
    await connection.executeScript('pragma user_version = 999');

    await render(<AppRoot openApp={createAppOpener(services)}>{null}</AppRoot>);

    expect(await screen.findByText(/Install the latest version/)).toBeOnTheScreen();
  });

  test('opens the app after "Try again"', async () => {
    const openApp = jest
      .fn()
      .mockRejectedValueOnce(new Error('Disk failure'))
      .mockResolvedValue(await createTestApp());
    await render(
      <AppRoot openApp={openApp}>
        <Text>Routes</Text>
      </AppRoot>,
    );

    await pressControl('Try again');

    expect(await screen.findByText('Routes')).toBeOnTheScreen();
  });

  test('gives the interface and the background task one app', async () => {
    const openApp = createAppOpener(createTestServices());

    const [firstApp, secondApp] = await Promise.all([openApp(), openApp()]);

    expect(secondApp).toBe(firstApp);
    await firstApp.close();
  });
});

test('leads from an unknown link to the Timeline', async () => {
  await renderWithServices(await createSignedInApp(), '/unknown');

  await pressControl('Go to your photos');

  expect(await screen.findByRole('heading', { name: 'Timeline' })).toBeOnTheScreen();
});

test('recovers from a rendering error after "Try again"', async () => {
  const app = await createSignedInApp();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const failingQuery = jest.spyOn(app.backup, 'queryFailedUploads').mockImplementation(() => {
    throw new Error('Rendering failure');
  });
  await renderWithServices(app, '/backup-status');
  await screen.findByText('Something went wrong');
  failingQuery.mockRestore();
  consoleError.mockRestore();

  await pressControl('Try again');

  expect(await screen.findByRole('heading', { name: 'Backup status' })).toBeOnTheScreen();
});
