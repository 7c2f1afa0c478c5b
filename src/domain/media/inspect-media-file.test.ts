import { createFakeVideo } from '../../../test/fakes/create-fake-video';
import { createTestImage } from '../../../test/fakes/create-test-image';
import { setUpTemporaryDirectory } from '../../../test/fakes/set-up-temporary-directory';
import { inspectBytes } from '../../../test/support/inspect-bytes';
import { inspectMediaFile } from './inspect-media-file';

const resolvePath = setUpTemporaryDirectory();

describe('inspectMediaFile', () => {
  test('takes the type from the content, not the name', async () => {
    const { file } = await inspectBytes(resolvePath(), await createTestImage().png().toBuffer(), {
      fileName: 'IMG_0001.JPEG',
    });

    expect(file).toMatchObject({ extension: 'png', contentType: 'image/png' });
  });

  test('describes a video as displayed', async () => {
    const { file } = await inspectBytes(
      resolvePath(),
      createFakeVideo({ isRotated: true, durationMs: 1500 }),
    );

    expect(file).toMatchObject({ extension: 'mov', width: 1080, height: 1920, durationSec: 1.5 });
  });

  test("falls back to the library's fields for an unknown format", async () => {
    const fields = { width: 1440, height: 1080, durationSec: 7 };

    const { file } = await inspectBytes(resolvePath(), Buffer.from('unknown'), {
      ...fields,
      fileName: 'A.MTS',
    });

    expect(file).toMatchObject({ ...fields, extension: 'mts', byteCount: 7 });
  });

  test('rejects when the file is missing', async () => {
    const { services, asset } = await inspectBytes(resolvePath(), new Uint8Array());

    await expect(inspectMediaFile(services, 'purged', asset)).rejects.toThrow('purged');
  });
});
