import { createResponse } from '../../../test/github/scripted-transport';
import { classifyResponse } from './classify-response';

const NOW_MS = 1_000_000;

function classify(...parameters: Parameters<typeof createResponse>) {
  return classifyResponse('GET /user', createResponse(...parameters), NOW_MS);
}

test.each([
  [304, 'invalidResponse'],
  [401, 'unauthorized'],
  [403, 'rejected'],
  [404, 'notFound'],
  [408, 'timeout'],
  [422, 'rejected'],
  [429, 'rateLimited'],
  [502, 'server'],
])('classifies HTTP %d as %s', (status, expectedKind) => {
  expect(classify(status).kind).toBe(expectedKind);
});

test.each([
  ['retry-after', '', { 'retry-after': '7' }, 7000],
  ['a retry-after of zero', '', { 'retry-after': '0' }, 1000],
  ['a used-up quota', '', { 'x-ratelimit-remaining': '0', 'x-ratelimit-reset': '1600' }, 600_000],
  ['a secondary limit', 'You have exceeded a secondary rate limit.', {}, 60_000],
])('computes the end of a rate limit from %s', (_, message, headers, expectedDelayMs) => {
  expect(classify(403, { message }, headers)).toMatchObject({
    kind: 'rateLimited',
    resetAtMs: NOW_MS + expectedDelayMs,
  });
});

test("converts the server's reset time to the phone's clock", () => {
  const error = classify(403, '', {
    date: 'Mon, 15 Jun 2026 12:00:00 GMT',
    'x-ratelimit-remaining': '0',
    'x-ratelimit-reset': String(Date.parse('2026-06-15T12:10:00Z') / 1000),
  });

  expect(error.resetAtMs).toBe(NOW_MS + 600_000);
});

test('does not take a 403 with quota left for a rate limit', () => {
  const headers = { 'x-ratelimit-remaining': '4999', 'x-ratelimit-reset': '1600' };

  expect(classify(403, '', headers).kind).toBe('rejected');
});

test.each([
  ['archived', 403, { message: 'Repository was archived so is read-only.' }],
  ['blocked', 403, { message: 'Repository access blocked' }],
  ['blocked', 451, {}],
  ['overQuota', 403, { message: 'Repository is above its size quota' }],
  ['tooLarge', 413, {}],
  ['tooLarge', 422, { errors: [{ field: 'size' }] }],
  ['alreadyExists', 422, { errors: [{ code: 'already_exists' }] }],
  ['alreadyExists', 422, { errors: [{ message: 'name already exists on this account' }] }],
  ['releaseFull', 422, { errors: [{ field: 'file_count' }] }],
  ['releaseImmutable', 422, { message: 'Cannot upload assets to an immutable release.' }],
  [null, 403, { message: 'Resource not accessible' }],
])('gives the reason %s for HTTP %d with %j', (reason, status, body) => {
  expect(classify(status, body)).toMatchObject({ kind: 'rejected', reason });
});
