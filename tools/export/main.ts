import { SystemClock } from '../../src/domain/system-clock';
import { GitHubCodeHost } from '../../src/github/github-code-host';
import { GITHUB_HOSTS } from '../../src/github/github-hosts';
import { NodeCryptography } from '../node/node-cryptography';
import { NodeHttpTransport } from '../node/node-http-transport';
import type { ExportServices } from './export-library';
import { runExportCommand } from './run-export-command';
import { TerminalReporter } from './terminal-reporter';

async function main(): Promise<void> {
  const clock = new SystemClock();
  const reporter = new TerminalReporter(process.stderr, clock);
  const services: ExportServices = {
    clock,
    createCodeHost: (fileStore) =>
      new GitHubCodeHost({
        clientId: undefined,
        hosts: GITHUB_HOSTS,
        httpTransport: new NodeHttpTransport(fileStore),
        cryptography: new NodeCryptography(),
        fileStore,
        clock,
      }),
    printMessage: (message) => reporter.printMessage(message),
    reportProgress: (progress) => reporter.reportProgress(progress),
  };
  process.exitCode = await runExportCommand(services, process.argv.slice(2), process.env);
}

void main();
