import { hex } from '@scure/base';

import type { Cryptography } from '../../../src/domain/ports/cryptography';
import type { Services } from '../../../src/domain/ports/services';
import { SystemClock } from '../../../src/domain/system-clock';
import { GitHubCodeHost } from '../../../src/github/github-code-host';
import { ControllableBackgroundScheduler } from '../../stand-ins/controllable-background-scheduler';
import { PHONE_PATHS } from '../bridge/protocol';
import { BrowserSystemUi } from './browser-system-ui';
import { PhoneConnection } from './phone-connection';

const WEB_CRYPTOGRAPHY: Cryptography = {
  computeDigest: async (algorithm, bytes) =>
    hex.encode(new Uint8Array(await crypto.subtle.digest(algorithm, bytes.slice()))),
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};

export async function createPreviewServices(): Promise<Services> {
  const connection = new PhoneConnection(await openSocket(), location.origin);
  connection.setPhoneState(await connection.rpc.getPhoneState());
  document.addEventListener('visibilitychange', () =>
    connection.setPhoneState({ isInForeground: !document.hidden }),
  );

  const fileStore = connection.createFileStore();
  const sharedServices = { fileStore, clock: new SystemClock(), cryptography: WEB_CRYPTOGRAPHY };
  return {
    ...sharedServices,
    appLifecycle: connection.appLifecycle,
    backgroundScheduler: new ControllableBackgroundScheduler(),
    codeHost: new GitHubCodeHost({
      ...sharedServices,
      ...(await connection.rpc.getServerSettings()),
      httpTransport: connection.createHttpTransport(),
    }),
    imageProcessor: connection.createPort('imageProcessor'),
    mediaLibrary: connection.createMediaLibrary(),
    networkMonitor: connection.networkMonitor,
    secureStore: connection.createPort('secureStore'),
    systemUi: new BrowserSystemUi(fileStore, connection.rpc.grantPermission),
    openSqlConnection: (storage) => connection.openSqlConnection(storage),
  };
}

function openSocket(): Promise<WebSocket> {
  const socket = new WebSocket(`ws://${location.host}${PHONE_PATHS.rpc}`);
  socket.addEventListener('close', showDisconnectionNotice);
  return new Promise((resolve) => socket.addEventListener('open', () => resolve(socket)));
}

function showDisconnectionNotice(): void {
  const notice = document.createElement('dialog');
  notice.className = 'preview-notice';
  notice.textContent = 'The preview has stopped, or is open in another tab. Reload to continue.';
  document.body.append(notice);
  notice.showModal();
}
