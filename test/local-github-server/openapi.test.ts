import { readFileSync } from 'node:fs';

import Ajv from 'ajv';
import addFormats from 'ajv-formats';

import { REPOSITORY_PATH, ServerFixture } from './server-fixture';

const description = JSON.parse(
  readFileSync(require.resolve('@octokit/openapi/generated/api.github.com.json'), 'utf8'),
  // Ajv rejects OpenAPI's `nullable` on a schema without `type`, so those become a union.
  (_key, value) =>
    value?.nullable === true && !value.type
      ? { anyOf: [{ type: 'null' }, { ...value, nullable: undefined }] }
      : value,
);
const ajv = addFormats(new Ajv({ strict: false, validateSchema: false, logger: false }));
ajv.addSchema({ components: { schemas: description.components.schemas } }, 'github');

function findSchemaErrors(schemaName: string, value: unknown) {
  ajv.validate(`github#/components/schemas/${schemaName}`, value);
  return ajv.errors;
}

const fixture = new ServerFixture();
let assetsPath: string;

beforeEach(async () => {
  assetsPath = await fixture.createRelease();
  await fixture.sendRequest(`${assetsPath}?name=video.mp4`, { body: 'bytes' });
  await fixture.server.repositories.open().commitFiles('Add', { 'media/a b.jpg': 'bytes' });
});

test.each([
  ['/user', 'public-user'],
  [REPOSITORY_PATH, 'full-repository'],
  [`${REPOSITORY_PATH}/contents/media/a b.jpg`, 'content-file'],
  [`${REPOSITORY_PATH}/contents/`, 'content-directory'],
  [`${REPOSITORY_PATH}/git/trees/main?recursive=1`, 'git-tree'],
  [`${REPOSITORY_PATH}/releases/tags/media-2026-06`, 'release'],
  [`${REPOSITORY_PATH}/contents/missing`, 'basic-error'],
])('GET %s matches the schema %s', async (requestPath, schemaName) => {
  expect(findSchemaErrors(schemaName, await fixture.requestJson(requestPath))).toBeNull();
});

test('a directory with the object media type matches the schema content-tree', async () => {
  const headers = { accept: 'application/vnd.github.object+json' };

  const body = await fixture.requestJson(`${REPOSITORY_PATH}/contents/media`, { headers });

  expect(findSchemaErrors('content-tree', body)).toBeNull();
});

test('a listed commit matches the schema commit', async () => {
  const [commit] = await fixture.requestJson(`${REPOSITORY_PATH}/commits`);

  expect(findSchemaErrors('commit', commit)).toBeNull();
});

test('an uploaded asset matches the schema release-asset', async () => {
  const asset = await fixture.requestJson(`${assetsPath}?name=other.mp4`, { body: 'bytes' });

  expect(findSchemaErrors('release-asset', asset)).toBeNull();
});

test('a file write matches the schema file-commit', async () => {
  const json = { message: 'Add', content: btoa('bytes') };

  const body = await fixture.requestJson(`${REPOSITORY_PATH}/contents/a`, { method: 'PUT', json });

  expect(findSchemaErrors('file-commit', body)).toBeNull();
});

test('a taken repository name matches the schema validation-error', async () => {
  const body = await fixture.requestJson('/user/repos', { json: { name: 'photo-library' } });

  expect(findSchemaErrors('validation-error', body)).toBeNull();
});

test('the schemas reject a response that lacks a required member', async () => {
  const body = await fixture.requestJson(REPOSITORY_PATH);

  expect(findSchemaErrors('full-repository', { ...body, private: undefined })).not.toBeNull();
});
