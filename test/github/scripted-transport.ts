import { AbortError } from '../../src/domain/ports/abort-error';
import type { FileStore } from '../../src/domain/ports/file-store';
import type {
  HttpRequest,
  HttpResponse,
  HttpTransport,
} from '../../src/domain/ports/http-transport';
import { GitHubCodeHost } from '../../src/github/github-code-host';
import { GITHUB_HOSTS } from '../../src/github/github-hosts';
import { createLocalServices } from './create-local-services';

export const ACCESS_TOKEN = 'gho_secret';

/** An `HttpTransport` without a network. Once its script is used up, a request stalls. */
class ScriptedTransport implements HttpTransport {
  readonly requests: HttpRequest[] = [];

  constructor(
    private readonly fileStore: FileStore,
    private readonly script: (HttpResponse | Error)[],
  ) {}

  async sendRequest(request: HttpRequest): Promise<HttpResponse> {
    this.requests.push(request);
    const step = this.script.shift();
    if (step instanceof Error) throw step;
    if (step) return step;
    return new Promise((_, reject) => {
      request.signal?.addEventListener('abort', () => reject(new AbortError()));
    });
  }

  uploadFile(request: HttpRequest): Promise<HttpResponse> {
    return this.sendRequest(request);
  }

  async downloadFile(request: HttpRequest, destinationPath: string): Promise<HttpResponse> {
    const response = await this.sendRequest(request);
    if (response.status >= 300) return response;
    await this.fileStore.writeBytes(destinationPath, response.body);
    return { ...response, body: new Uint8Array() };
  }
}

export function createResponse(
  status: number,
  body: string | object = '',
  headers: Record<string, string> = {},
): HttpResponse {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return { status, headers, body: Buffer.from(text) };
}

export function createRedirect(location: string, status = 302): HttpResponse {
  return createResponse(status, '', { location });
}

/** The GitHub client over a `ScriptedTransport`. */
export function createScriptedClient(...script: (HttpResponse | Error)[]) {
  const localServices = createLocalServices();
  const httpTransport = new ScriptedTransport(localServices.fileStore, script);
  const services = { ...localServices, httpTransport, hosts: GITHUB_HOSTS };
  const codeHost = new GitHubCodeHost({ ...services, clientId: 'client-id' });
  const session = codeHost.openSession({
    getAccessToken: async () => ACCESS_TOKEN,
    replaceAccessToken: async () => 'gho_replacement',
  });
  const client = session.openRepository({
    id: 1,
    owner: { id: 1, login: 'octocat' },
    name: 'photo-library',
    defaultBranch: 'main',
    isPrivate: true,
    isArchived: false,
    webUrl: 'https://github.com/octocat/photo-library',
  });
  return { services, codeHost, session, client, requests: httpTransport.requests };
}
