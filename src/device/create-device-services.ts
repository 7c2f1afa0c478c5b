import { Platform } from 'react-native';

import type { HttpTransport } from '../domain/ports/http-transport';
import type { Services } from '../domain/ports/services';
import { ExpoFileStore } from './files/expo-file-store';
import { AndroidMediaLibrary } from './media/android-media-library';
import { ExpoImageProcessor } from './media/expo-image-processor';
import { IosMediaLibrary } from './media/ios-media-library';
import { ExpoHttpTransport } from './network/expo-http-transport';
import { NetInfoNetworkMonitor } from './network/net-info-network-monitor';
import { openExpoSqlConnection } from './open-expo-sql-connection';
import { DeviceClock } from './system/device-clock';
import { ExpoAppLifecycle } from './system/expo-app-lifecycle';
import { ExpoBackgroundScheduler } from './system/expo-background-scheduler';
import { ExpoCryptography } from './system/expo-cryptography';
import { ExpoSecureStore } from './system/expo-secure-store';
import { ExpoSystemUi } from './system/expo-system-ui';

/** Every service that the phone provides, and the transport that a code host needs. */
interface DeviceServices extends Omit<Services, 'codeHost'> {
  httpTransport: HttpTransport;
}

export function createDeviceServices(): DeviceServices {
  const clock = new DeviceClock();
  const fileStore = new ExpoFileStore();
  return {
    appLifecycle: new ExpoAppLifecycle(),
    backgroundScheduler: new ExpoBackgroundScheduler(clock),
    clock,
    cryptography: new ExpoCryptography(),
    fileStore,
    httpTransport: new ExpoHttpTransport(fileStore),
    imageProcessor: new ExpoImageProcessor(fileStore),
    mediaLibrary:
      Platform.OS === 'ios' ? new IosMediaLibrary(clock) : new AndroidMediaLibrary(clock),
    networkMonitor: new NetInfoNetworkMonitor(),
    openSqlConnection: openExpoSqlConnection,
    secureStore: new ExpoSecureStore(),
    systemUi: new ExpoSystemUi(),
  };
}
