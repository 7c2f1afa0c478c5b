import pLimit from 'p-limit';

import { createApp } from '../../src/domain/create-app';
import type { Services } from '../../src/domain/ports/services';
import { FakeCodeHost } from '../fakes/fake-code-host';
import type { TestApp } from './launch-app';

export interface KillableApp {
  /** Resolves when the app is idle, or with `true` when it is killed. */
  wasKilled: Promise<boolean>;
  /** From now on, no call of this launch to a port has an effect or returns. */
  kill: () => Promise<never>;
}

/**
 * Launches the app again on the phone of `closedApp`. `shouldKill` is asked before and after each
 * request and each database commit.
 */
export function launchKillableApp(
  { services, limits }: TestApp,
  shouldKill: (step: string) => boolean = () => false,
): KillableApp {
  const killed = Promise.withResolvers<boolean>();
  let isKilled = false;
  const kill = (): Promise<never> => {
    isKilled = true;
    killed.resolve(true);
    return new Promise(() => {});
  };
  const runStep = async <Result>(name: string, execute: () => Promise<Result>): Promise<Result> => {
    if (isKilled || shouldKill(`before ${name}`)) return kill();
    const result = await execute();
    return isKilled || shouldKill(`after ${name}`) ? kill() : result;
  };
  const stopAtKill = <Port extends object>(port: Port): Port =>
    new Proxy(port, {
      get(target, key) {
        const member: unknown = Reflect.get(target, key);
        if (typeof member !== 'function') return member;
        return (...parameters: unknown[]) => (isKilled ? kill() : member.apply(target, parameters));
      },
    });

  const fileStore = stopAtKill(services.fileStore);
  const codeHost = new FakeCodeHost(services.codeHostServer, { ...services, fileStore });
  codeHost.addInterceptor(({ name }, execute) => runStep(name, execute));
  const launchServices: Services = {
    ...services,
    codeHost,
    fileStore,
    imageProcessor: stopAtKill(services.imageProcessor),
    mediaLibrary: stopAtKill(services.mediaLibrary),
    async openSqlConnection(storage) {
      const connection = await services.openSqlConnection(storage);
      const executeScript = connection.executeScript.bind(connection);
      connection.executeScript = (sql) =>
        sql === 'commit' ? runStep('commit', () => executeScript(sql)) : executeScript(sql);
      return stopAtKill(connection);
    },
  };

  const runApp = async (): Promise<boolean> => {
    const app = await createApp(launchServices, limits);
    // WatermelonDB logs a warning for writes that queue behind one that never returns.
    const runExclusively = pLimit(1);
    const executeStatements = app.database.executeStatements.bind(app.database);
    app.database.executeStatements = (statements) => runExclusively(executeStatements, statements);
    await app.start();
    await app.waitUntilIdle();
    await app.close();
    return false;
  };
  return { wasKilled: Promise.race([killed.promise, runApp()]), kill };
}
