import { getOutcome } from '../../../test/github/byte-inputs';
import {
  ACCESS_TOKEN,
  createRedirect,
  createResponse,
  createScriptedClient,
} from '../../../test/github/scripted-transport';

const USER = { id: 1, login: 'octocat' };

test('sends the token to git in the Basic scheme', async () => {
  const { client, requests } = createScriptedClient(createResponse(200, '0000'));

  await client.getHeadId();

  expect(requests[0].headers.Authorization).toBe(`Basic ${btoa(`x-access-token:${ACCESS_TOKEN}`)}`);
});

test('replaces the token only once', async () => {
  const { session, requests } = createScriptedClient(createResponse(401), createResponse(401));

  await getOutcome(session.getUser());

  expect(requests.map((request) => request.headers.Authorization)).toEqual([
    `Bearer ${ACCESS_TOKEN}`,
    'Bearer gho_replacement',
  ]);
});

test('follows a redirect within the origin', async () => {
  const { session, requests } = createScriptedClient(
    createRedirect('/user/1', 301),
    createResponse(200, USER),
  );

  await session.getUser();

  expect(requests[1].url).toBe('https://api.github.com/user/1');
});

test.each([
  'https://example.test/user',
  '//example.test/user',
  'http://api.github.com/user',
  'https://api.github.com.example.test/user',
  'https://api.github.com@example.test/user',
  'https://raw.githubusercontent.com/user',
  'https://',
])('does not follow a redirect to %s', async (location) => {
  const { session, requests } = createScriptedClient(createRedirect(location));

  expect(await getOutcome(session.getUser())).toBe('invalidResponse');
  expect(requests).toHaveLength(1);
});

test('ends a redirect loop', async () => {
  const { session } = createScriptedClient(...Array(10).fill(createRedirect('/user')));

  expect(await getOutcome(session.getUser())).toBe('invalidResponse');
});

test('treats HTTP 400 from git as transient', async () => {
  const { client } = createScriptedClient(createResponse(400));

  expect(await getOutcome(client.getHeadId())).toBe('server');
});
