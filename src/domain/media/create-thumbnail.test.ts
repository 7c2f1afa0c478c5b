import sharp from 'sharp';

import { createTestImage } from '../../../test/fakes/create-test-image';
import { createTestServices } from '../../../test/fakes/create-test-services';
import { setUpTemporaryDirectory } from '../../../test/fakes/set-up-temporary-directory';
import { inspectBytes } from '../../../test/support/inspect-bytes';
import { createThumbnail } from './create-thumbnail';
import { inspectMediaFile } from './inspect-media-file';

const resolvePath = setUpTemporaryDirectory();

describe('createThumbnail', () => {
  test('limits the long edge to 400', async () => {
    const photo = await createTestImage(800, 600).jpeg().toBuffer();
    const { services, file, asset } = await inspectBytes(resolvePath(), photo);

    await createThumbnail(services, file, asset, 'thumbnail');

    expect(await sharp(resolvePath('thumbnail')).metadata()).toMatchObject({ width: 400 });
  });

  test("uses a frame of the library's video", async () => {
    const services = createTestServices();
    const asset = services.mediaLibrary.addAsset({ kind: 'video' });
    await services.mediaLibrary.copyOriginal(asset.id, 'source');
    const file = await inspectMediaFile(services, 'source', asset);

    const thumbnail = await createThumbnail(services, file, asset, 'thumbnail');

    expect(thumbnail?.path).toBe('thumbnail');
  });

  test('returns null for an undecodable file', async () => {
    const { services, file, asset } = await inspectBytes(
      resolvePath(),
      Buffer.from('not an image'),
    );

    expect(await createThumbnail(services, file, asset, 'thumbnail')).toBeNull();
  });
});
