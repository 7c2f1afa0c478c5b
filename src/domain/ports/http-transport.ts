export interface TransferOptions {
  signal?: AbortSignal;
  /** Receives the bytes transferred so far, and the total when it is known. */
  onProgress?: (transferredByteCount: number, totalByteCount: number | null) => void;
}

export interface HttpRequest extends TransferOptions {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: Uint8Array;
}

export interface HttpResponse {
  status: number;
  /** Header names are lowercase. */
  headers: Record<string, string>;
  body: Uint8Array;
}

/**
 * Every method resolves for any HTTP status, sends no cookie and applies no timeout. It rejects
 * with `AbortError`, with `StorageFullError`, or with any other error for a connection failure.
 */
export interface HttpTransport {
  /** Buffers both bodies and follows no redirect. `onProgress` reports the response body. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  /**
   * Streams the `FileStore` file at `sourcePath` as the request body, which `onProgress` reports.
   * The response body must be UTF-8 text: the phone's uploader cannot return binary data.
   */
  uploadFile(request: Omit<HttpRequest, 'body'>, sourcePath: string): Promise<HttpResponse>;
  /**
   * Streams a 2xx response body to the `FileStore` file at `destinationPath` and returns an empty
   * `body`; any other response is returned with its body. Follows no redirect. A rejection can
   * leave a partial file.
   */
  downloadFile(request: HttpRequest, destinationPath: string): Promise<HttpResponse>;
}
