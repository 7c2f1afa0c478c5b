import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from './domain/ports/services';
import { AppRoot } from './screens/shell/app-root';
import { createAppOpener } from './screens/shell/create-app-opener';

/**
 * Registers the interface and the background task, which share one app. Call it while the entry
 * module loads: the system can run the task without ever mounting the interface.
 */
export function registerApp(services: Services): void {
  const openApp = createAppOpener(services);

  services.backgroundScheduler.defineTask(async (signal) => {
    const app = await openApp();
    await app.runBackgroundBackup(signal);
  });

  function Root(): ReactElement {
    return (
      <AppRoot openApp={openApp}>
        <ExpoRoot context={require.context('./app', true, /\.tsx$/)} />
      </AppRoot>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(Root);
}
