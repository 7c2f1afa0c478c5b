export type HapticEffect = 'mediumImpact' | 'lightImpact' | 'selection' | 'success';

/** Interface elements that belong to the operating system. */
export interface SystemUi {
  /** Opens the in-app browser and resolves without waiting for it to close. */
  openBrowser(url: string): Promise<void>;
  /** Has no effect where the platform does not allow it, or when no browser is open. */
  closeBrowser(): Promise<void>;
  openAppSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Presents the share sheet for `FileStore` files, whose names the recipient sees. */
  shareFiles(paths: string[]): Promise<void>;
  playHaptic(effect: HapticEffect): void;
}
