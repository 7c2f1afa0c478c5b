import type { SqlConnection } from '../../database/sql-connection';
import type { AppLifecycle } from './app-lifecycle';
import type { BackgroundScheduler } from './background-scheduler';
import type { Clock } from './clock';
import type { CodeHost } from './code-host';
import type { Cryptography } from './cryptography';
import type { FileStore } from './file-store';
import type { ImageProcessor } from './image-processor';
import type { MediaLibrary } from './media-library';
import type { NetworkMonitor } from './network-monitor';
import type { SecureStore } from './secure-store';
import type { SystemUi } from './system-ui';

/** Everything outside the app's own logic. An entry point builds it and passes it in. */
export interface Services {
  appLifecycle: AppLifecycle;
  backgroundScheduler: BackgroundScheduler;
  clock: Clock;
  codeHost: CodeHost;
  cryptography: Cryptography;
  fileStore: FileStore;
  imageProcessor: ImageProcessor;
  mediaLibrary: MediaLibrary;
  networkMonitor: NetworkMonitor;
  secureStore: SecureStore;
  systemUi: SystemUi;
  /** `persistent` is this phone's one database; each `memory` connection is a new, empty one. */
  openSqlConnection(storage: 'persistent' | 'memory'): Promise<SqlConnection>;
}
