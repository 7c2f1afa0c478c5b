export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

const MIB = 1024 ** 2;
const GIB = 1024 ** 3;

const RATE_LIMITS = {
  restRequestsPerHour: 5000,
  /** A read costs 1 point and a write 5. */
  endpointPointsPerMinute: 900,
  concurrentRestRequests: 100,
  /** GitHub does not list the content-generating requests, so every REST write counts. */
  restWritesPerMinute: 80,
  restWritesPerHour: 500,
  tokenRequestsPerHour: 2000,
  codeSubmissionsPerHour: 50,
  pushesPerMinute: 6,
  /** GitHub's 15 a second, averaged: loopback has no latency to space out serial requests. */
  gitReadsPerMinute: 900,
};

/** The values that GitHub documents, or that its users report where it documents none. */
export const GITHUB_LIMITS = {
  ...RATE_LIMITS,
  deviceCodeLifetimeMs: 15 * MINUTE_MS,
  pollIntervalMs: 5 * SECOND_MS,
  /** With `Infinity`, a token never expires and comes without a refresh token. */
  accessTokenLifetimeMs: 8 * HOUR_MS,
  refreshTokenLifetimeMs: 184 * 24 * HOUR_MS,
  maxTokensPerUser: 10,
  signedUrlLifetimeMs: 5 * MINUTE_MS,
  maxBlobByteCount: 100 * MIB,
  maxPushByteCount: 2 * GIB,
  maxInlineContentByteCount: MIB,
  maxContentWriteByteCount: 37_500_000,
  maxDirectoryListingEntries: 1000,
  maxTreeEntries: 100_000,
  maxAssetByteCount: 2 * GIB - 1,
  maxAssetsPerRelease: 1000,
};

export type Limits = typeof GITHUB_LIMITS;

/** For a test whose clock stands still, where no rate-limit window would ever end. */
export const NO_RATE_LIMITS: Partial<Limits> = Object.fromEntries(
  Object.keys(RATE_LIMITS).map((name) => [name, Number.MAX_SAFE_INTEGER]),
);
