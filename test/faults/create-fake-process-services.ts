import type { Services } from '../../src/domain/ports/services';
import type { FakeCodeHostServer } from '../fakes/code-host/fake-code-host-server';
import { FakeCodeHost } from '../fakes/fake-code-host';
import type { KillableProcess } from './killable-process';

/** The services of one launch on `phone`. The fake code host's requests end with `process`. */
export function createFakeProcessServices(
  process: KillableProcess,
  phone: Omit<Services, 'codeHost'>,
  server: FakeCodeHostServer,
): Services & { codeHost: FakeCodeHost } {
  const services = process.guardServices(phone);
  const codeHost = new FakeCodeHost(server, services);
  codeHost.addInterceptor(({ name, parameters }, execute) =>
    process.runCall({ port: 'codeHost', method: name, parameters }, execute),
  );
  return { ...services, codeHost };
}
