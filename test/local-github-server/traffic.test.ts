import { ServerFixture } from './server-fixture';

const fixture = new ServerFixture();

function createRepository() {
  return fixture.sendRequest('/user/repos', { json: { name: 'notes' } });
}

function hasRepository() {
  return fixture.server.repositories.findByName('local-user', 'notes') !== undefined;
}

test('the log records the byte count of both bodies', async () => {
  const body = await (await createRepository()).text();

  expect(fixture.server.traffic.requests).toEqual([
    {
      method: 'POST',
      path: '/user/repos',
      status: 201,
      requestByteCount: '{"name":"notes"}'.length,
      responseByteCount: body.length,
    },
  ]);
});

test.each([
  ['fail', false],
  ['failAfterEffect', true],
] as const)('%s replies with its status (request applied: %s)', async (type, isApplied) => {
  fixture.server.traffic.addFault({ effect: { type, status: 502 } });

  expect((await createRepository()).status).toBe(502);
  expect(hasRepository()).toBe(isApplied);
});

test.each([
  ['drop', false],
  ['dropResponse', true],
] as const)('%s closes the connection (request applied: %s)', async (type, isApplied) => {
  fixture.server.traffic.addFault({ effect: { type } });

  await expect(createRepository()).rejects.toThrow();
  expect(hasRepository()).toBe(isApplied);
});

test('truncateResponse fails the download after the headers', async () => {
  fixture.server.traffic.addFault({ effect: { type: 'truncateResponse', byteCount: 10 } });

  const response = await fixture.sendRequest('/user');

  await expect(response.text()).rejects.toThrow();
});

test('a fault affects only the matching request after skipCount', async () => {
  const { traffic } = fixture.server;
  traffic.addFault({ path: /^\/user$/, skipCount: 1, effect: { type: 'fail', status: 500 } });

  for (const requestPath of ['/user', '/other', '/user', '/user']) {
    await fixture.sendRequest(requestPath);
  }

  expect(traffic.requests.map(({ status }) => status)).toEqual([200, 404, 500, 200]);
});

test('a throttled request arrives whole', async () => {
  const throttle = { uploadBytesPerSecond: 500, downloadBytesPerSecond: 50_000, latencyMs: 5 };
  fixture.server.traffic.setThrottle(throttle);

  expect(await (await createRepository()).json()).toMatchObject({ name: 'notes' });
});
