import { ControllableAppLifecycle } from '../../dev/stand-ins/controllable-app-lifecycle';
import { ControllableBackgroundScheduler } from '../../dev/stand-ins/controllable-background-scheduler';
import { ControllableNetworkMonitor } from '../../dev/stand-ins/controllable-network-monitor';
import type { Services } from '../../src/domain/ports/services';
import { NodeCryptography } from '../../tools/node/node-cryptography';
import { FakeCodeHostServer } from './code-host/fake-code-host-server';
import { FakeClock } from './fake-clock';
import { FakeCodeHost } from './fake-code-host';
import { FakeImageProcessor } from './fake-image-processor';
import { FakeMediaLibrary } from './fake-media-library';
import { FakeSystemUi } from './fake-system-ui';
import { MemoryFileStore } from './memory-file-store';
import { MemorySecureStore } from './memory-secure-store';
import { MemorySqlStorage } from './memory-sql-storage';

export interface TestServices extends Services {
  appLifecycle: ControllableAppLifecycle;
  backgroundScheduler: ControllableBackgroundScheduler;
  clock: FakeClock;
  codeHost: FakeCodeHost;
  /** Pass it to another `createTestServices` call to add a second device. */
  codeHostServer: FakeCodeHostServer;
  fileStore: MemoryFileStore;
  mediaLibrary: FakeMediaLibrary;
  networkMonitor: ControllableNetworkMonitor;
  secureStore: MemorySecureStore;
  sqlStorage: MemorySqlStorage;
  systemUi: FakeSystemUi;
}

/** One phone. To relaunch the app, start it again with the same result. */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  const {
    clock = new FakeClock(),
    fileStore = new MemoryFileStore(),
    networkMonitor = new ControllableNetworkMonitor(),
    codeHostServer = overrides.codeHost?.server ?? new FakeCodeHostServer(clock),
    sqlStorage = new MemorySqlStorage(),
  } = overrides;
  return {
    appLifecycle: new ControllableAppLifecycle(),
    backgroundScheduler: new ControllableBackgroundScheduler(),
    clock,
    codeHost: new FakeCodeHost(codeHostServer, { clock, fileStore, networkMonitor }),
    codeHostServer,
    cryptography: new NodeCryptography(),
    fileStore,
    imageProcessor: new FakeImageProcessor(fileStore),
    mediaLibrary: new FakeMediaLibrary(fileStore, clock),
    networkMonitor,
    secureStore: new MemorySecureStore(),
    sqlStorage,
    systemUi: new FakeSystemUi(),
    openSqlConnection: (storage) => sqlStorage.openConnection(storage),
    ...overrides,
  };
}
