export type CodeHostErrorKind =
  | 'unauthorized'
  | 'rateLimited'
  | 'conflict'
  | 'notFound'
  | 'timeout'
  | 'network'
  | 'server'
  | 'rejected'
  | 'invalidResponse';

/** Why the code host refused a request, where it says so. */
export type RejectionReason =
  | 'archived'
  | 'blocked'
  | 'overQuota'
  | 'tooLarge'
  | 'alreadyExists'
  | 'releaseFull'
  | 'releaseImmutable'
  | 'clientMisconfigured';

interface CodeHostErrorOptions {
  resetAtMs?: number;
  reason?: RejectionReason;
  cause?: unknown;
}

/** The failure of a code host operation. `message` never holds a token or a signed URL. */
export class CodeHostError extends Error {
  override readonly name = 'CodeHostError';
  readonly kind: CodeHostErrorKind;
  /** For `rateLimited`: when requests may resume, on the phone's clock. */
  readonly resetAtMs: number | null;
  /** For `rejected`. */
  readonly reason: RejectionReason | null;

  constructor(kind: CodeHostErrorKind, message: string, options: CodeHostErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.kind = kind;
    this.resetAtMs = options.resetAtMs ?? null;
    this.reason = options.reason ?? null;
  }
}

export function isCodeHostError(
  error: unknown,
  ...kinds: CodeHostErrorKind[]
): error is CodeHostError {
  return error instanceof CodeHostError && (kinds.length === 0 || kinds.includes(error.kind));
}
