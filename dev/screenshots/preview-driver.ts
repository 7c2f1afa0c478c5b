import type { Locator, Page } from '@playwright/test';

import type { LocalGitHubServer } from '../local-github-server/local-github-server';
import type { SimulatedPhone } from '../phone/simulated-phone';
import type { PreviewBackend } from '../preview/preview-backend';

const CONTROL_ROLES = ['tab', 'link', 'radio', 'checkbox', 'switch'] as const;
const LONG_PRESS_DURATION_MS = 1500;
const DRAG_STEP_COUNT = 20;
const TILE_LABEL = /^(Photo|Video|Live Photo), /;

/** Operates the page as a user does, and gives access to the stand-ins behind it. */
export class PreviewDriver {
  readonly server: LocalGitHubServer;
  readonly phone: SimulatedPhone;
  readonly sourceDirectory: string;

  constructor(
    readonly page: Page,
    backend: PreviewBackend,
  ) {
    this.server = backend.server;
    this.phone = backend.phone;
    this.sourceDirectory = backend.sourceDirectory;
  }

  /** Presses each control in turn. A string matches the start of the accessible name. */
  async pressControls(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      const pattern = typeof name === 'string' ? new RegExp(`^${RegExp.escape(name)}`) : name;
      const controls = CONTROL_ROLES.reduce(
        (locator, role) => locator.or(this.page.getByRole(role, { name: pattern })),
        this.page.getByRole('button', { name: pattern }),
      );
      await this.excludeCoveredScreens(controls).last().click();
    }
  }

  /** Presses the control of the open sheet, and waits until the sheet has closed. */
  async confirmSheet(name: string): Promise<void> {
    const sheet = await this.page.getByRole('dialog').elementHandle();
    await this.pressControls(name);
    await sheet?.waitForElementState('hidden');
  }

  async dismissSheet(): Promise<void> {
    await this.page.keyboard.press('Escape');
    await this.page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  async pressTile(index: number): Promise<void> {
    await this.locateTiles().nth(index).click();
  }

  /** Long-presses the first tile, then presses the others. */
  async selectTiles(firstIndex: number, ...otherIndexes: number[]): Promise<void> {
    await this.locateTiles().nth(firstIndex).click({ delay: LONG_PRESS_DURATION_MS });
    await this.waitForText('1 selected');
    for (const index of otherIndexes) await this.pressTile(index);
  }

  async typeText(text: string): Promise<void> {
    await this.page.getByRole('textbox').fill(text);
  }

  async scrollBy(distance: number): Promise<void> {
    await this.page.mouse.move(150, 400);
    await this.page.mouse.wheel(0, distance);
  }

  async scrollToText(text: string): Promise<void> {
    await this.locateText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  /** Leaves the thumb pressed. */
  async dragScrubber(distance: number): Promise<void> {
    const { mouse } = this.page;
    const thumb = this.page.getByRole('slider', { name: 'Date' });
    await this.scrollBy(1);
    await thumb.hover();
    await mouse.down();
    const { x = 0, y = 0, width = 0 } = (await thumb.boundingBox()) ?? {};
    await mouse.move(x + width / 2, y + distance, { steps: DRAG_STEP_COUNT });
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.locateText(text).waitFor();
  }

  private locateText(text: string | RegExp): Locator {
    const { page } = this;
    return this.excludeCoveredScreens(page.getByText(text).or(page.getByLabel(text))).first();
  }

  private locateTiles(): Locator {
    return this.excludeCoveredScreens(this.page.getByRole('button', { name: TILE_LABEL }));
  }

  /** A navigator keeps its other screens in the page, as inert elements. */
  private excludeCoveredScreens(locator: Locator): Locator {
    return locator.and(this.page.locator(':not([inert] *)')).filter({ visible: true });
  }
}
