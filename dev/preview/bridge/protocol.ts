import type { SqlConnection } from '../../../src/database/sql-connection';
import type {
  HttpRequest,
  HttpResponse,
  HttpTransport,
} from '../../../src/domain/ports/http-transport';
import type { ConnectionType } from '../../../src/domain/ports/network-monitor';
import type { Services } from '../../../src/domain/ports/services';
import type { GitHubHosts } from '../../../src/github/github-hosts';

export const PHONE_PATHS = {
  rpc: '/phone/rpc',
  files: '/phone/files',
  images: '/phone/images',
  videos: '/phone/videos',
};

/** The port methods whose arguments and results cross the socket unchanged. */
export const REMOTE_METHODS = {
  fileStore: [
    'getByteCount',
    'readBytes',
    'writeBytes',
    'appendBytes',
    'appendFile',
    'overwriteBytes',
    'computeDigest',
    'moveFile',
    'deletePath',
    'getFreeByteCount',
  ],
  imageProcessor: ['encodeJpeg', 'encodeVideoFrame', 'computeThumbhash'],
  mediaLibrary: [
    'getPermission',
    'requestPermission',
    'presentLimitedPicker',
    'hasLocationAccess',
    'listAssets',
    'listAlbums',
    'copyOriginal',
    'copyEdit',
    'copyPairedVideo',
    'saveAsset',
  ],
  secureStore: ['getItem', 'setItem', 'deleteItem'],
} as const satisfies { [Port in keyof Services]?: readonly (keyof Services[Port])[] };

export type RemotePortName = keyof typeof REMOTE_METHODS;

export interface PhoneState {
  connectionType: ConnectionType;
  isInForeground: boolean;
}

export interface Transfer {
  id: number;
  operation: keyof HttpTransport;
  request: Omit<HttpRequest, 'signal' | 'onProgress'>;
  /** The `FileStore` path to upload or to download to; '' for `sendRequest`. */
  path: string;
}

/** What the page calls in the Node process. */
export interface PhoneFunctions {
  getServerSettings(): { hosts: GitHubHosts; clientId: string };
  getPhoneState(): Promise<PhoneState>;
  callPort(port: RemotePortName, method: string, parameters: unknown[]): unknown;
  /** Returns the connection's id. */
  openSqlConnection(storage: 'persistent' | 'memory'): Promise<number>;
  callSqlConnection(id: number, method: keyof SqlConnection, parameters: unknown[]): unknown;
  runTransfer(transfer: Transfer): Promise<HttpResponse>;
  abortTransfer(transferId: number): void;
  /** Stands in for the user allowing full access in the system's settings. */
  grantPermission(): void;
}

/** What the Node process calls in the page. None of them is answered. */
export interface PageFunctions {
  setPhoneState(state: Partial<PhoneState>): void;
  reportLibraryChange(): void;
  reportProgress(transferId: number, byteCount: number, totalByteCount: number | null): void;
}
