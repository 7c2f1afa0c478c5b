import { throwIfAborted } from '../../src/domain/ports/abort-error';
import type {
  HttpRequest,
  HttpResponse,
  HttpTransport,
} from '../../src/domain/ports/http-transport';
import type { NetworkMonitor } from '../../src/domain/ports/network-monitor';

/** Reaches only `allowedOrigins`, and fails as a phone does while `networkMonitor` is offline. */
export class LocalHttpTransport implements HttpTransport {
  constructor(
    private readonly transport: HttpTransport,
    private readonly networkMonitor: NetworkMonitor,
    private readonly allowedOrigins: string[],
  ) {}

  sendRequest(request: HttpRequest): Promise<HttpResponse> {
    return this.runTransfer(request, (guardedRequest) =>
      this.transport.sendRequest(guardedRequest),
    );
  }

  uploadFile(request: Omit<HttpRequest, 'body'>, sourcePath: string): Promise<HttpResponse> {
    return this.runTransfer(request, (guardedRequest) =>
      this.transport.uploadFile(guardedRequest, sourcePath),
    );
  }

  downloadFile(request: HttpRequest, destinationPath: string): Promise<HttpResponse> {
    return this.runTransfer(request, (guardedRequest) =>
      this.transport.downloadFile(guardedRequest, destinationPath),
    );
  }

  private async runTransfer(
    request: HttpRequest,
    transfer: (request: HttpRequest) => Promise<HttpResponse>,
  ): Promise<HttpResponse> {
    const { origin } = new URL(request.url);
    if (!this.allowedOrigins.includes(origin)) {
      throw new RangeError(`Origin ${origin} does not belong to the local GitHub server`);
    }

    const disconnection = new AbortController();
    const unsubscribe = this.networkMonitor.subscribe((connectionType) => {
      if (connectionType === 'offline') disconnection.abort();
    });
    if ((await this.networkMonitor.getConnectionType()) === 'offline') disconnection.abort();
    const signals = [disconnection.signal, ...(request.signal ? [request.signal] : [])];
    try {
      return await transfer({ ...request, signal: AbortSignal.any(signals) });
    } catch (error) {
      throwIfAborted(request.signal);
      throw disconnection.signal.aborted ? new Error('The phone is offline') : error;
    } finally {
      unsubscribe();
    }
  }
}
