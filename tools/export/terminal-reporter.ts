import type { Clock } from '../../src/domain/ports/clock';
import type { ExportProgress } from './export-library';

const TERMINAL_INTERVAL_MS = 100;
const LOG_FILE_INTERVAL_MS = 10_000;

/** Redraws one progress line on a terminal, and appends a line now and then to a log file. */
export class TerminalReporter {
  private lastReportAtMs = -Infinity;

  constructor(
    private readonly stream: NodeJS.WriteStream,
    private readonly clock: Clock,
  ) {}

  printMessage(message: string): void {
    this.clearProgress();
    this.stream.write(`${message}\n`);
  }

  reportProgress({ finishedFileCount, totalFileCount, downloadedByteCount }: ExportProgress): void {
    const intervalMs = this.stream.isTTY ? TERMINAL_INTERVAL_MS : LOG_FILE_INTERVAL_MS;
    if (this.clock.getTimeMs() - this.lastReportAtMs < intervalMs) return;
    this.lastReportAtMs = this.clock.getTimeMs();
    const megabytes = (downloadedByteCount / 1_000_000).toFixed(1);
    const line = `${finishedFileCount} of ${totalFileCount} files, ${megabytes} MB downloaded`;
    this.clearProgress();
    this.stream.write(this.stream.isTTY ? line : `${line}\n`);
  }

  private clearProgress(): void {
    if (!this.stream.isTTY) return;
    this.stream.clearLine(0);
    this.stream.cursorTo(0);
  }
}
