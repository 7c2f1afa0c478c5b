import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Browser, Page } from '@playwright/test';
import pLimit from 'p-limit';

import { createPhonePage, launchChromium } from '../preview/chromium';
import type { WebBundle } from '../preview/web-bundle';
import { captureVariants } from './capture-variants';
import { Fixtures } from './fixtures';
import { PreviewDriver } from './preview-driver';
import type { Scenario } from './scenario';

const CONCURRENT_PAGE_COUNT = 3;
const DEVICE_SCALE_FACTOR = 1.5;
const ACTION_TIMEOUT_MS = 120_000;

/** Chromium logs every error response, and the scenarios provoke them. */
const IGNORED_CONSOLE_OUTPUT = /^Failed to load resource/;

interface RunOptions {
  bundle: WebBundle;
  outputDirectory: string;
  /** The scenes to save. */
  sceneNames: string[];
}

/** Returns one message for each scene that was not reached and for each console warning. */
export async function runScenarios(scenarios: Scenario[], options: RunOptions): Promise<string[]> {
  await mkdir(options.outputDirectory, { recursive: true });
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'screenshots-'));
  const browser = await launchChromium();
  try {
    const fixtures = await Fixtures.build(workDirectory, options.bundle);
    const problems = await pLimit(CONCURRENT_PAGE_COUNT).map(
      selectScenarios(scenarios, options.sceneNames),
      (scenario, index) => runScenario(scenario, `scenario-${index}`, browser, fixtures, options),
    );
    return problems.flat();
  } finally {
    await browser.close();
    await rm(workDirectory, { recursive: true });
  }
}

/** Keeps each scenario up to its last requested scene, because the earlier ones lead there. */
function selectScenarios(scenarios: Scenario[], sceneNames: string[]): Scenario[] {
  return scenarios
    .map((scenario) => {
      const lastIndex = scenario.scenes.findLastIndex(({ name }) => sceneNames.includes(name));
      return { ...scenario, scenes: scenario.scenes.slice(0, lastIndex + 1) };
    })
    .filter(({ scenes }) => scenes.length > 0);
}

async function runScenario(
  scenario: Scenario,
  copyName: string,
  browser: Browser,
  fixtures: Fixtures,
  { outputDirectory, sceneNames }: RunOptions,
): Promise<string[]> {
  const backend = await fixtures.startBackend(scenario.fixture, copyName, scenario.startTime);
  const page = await createPhonePage(browser, { deviceScaleFactor: DEVICE_SCALE_FACTOR });
  const driver = new PreviewDriver(page, backend);
  const problems: string[] = [];
  let sceneName = scenario.scenes[0]?.name;

  watchConsole(page, (output) => {
    if (!scenario.expectedConsoleOutput?.test(output)) problems.push(`${sceneName}: ${output}`);
  });
  try {
    await scenario.arrange?.(backend);
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await page.clock.install({ time: backend.phone.clock.getTimeMs() });
    await page.goto(backend.url + (scenario.path ?? '/'));
    for (const { name, act, expectedText } of scenario.scenes) {
      sceneName = name;
      await act?.(driver);
      await driver.waitForText(expectedText);
      if (!sceneNames.includes(name)) continue;
      await captureVariants(driver, name, outputDirectory);
      console.log(`Saved ${name}`);
    }
  } catch (error) {
    console.log(`Failed ${sceneName}`);
    problems.push(`${sceneName} was not reached: ${(error as Error).message}`);
    await page.screenshot({ path: path.join(outputDirectory, `${sceneName}.failed.png`) });
  } finally {
    page.removeAllListeners('console').removeAllListeners('pageerror');
    await page.context().close();
    await backend.close();
  }
  return problems;
}

function watchConsole(page: Page, onOutput: (output: string) => void): void {
  page.on('pageerror', (error) => onOutput(`Uncaught ${error.stack}`));
  page.on('console', (message) => {
    const isProblem = message.type() === 'warning' || message.type() === 'error';
    if (isProblem && !IGNORED_CONSOLE_OUTPUT.test(message.text())) onOutput(message.text());
  });
}
