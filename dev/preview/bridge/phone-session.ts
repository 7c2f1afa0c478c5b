import { createBirpc, type BirpcReturn } from 'birpc';
import type { WebSocket } from 'ws';

import type { SqlConnection } from '../../../src/database/sql-connection';
import type { HttpResponse } from '../../../src/domain/ports/http-transport';
import type { SimulatedPhone } from '../../phone/simulated-phone';
import { MESSAGE_CODEC } from './message-codec';
import {
  REMOTE_METHODS,
  type PageFunctions,
  type PhoneFunctions,
  type RemotePortName,
  type Transfer,
} from './protocol';

const SQL_METHODS = ['executeScript', 'selectRows', 'executeStatementBatch', 'close'];

/** One run of the app in a page. Its end is a force-quit: transfers and transactions are lost. */
export class PhoneSession {
  private readonly page: BirpcReturn<PageFunctions, PhoneFunctions>;
  private readonly sqlConnections = new Map<number, SqlConnection>();
  private readonly transfers = new Map<number, AbortController>();
  private readonly subscriptions: (() => void)[];
  private lastSqlConnectionId = 0;

  constructor(
    private readonly socket: WebSocket,
    private readonly phone: SimulatedPhone,
  ) {
    socket.binaryType = 'arraybuffer';
    this.page = createBirpc<PageFunctions, PhoneFunctions>(this.createFunctions(), {
      ...MESSAGE_CODEC,
      eventNames: ['setPhoneState', 'reportLibraryChange', 'reportProgress'],
      post: (bytes: Uint8Array) => socket.send(bytes),
      on: (listener) => socket.on('message', (bytes) => listener(bytes)),
    });
    this.subscriptions = [
      phone.networkMonitor.subscribe(
        (connectionType) => void this.page.setPhoneState({ connectionType }),
      ),
      phone.appLifecycle.subscribe(
        (isInForeground) => void this.page.setPhoneState({ isInForeground }),
      ),
      phone.mediaLibrary.subscribe(() => void this.page.reportLibraryChange()),
    ];
    socket.once('close', () => void this.close());
  }

  /** Idempotent. */
  async close(): Promise<void> {
    this.socket.removeAllListeners('message').terminate();
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    for (const transfer of this.transfers.values()) transfer.abort();
    const connections = [...this.sqlConnections.values()];
    this.sqlConnections.clear();
    await Promise.all(connections.map((connection) => connection.close()));
  }

  private createFunctions(): PhoneFunctions {
    const { server, networkMonitor, appLifecycle, mediaLibrary } = this.phone;
    return {
      getServerSettings: () => ({ hosts: server.hosts, clientId: server.clientId }),
      getPhoneState: async () => ({
        connectionType: await networkMonitor.getConnectionType(),
        isInForeground: appLifecycle.isInForeground(),
      }),
      callPort: (port, method, parameters) => this.callPort(port, method, parameters),
      openSqlConnection: (storage) => this.openSqlConnection(storage),
      callSqlConnection: (id, method, parameters) => this.callSqlConnection(id, method, parameters),
      runTransfer: (transfer) => this.runTransfer(transfer),
      abortTransfer: (transferId) => this.transfers.get(transferId)?.abort(),
      grantPermission: () => mediaLibrary.setPermission('granted'),
    };
  }

  private callPort(port: RemotePortName, method: string, parameters: unknown[]): unknown {
    return callMethod(this.phone[port], REMOTE_METHODS[port], method, parameters);
  }

  private async openSqlConnection(storage: 'persistent' | 'memory'): Promise<number> {
    const connection = await this.phone.openSqlConnection(storage);
    this.lastSqlConnectionId += 1;
    this.sqlConnections.set(this.lastSqlConnectionId, connection);
    return this.lastSqlConnectionId;
  }

  private callSqlConnection(id: number, method: string, parameters: unknown[]): unknown {
    const connection = this.sqlConnections.get(id);
    if (!connection) throw new Error(`SQL connection ${id} is closed`);
    if (method === 'close') this.sqlConnections.delete(id);
    return callMethod(connection, SQL_METHODS, method, parameters);
  }

  private async runTransfer({ id, operation, request, path }: Transfer): Promise<HttpResponse> {
    const abortController = new AbortController();
    this.transfers.set(id, abortController);
    const onProgress = (byteCount: number, totalByteCount: number | null): void =>
      void this.page.reportProgress(id, byteCount, totalByteCount);
    try {
      const { signal } = abortController;
      return await this.phone.httpTransport[operation]({ ...request, signal, onProgress }, path);
    } finally {
      this.transfers.delete(id);
    }
  }
}

function callMethod(
  target: object,
  allowedMethods: readonly string[],
  method: string,
  parameters: unknown[],
): unknown {
  if (!allowedMethods.includes(method)) throw new RangeError(`Method ${method} is not remote`);
  return Reflect.apply(Reflect.get(target, method) as () => unknown, target, parameters);
}
