/** A part of the app that works by itself while an account is set up. */
export interface Worker {
  /** Loads its persisted state, subscribes to its triggers and resumes its work. Idempotent. */
  start(): Promise<void>;
  /** Aborts its work, cancels its timers and resolves when nothing runs. It can start again. */
  stop(): Promise<void>;
  /** Resolves when nothing can run without a delay or an outside event. */
  waitUntilIdle(): Promise<void>;
}
