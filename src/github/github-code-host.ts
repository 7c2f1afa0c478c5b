import type {
  AccessTokenProvider,
  CodeHost,
  CodeHostSession,
  DeviceCode,
  DeviceCodePollResult,
  Tokens,
} from '../domain/ports/code-host';
import type { GitHubServices } from './github-services';
import { GitHubSession } from './github-session';
import { OAuthClient } from './oauth-client';

interface GitHubCodeHostOptions extends GitHubServices {
  /** The id of an OAuth app that has the device flow enabled. */
  clientId: string | undefined;
}

export class GitHubCodeHost implements CodeHost {
  readonly isConfigured: boolean;
  private readonly services: GitHubServices;
  private readonly oauthClient: OAuthClient;

  constructor({ clientId, ...services }: GitHubCodeHostOptions) {
    this.isConfigured = Boolean(clientId);
    this.services = services;
    this.oauthClient = new OAuthClient(services, clientId);
  }

  requestDeviceCode(): Promise<DeviceCode> {
    return this.oauthClient.requestDeviceCode();
  }

  pollDeviceCode(deviceCode: string): Promise<DeviceCodePollResult> {
    return this.oauthClient.pollDeviceCode(deviceCode);
  }

  refreshTokens(refreshToken: string): Promise<Tokens | null> {
    return this.oauthClient.refreshTokens(refreshToken);
  }

  openSession(tokenProvider: AccessTokenProvider): CodeHostSession {
    return new GitHubSession(this.services, tokenProvider);
  }
}
