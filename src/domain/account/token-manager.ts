import pLimit from 'p-limit';
import * as v from 'valibot';

import type { AccessTokenProvider, Tokens } from '../ports/code-host';
import { CodeHostError } from '../ports/code-host-error';
import type { Services } from '../ports/services';

const TOKENS_KEY = 'tokens';
/** A token is refreshed this long before it expires, so that a transfer does not start with it. */
const EXPIRY_MARGIN_MS = 5 * 60_000;

const tokensSchema = v.object({
  accessToken: v.string(),
  refreshToken: v.nullable(v.string()),
  expiresAtMs: v.nullable(v.number()),
});

/** Keeps the tokens in secure storage, and refreshes them one request at a time. */
export class TokenManager implements AccessTokenProvider {
  private readonly runExclusively = pLimit(1);
  private tokens: Tokens | null = null;
  /** A refresh invalidates the stored tokens, so the new ones are kept until a save succeeds. */
  private unsavedTokens: Tokens | null = null;

  constructor(private readonly services: Pick<Services, 'clock' | 'codeHost' | 'secureStore'>) {}

  getAccessToken(): Promise<string> {
    return this.runExclusively(async () => {
      const tokens = await this.loadTokens();
      const refreshAtMs = (tokens.expiresAtMs ?? Infinity) - EXPIRY_MARGIN_MS;
      const isExpiring = this.services.clock.getTimeMs() >= refreshAtMs;
      return isExpiring ? this.refreshTokens(tokens) : tokens.accessToken;
    });
  }

  replaceAccessToken(rejectedToken: string): Promise<string> {
    return this.runExclusively(async () => {
      const tokens = await this.loadTokens();
      return tokens.accessToken === rejectedToken ? this.refreshTokens(tokens) : tokens.accessToken;
    });
  }

  setTokens(tokens: Tokens): Promise<void> {
    return this.runExclusively(() => this.saveTokens(tokens));
  }

  clearTokens(): Promise<void> {
    return this.runExclusively(() => this.deleteTokens());
  }

  private async loadTokens(): Promise<Tokens> {
    if (this.unsavedTokens) await this.saveTokens(this.unsavedTokens);
    if (this.tokens) return this.tokens;
    const json = await this.services.secureStore.getItem(TOKENS_KEY);
    if (json === null) throw new CodeHostError('unauthorized', 'Secure storage holds no token');
    this.tokens = v.parse(tokensSchema, JSON.parse(json));
    return this.tokens;
  }

  private async refreshTokens({ refreshToken }: Tokens): Promise<string> {
    const tokens = refreshToken && (await this.services.codeHost.refreshTokens(refreshToken));
    if (!tokens) {
      await this.deleteTokens();
      throw new CodeHostError('unauthorized', 'The access token cannot be refreshed');
    }
    await this.saveTokens(tokens);
    return tokens.accessToken;
  }

  private async saveTokens(tokens: Tokens): Promise<void> {
    this.unsavedTokens = tokens;
    await this.services.secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens));
    this.unsavedTokens = null;
    this.tokens = tokens;
  }

  private async deleteTokens(): Promise<void> {
    this.tokens = null;
    this.unsavedTokens = null;
    await this.services.secureStore.deleteItem(TOKENS_KEY);
  }
}
