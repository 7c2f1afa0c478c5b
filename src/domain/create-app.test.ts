import { runBackup } from '../../test/support/backup-fixtures';
import { createPhone } from '../../test/support/launch-app';
import { listBadges } from '../../test/support/read-library';

test('backs up after a second start when the first one failed', async () => {
  const app = await createPhone([{}]);
  jest.spyOn(app.services.mediaLibrary, 'getPermission').mockRejectedValueOnce(new Error('Busy'));
  await expect(app.start()).rejects.toThrow('Busy');

  await runBackup(app);

  expect(await listBadges(app)).toEqual(['done']);
});
