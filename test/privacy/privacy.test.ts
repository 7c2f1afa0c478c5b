import type { HttpRequest } from '../../src/domain/ports/http-transport';
import { isRequest } from '../faults/killable-process';
import { LocalHostPhone } from '../faults/local-host-phone';
import { findTokens } from './find-tokens';
import { recordSession, type SessionRecord } from './record-session';

const TOKEN_ENDPOINT_PATH = '/login/oauth/access_token';
const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'warn'] as const;

let phone: LocalHostPhone;
let session: SessionRecord;
let requests: HttpRequest[];
let consoleCalls: unknown[];
let fetchCalls: unknown[];

function listOrigins(urls: string[]): string[] {
  return [...new Set(urls.map((url) => new URL(url).origin))].sort();
}

function isAuthorization([name]: [string, string]): boolean {
  return name.toLowerCase() === 'authorization';
}

beforeAll(async () => {
  const consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));
  phone = await LocalHostPhone.start();

  session = await recordSession(phone);

  requests = session.calls.filter(isRequest).map(({ parameters }) => parameters[0] as HttpRequest);
  consoleCalls = consoleSpies.flatMap((spy) => spy.mock.calls);
  fetchCalls = fetchSpy.mock.calls;
  jest.restoreAllMocks();
});

afterAll(() => phone.close());

test('covers a token refresh, a whole restore and failed requests', () => {
  expect(new Set(session.tokens).size).toBe(4);
  expect(session.restoredItemCount).toBe(6);
  expect(session.errors).toHaveLength(8);
});

describe('origins', () => {
  test('sends requests only to the configured GitHub hosts', () => {
    expect(listOrigins(requests.map(({ url }) => url))).toEqual(phone.listOrigins().sort());
  });

  test('sends no request past the transport', () => {
    expect(fetchCalls).toEqual([]);
  });

  test('gives image and video views no remote URL but a signed one', () => {
    const remoteUris = session.mediaUris.filter((uri) => !uri.startsWith('file:'));

    expect(listOrigins(remoteUris)).toEqual(phone.server.hosts.downloadOrigins);
  });
});

describe('tokens', () => {
  test('are absent from every request to a download origin', () => {
    const { downloadOrigins } = phone.server.hosts;

    const downloads = requests.filter(({ url }) => downloadOrigins.includes(new URL(url).origin));

    expect(findTokens(downloads, session.tokens)).toEqual([]);
  });

  test('are absent from every URL', () => {
    const urls = [...requests.map(({ url }) => url), ...session.mediaUris];

    expect(findTokens(urls.map(decodeURIComponent), session.tokens)).toEqual([]);
  });

  test('are absent from every header but Authorization', () => {
    const headers = requests.flatMap((request) => Object.entries(request.headers));

    const otherHeaders = headers.filter((header) => !isAuthorization(header));

    expect(findTokens(otherHeaders, session.tokens)).toEqual([]);
    expect(findTokens(headers, session.tokens)).toEqual([session.tokens[0], session.tokens[2]]);
  });

  test('are absent from every request body but those for the token endpoint', () => {
    const bodies = requests
      .filter(({ url }) => url !== phone.server.hosts.webOrigin + TOKEN_ENDPOINT_PATH)
      .map(({ body }) => body);

    expect(findTokens(bodies, session.tokens)).toEqual([]);
  });

  test.each(['sqlConnection', 'fileStore', 'mediaLibrary', 'systemUi'])(
    'are absent from every call to %s',
    (port) => {
      const calls = session.calls.filter((call) => call.port === port);

      expect(calls).not.toHaveLength(0);
      expect(findTokens(calls, session.tokens)).toEqual([]);
    },
  );

  test.each(['cacheFiles', 'errors', 'states'] as const)('are absent from the %s', (field) => {
    expect(session[field]).not.toHaveLength(0);
    expect(findTokens(session[field], session.tokens)).toEqual([]);
  });

  test('are absent from the console', () => {
    expect(findTokens(consoleCalls, session.tokens)).toEqual([]);
  });

  test('are absent from the git objects and the release assets', async () => {
    const objects = phone.runGit('cat-file', '--batch', '--batch-all-objects');
    const { assets } = await phone.readRepository();

    const contents = [objects, assets, phone.server.releases.listAssets()];

    expect(findTokens(contents, session.tokens)).toEqual([]);
  });
});
