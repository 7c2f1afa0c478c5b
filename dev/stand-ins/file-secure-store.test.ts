import { setUpTemporaryDirectory } from '../../test/fakes/set-up-temporary-directory';
import { FileSecureStore } from './file-secure-store';

const resolvePath = setUpTemporaryDirectory();
const openStore = () => new FileSecureStore(resolvePath('device', 'secure-store.json'));

test('keeps an item for the next process', async () => {
  await openStore().setItem('key', 'value');

  expect(await openStore().getItem('key')).toBe('value');
});

test('returns null for a deleted item', async () => {
  await openStore().setItem('key', 'value');

  await openStore().deleteItem('key');

  expect(await openStore().getItem('key')).toBeNull();
});
