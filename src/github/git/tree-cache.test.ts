import { FILE_MODE } from './tree';
import { TreeCache } from './tree-cache';

const ENTRIES = [{ name: 'a', mode: FILE_MODE, objectId: 'id' }];

test('evicts the least recently used tree', () => {
  const cache = new TreeCache(2);
  cache.set('first', ENTRIES);
  cache.set('second', ENTRIES);
  cache.get('first');

  cache.set('third', ENTRIES);

  expect(['first', 'second', 'third'].filter((id) => cache.get(id))).toEqual(['first', 'third']);
});

test('counts the entries of a tree that is set twice once', () => {
  const cache = new TreeCache(2);
  cache.set('first', ENTRIES);

  cache.set('second', ENTRIES);
  cache.set('second', ENTRIES);

  expect(cache.get('first')).toEqual(ENTRIES);
});
