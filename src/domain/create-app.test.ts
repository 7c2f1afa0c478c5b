import { createPhone, listBadges, runBackup } from '../../test/support/backup-fixtures';

test('backs up after a second start when the first one failed', async () => {
  const app = await createPhone([{}]);
  jest.spyOn(app.services.mediaLibrary, 'getPermission').mockRejectedValueOnce(new Error('Busy'));
  await expect(app.start()).rejects.toThrow('Busy');

  await runBackup(app);

  expect(await listBadges(app)).toEqual(['done']);
});
