import type { PreviewBackend } from '../preview/preview-backend';
import type { FixtureName } from './fixtures';
import type { PreviewDriver } from './preview-driver';

/** One state of one screen. */
export interface Scene {
  /** The prefix of its files. */
  name: string;
  /** Leads here from the previous scene of the scenario. */
  act?: (driver: PreviewDriver) => unknown;
  /** Visible text or an accessibility label that proves that the state was reached. */
  expectedText: string | RegExp;
}

/** One launch of the app, and the scenes that it passes through in order. */
export interface Scenario {
  fixture: FixtureName;
  /** Runs before the launch. */
  arrange?: (backend: PreviewBackend) => unknown;
  /** The route to launch on. Defaults to `/`. */
  path?: string;
  /** The time at the launch, in ISO 8601. Defaults to `DEFAULT_START_TIME`. */
  startTime?: string;
  /** Matches the console output that the scenario provokes on purpose. */
  expectedConsoleOutput?: RegExp;
  scenes: Scene[];
}

/** Gives the callbacks in `scenarios` their types. */
export function defineScenarios(scenarios: Scenario[]): Scenario[] {
  return scenarios;
}
