import { createLocalServices, createTimeSlicer } from '../../../test/github/create-local-services';
import { StagedPack } from './staged-pack';

async function createServicesWithSource() {
  const services = createLocalServices();
  await services.fileStore.writeBytes('source', new Uint8Array(1000));
  return services;
}

test.each([1000, 5_000_000])('leaves no file when %d bytes do not fit', async (byteCount) => {
  const services = createLocalServices();
  await services.fileStore.writeBytes('source', new Uint8Array(byteCount));
  services.fileStore.capacityByteCount = byteCount * 1.5;

  const staging = StagedPack.create(services, ['source'], 'scratch');

  await expect(staging).rejects.toMatchObject({ name: 'StorageFullError' });
  expect(services.fileStore.listPaths()).toEqual(['source']);
});

test('drops the objects of an earlier attempt when it resumes', async () => {
  const services = await createServicesWithSource();
  const pack = await StagedPack.create(services, ['source'], 'scratch');
  const blobsOnly = await (await pack.resumeWriting(createTimeSlicer())).finish();
  const earlierAttempt = await pack.resumeWriting(createTimeSlicer());
  await earlierAttempt.addObject('blob', Buffer.from('manifest'));
  await earlierAttempt.finish();

  const writer = await pack.resumeWriting(createTimeSlicer());

  expect(await writer.finish()).toEqual(blobsOnly);
});

test('refuses to resume after the system purged it', async () => {
  const services = await createServicesWithSource();
  const pack = await StagedPack.create(services, ['source'], 'scratch');
  services.fileStore.purgeFiles();

  await expect(pack.resumeWriting(createTimeSlicer())).rejects.toThrow('No file exists');
});
