import type { HapticEffect, SystemUi } from '../../src/domain/ports/system-ui';

export class FakeSystemUi implements SystemUi {
  readonly openedUrls: string[] = [];
  /** One element for each share sheet. */
  readonly sharedPathLists: string[][] = [];
  readonly hapticEffects: HapticEffect[] = [];
  isBrowserOpen = false;
  hasOpenedAppSettings = false;
  clipboardText: string | null = null;

  async openBrowser(url: string): Promise<void> {
    this.openedUrls.push(url);
    this.isBrowserOpen = true;
  }

  async closeBrowser(): Promise<void> {
    this.isBrowserOpen = false;
  }

  async openAppSettings(): Promise<void> {
    this.hasOpenedAppSettings = true;
  }

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }

  async shareFiles(paths: string[]): Promise<void> {
    this.sharedPathLists.push(paths);
  }

  playHaptic(effect: HapticEffect): void {
    this.hapticEffects.push(effect);
  }
}
