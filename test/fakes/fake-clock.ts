import { setImmediate } from 'node:timers/promises';

import { throwIfAborted } from '../../src/domain/ports/abort-error';
import type { Clock } from '../../src/domain/ports/clock';

interface Timer {
  remainingMs: number;
  callback: () => void;
}

export const DEFAULT_TIME_MS = Date.parse('2026-06-15T12:00:00Z');

/** Time passes only through `advanceTime` and `sleep`. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  private offsetFormat: Intl.DateTimeFormat | null = null;

  constructor(private timeMs = DEFAULT_TIME_MS) {}

  get timerCount(): number {
    return this.timers.size;
  }

  /** `timeZone` is an IANA name, such as `Pacific/Auckland`. The initial zone is UTC. */
  setTimeZone(timeZone: string): void {
    this.offsetFormat = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  }

  /** Changes the wall clock without affecting timers, as the phone's date setting does. */
  setTime(timeMs: number): void {
    this.timeMs = timeMs;
  }

  /** Synchronously fires the timers that become due, in order. */
  advanceTime(durationMs: number): void {
    let remainingMs = Math.max(0, durationMs);
    let timer = this.findNextTimer();
    while (timer && timer.remainingMs <= remainingMs) {
      remainingMs -= timer.remainingMs;
      this.elapseTime(timer.remainingMs);
      this.timers.delete(timer);
      timer.callback();
      timer = this.findNextTimer();
    }
    this.elapseTime(remainingMs);
  }

  getTimeMs(): number {
    return this.timeMs;
  }

  getUtcOffsetMinutes(timeMs: number): number {
    const match = /GMT([+-])(\d\d):(\d\d)/.exec(this.offsetFormat?.format(timeMs) ?? '');
    if (!match) return 0;
    const minutes = Number(match[2]) * 60 + Number(match[3]);
    return match[1] === '-' ? -minutes : minutes;
  }

  async sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
    throwIfAborted(signal);
    this.advanceTime(durationMs);
    await this.yieldToEventLoop();
    throwIfAborted(signal);
  }

  setTimer(delayMs: number, callback: () => void): () => void {
    const timer = { remainingMs: Math.max(0, delayMs), callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  yieldToEventLoop(): Promise<void> {
    return setImmediate();
  }

  private elapseTime(durationMs: number): void {
    this.timeMs += durationMs;
    for (const timer of this.timers) timer.remainingMs -= durationMs;
  }

  private findNextTimer(): Timer | undefined {
    return [...this.timers].sort((first, second) => first.remainingMs - second.remainingMs)[0];
  }
}
