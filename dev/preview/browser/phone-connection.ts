import { createBirpc, type BirpcReturn } from 'birpc';

import type { SqlConnection } from '../../../src/database/sql-connection';
import { throwIfAborted } from '../../../src/domain/ports/abort-error';
import type { FileStore } from '../../../src/domain/ports/file-store';
import type {
  HttpRequest,
  HttpResponse,
  HttpTransport,
} from '../../../src/domain/ports/http-transport';
import type { MediaLibrary } from '../../../src/domain/ports/media-library';
import type { Services } from '../../../src/domain/ports/services';
import { ControllableAppLifecycle } from '../../stand-ins/controllable-app-lifecycle';
import { ControllableNetworkMonitor } from '../../stand-ins/controllable-network-monitor';
import { MESSAGE_CODEC } from '../bridge/message-codec';
import {
  PHONE_PATHS,
  REMOTE_METHODS,
  type PageFunctions,
  type PhoneFunctions,
  type PhoneState,
  type RemotePortName,
} from '../bridge/protocol';

type RemotePort<Port extends RemotePortName> = Pick<
  Services[Port],
  (typeof REMOTE_METHODS)[Port][number] & keyof Services[Port]
>;

/** The page's end of the socket: each port forwards its calls to the phone in the Node process. */
export class PhoneConnection {
  readonly rpc: BirpcReturn<PhoneFunctions, PageFunctions>;
  readonly appLifecycle = new ControllableAppLifecycle();
  readonly networkMonitor = new ControllableNetworkMonitor();
  private readonly libraryListeners = new Set<() => void>();
  private readonly progressListeners = new Map<number, HttpRequest['onProgress']>();
  private lastTransferId = 0;

  /** `socket` must be open. */
  constructor(
    socket: WebSocket,
    private readonly origin: string,
  ) {
    const pageFunctions: PageFunctions = {
      setPhoneState: (state) => this.setPhoneState(state),
      reportLibraryChange: () => this.libraryListeners.forEach((listener) => listener()),
      reportProgress: (transferId, byteCount, totalByteCount) =>
        this.progressListeners.get(transferId)?.(byteCount, totalByteCount),
    };
    socket.binaryType = 'arraybuffer';
    this.rpc = createBirpc<PhoneFunctions, PageFunctions>(pageFunctions, {
      ...MESSAGE_CODEC,
      eventNames: ['abortTransfer'],
      post: (bytes: Uint8Array<ArrayBuffer>) => socket.send(bytes),
      on: (listener) => socket.addEventListener('message', (event) => listener(event.data)),
    });
  }

  setPhoneState({ connectionType, isInForeground }: Partial<PhoneState>): void {
    if (connectionType !== undefined) this.networkMonitor.setConnectionType(connectionType);
    if (isInForeground !== undefined) this.appLifecycle.setInForeground(isInForeground);
  }

  createPort<Port extends RemotePortName>(port: Port): RemotePort<Port> {
    const methods = REMOTE_METHODS[port].map((method) => [
      method,
      (...parameters: unknown[]) => this.rpc.callPort(port, method, parameters),
    ]);
    return Object.fromEntries(methods) as RemotePort<Port>;
  }

  createFileStore(): FileStore {
    return {
      ...this.createPort('fileStore'),
      getUri: (path) => this.createUrl(PHONE_PATHS.files, path),
    };
  }

  createMediaLibrary(): MediaLibrary {
    return {
      ...this.createPort('mediaLibrary'),
      subscribe: (listener) => {
        this.libraryListeners.add(listener);
        return () => void this.libraryListeners.delete(listener);
      },
      getImageUri: (assetId) => this.createUrl(PHONE_PATHS.images, assetId),
      getVideoUri: async (assetId) => this.createUrl(PHONE_PATHS.videos, assetId),
    };
  }

  createHttpTransport(): HttpTransport {
    return {
      sendRequest: (request) => this.runTransfer('sendRequest', request, ''),
      uploadFile: (request, path) => this.runTransfer('uploadFile', request, path),
      downloadFile: (request, path) => this.runTransfer('downloadFile', request, path),
    };
  }

  async openSqlConnection(storage: 'persistent' | 'memory'): Promise<SqlConnection> {
    const id = await this.rpc.openSqlConnection(storage);
    const createMethod = <Method extends keyof SqlConnection>(method: Method) =>
      ((...parameters: unknown[]) =>
        this.rpc.callSqlConnection(id, method, parameters)) as SqlConnection[Method];
    return {
      executeScript: createMethod('executeScript'),
      selectRows: createMethod('selectRows'),
      executeStatementBatch: createMethod('executeStatementBatch'),
      close: createMethod('close'),
    };
  }

  private async runTransfer(
    operation: keyof HttpTransport,
    { signal, onProgress, ...request }: HttpRequest,
    path: string,
  ): Promise<HttpResponse> {
    throwIfAborted(signal);
    this.lastTransferId += 1;
    const id = this.lastTransferId;
    const abortTransfer = (): void => void this.rpc.abortTransfer(id);
    signal?.addEventListener('abort', abortTransfer);
    this.progressListeners.set(id, onProgress);
    try {
      return await this.rpc.runTransfer({ id, operation, request, path });
    } finally {
      signal?.removeEventListener('abort', abortTransfer);
      this.progressListeners.delete(id);
    }
  }

  private createUrl(basePath: string, path: string): string {
    return `${this.origin}${basePath}/${path.split('/').map(encodeURIComponent).join('/')}`;
  }
}
