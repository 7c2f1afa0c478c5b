import { SharpImageProcessor } from '../../dev/stand-ins/sharp-image-processor';
import { inspectMediaFile } from '../../src/domain/media/inspect-media-file';
import type { PhoneAsset } from '../../src/domain/ports/media-library';
import { NodeFileStore } from '../../tools/node/node-file-store';
import { createTestServices } from '../fakes/create-test-services';
import { FakeClock } from '../fakes/fake-clock';

/** Writes `bytes` to the file `source` of a real file store in `directory`, and inspects it. */
export async function inspectBytes(
  directory: string,
  bytes: Uint8Array,
  fields: Partial<PhoneAsset> = {},
) {
  const fileStore = new NodeFileStore(directory);
  const imageProcessor = new SharpImageProcessor(fileStore, { resolveImagePath: () => null });
  const services = { clock: new FakeClock(), fileStore, imageProcessor };
  const asset = createTestServices().mediaLibrary.addAsset({ createdAtMs: null, ...fields });
  await fileStore.writeBytes('source', bytes);
  return { services, asset, file: await inspectMediaFile(services, 'source', asset) };
}
