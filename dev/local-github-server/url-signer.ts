import { createHmac, randomBytes } from 'node:crypto';

import type { Limits } from './limits';
import type { ServerClock } from './server-context';

/** Issues and verifies the expiring URLs of the download origin. */
export class UrlSigner {
  private readonly key = randomBytes(32);

  constructor(
    private readonly downloadOrigin: string,
    private readonly clock: ServerClock,
    private readonly limits: Limits,
  ) {}

  createUrl(path: string): string {
    const url = new URL(path, this.downloadOrigin);
    url.searchParams.set('se', String(this.clock.getTimeMs() + this.limits.signedUrlLifetimeMs));
    url.searchParams.set('sig', this.computeSignature(url));
    return url.href;
  }

  verifyUrl(url: URL): 'valid' | 'expired' | 'forged' {
    if (url.searchParams.get('sig') !== this.computeSignature(url)) return 'forged';
    return this.clock.getTimeMs() < Number(url.searchParams.get('se')) ? 'valid' : 'expired';
  }

  private computeSignature(url: URL): string {
    return createHmac('sha256', this.key)
      .update(`${url.pathname}\n${url.searchParams.get('se')}`)
      .digest('hex');
  }
}
