import { createResponse, createScriptedClient } from '../../../test/github/scripted-transport';

test('gives each read a URL that no cache has seen', async () => {
  const response = createResponse(200, { id: 1, login: 'octocat' });
  const { session, requests } = createScriptedClient(response, response);

  await session.getUser();
  await session.getUser();

  expect(requests[0].url).not.toBe(requests[1].url);
});

test.each([
  ['<html>Sign in to this Wi-Fi network</html>', 'GET /user returned invalid JSON'],
  [{ id: '1', login: 'octocat' }, 'GET /user returned an invalid value at id'],
])('rejects the body %j', async (body, message) => {
  const { session } = createScriptedClient(createResponse(200, body));

  await expect(session.getUser()).rejects.toMatchObject({ kind: 'invalidResponse', message });
});

test('reads pages until one is not full', async () => {
  const releases = Array.from({ length: 101 }, (_, id) => ({ id, tag_name: `tag-${id}` }));
  const { client } = createScriptedClient(
    createResponse(200, releases.slice(0, 100)),
    createResponse(200, releases.slice(100)),
  );

  expect(await client.listReleases()).toHaveLength(101);
});
