import { parseViewerParameters } from './parse-viewer-parameters';

test.each([
  { type: 'trash' },
  { type: 'album', albumId: 'a' },
  { type: 'search', text: '100% "Zürich"', filters: ['videos'] },
  { type: 'day', day: '2026-05-03' },
])('accepts the $type collection', (collection) => {
  const parameters = { collection: JSON.stringify(collection), itemId: 'cloud:1' };

  expect(parseViewerParameters(parameters)).toEqual({ collection, itemId: 'cloud:1' });
});

test.each([
  ['no parameters', {}],
  ['malformed JSON', { collection: '{', itemId: 'cloud:1' }],
  ['a null collection', { collection: 'null', itemId: 'cloud:1' }],
  ['an unknown collection type', { collection: '{"type":"constructor"}', itemId: 'cloud:1' }],
  ['an album without an id', { collection: '{"type":"album"}', itemId: 'cloud:1' }],
  [
    'an unknown filter',
    { collection: '{"type":"search","text":"","filters":["x"]}', itemId: 'cloud:1' },
  ],
  ['a repeated item id', { collection: '{"type":"cloud"}', itemId: ['cloud:1', 'cloud:2'] }],
])('rejects %s', (_, parameters) => {
  expect(parseViewerParameters(parameters)).toBeNull();
});
