import type { FileStore } from '../../../src/domain/ports/file-store';
import type { SystemUi } from '../../../src/domain/ports/system-ui';

/** The browser's closest equivalent of each of the phone's system screens. */
export class BrowserSystemUi implements SystemUi {
  private popup: Window | null = null;

  constructor(
    private readonly fileStore: FileStore,
    private readonly grantPermission: () => Promise<void>,
  ) {}

  async openBrowser(url: string): Promise<void> {
    this.popup = window.open(url, 'in-app-browser', 'popup,width=430,height=720');
  }

  async closeBrowser(): Promise<void> {
    this.popup?.close();
  }

  async openAppSettings(): Promise<void> {
    if (window.confirm('Allow access to all photos?')) await this.grantPermission();
  }

  copyText(text: string): Promise<void> {
    return navigator.clipboard.writeText(text);
  }

  /** Downloads the files. They are read first, because the next share deletes them. */
  async shareFiles(paths: string[]): Promise<void> {
    for (const path of paths) {
      const response = await fetch(this.fileStore.getUri(path));
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await response.blob());
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      URL.revokeObjectURL(link.href);
    }
  }

  playHaptic(): void {}
}
