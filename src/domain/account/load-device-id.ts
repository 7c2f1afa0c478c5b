import * as v from 'valibot';

import type { LocalDatabase } from '../../database/local-database';
import { StoredValue } from '../../database/stored-value';
import { createId } from '../create-id';
import type { Services } from '../ports/services';

const DEVICE_ID_KEY = 'deviceId';

const storedHasDeviceId = new StoredValue('has_device_id', v.boolean(), false);

/**
 * The id under which the repository counts this phone's edits. Secure storage can outlive the
 * database, and a database can be restored to another phone; either case gets a new id.
 */
export async function loadDeviceId(
  { cryptography, secureStore }: Pick<Services, 'cryptography' | 'secureStore'>,
  database: LocalDatabase,
): Promise<string> {
  const storedId = await secureStore.getItem(DEVICE_ID_KEY);
  if (storedId !== null && (await storedHasDeviceId.read(database))) return storedId;
  const deviceId = createId(cryptography);
  await secureStore.setItem(DEVICE_ID_KEY, deviceId);
  await storedHasDeviceId.write(database, true);
  return deviceId;
}
