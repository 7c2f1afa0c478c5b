import type { StoreApi } from 'zustand/vanilla';

export type SignInState =
  | {
      status: 'waiting';
      userCode: string;
      verificationUrl: string;
      expiresAtMs: number;
      isReconnecting: boolean;
    }
  | { status: 'loading' | 'approved' | 'expired' | 'denied' | 'unreachable' | 'notConfigured' };

/** The device flow. On approval, the account's stage becomes `repositorySetup`. */
export declare class SignInFlow {
  readonly state: StoreApi<SignInState>;
  /** Requests a new code and polls until an outcome. Never rejects. */
  start(): Promise<void>;
  stop(): void;
}
