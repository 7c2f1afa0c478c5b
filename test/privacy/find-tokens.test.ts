import { findTokens } from './find-tokens';

const TOKEN = 'gho_0123456789abcdefghij';

test.each([
  ['a nested string', { rows: [{ json: `{"token":"${TOKEN}"}` }] }],
  ['bytes', [Buffer.from(`header ${TOKEN}`)]],
  ['the cause of an error', new Error('Outer', { cause: new Error(TOKEN) })],
  ['a map', new Map([['key', TOKEN]])],
  ['base64 at offset 0', btoa(`${TOKEN}!`)],
  ['base64 at offset 1', btoa(`:${TOKEN}`)],
  ['base64 at offset 2', btoa(`x:${TOKEN}`)],
])('finds a token in %s', (_, value) => {
  expect(findTokens(value, [TOKEN])).toEqual([TOKEN]);
});
