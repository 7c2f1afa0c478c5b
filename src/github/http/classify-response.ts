import { strFromU8 } from 'fflate';

import {
  CodeHostError,
  type CodeHostErrorKind,
  type RejectionReason,
} from '../../domain/ports/code-host-error';
import type { HttpResponse } from '../../domain/ports/http-transport';

const DEFAULT_RATE_LIMIT_DELAY_MS = 60_000;
const MIN_RATE_LIMIT_DELAY_MS = 1_000;
const MAX_INSPECTED_BYTE_COUNT = 4096;
const MAX_DETAIL_LENGTH = 300;

/** GitHub has no error code for most refusals, so only the text tells them apart. */
const REJECTION_PATTERNS: [RejectionReason, RegExp][] = [
  ['overQuota', /size quota/i],
  ['archived', /was archived/i],
  ['blocked', /access blocked|(is|has been) disabled|account (is|was) suspended/i],
  ['releaseImmutable', /immutable release/i],
  ['releaseFull', /"file_count"/],
  ['alreadyExists', /"already_exists"|name already exists/i],
  ['tooLarge', /GH001|exceeds maximum allowed size|"field":\s*"size"/],
];

/** The trees endpoint answers an unknown object id with 422 and this text, not with 404. */
const UNKNOWN_OBJECT_PATTERN = /Invalid object requested/;

const REJECTION_REASONS_BY_STATUS: Record<number, RejectionReason> = {
  413: 'tooLarge',
  451: 'blocked',
};

const ERROR_KINDS_BY_STATUS: Record<number, CodeHostErrorKind> = {
  401: 'unauthorized',
  404: 'notFound',
  408: 'timeout',
};

export function isSuccessful({ status }: HttpResponse): boolean {
  return status >= 200 && status < 300;
}

/** The error for a refusal that GitHub explained in `text`. */
export function createRejectionError(
  summary: string,
  text: string,
  reason = REJECTION_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0],
): CodeHostError {
  const detail = text.replace(/\s+/g, ' ').trim().slice(0, MAX_DETAIL_LENGTH);
  return new CodeHostError('rejected', `${summary}: ${detail}`, { reason });
}

/** The error for a response that is not 2xx. `nowMs` is the phone's time. */
export function classifyResponse(
  operation: string,
  response: HttpResponse,
  nowMs: number,
): CodeHostError {
  const { status } = response;
  const summary = `${operation} returned HTTP ${status}`;
  const text = strFromU8(response.body.subarray(0, MAX_INSPECTED_BYTE_COUNT));

  const delayMs = getRateLimitDelayMs(response, text, nowMs);
  if (delayMs !== null) {
    const resetAtMs = nowMs + Math.max(delayMs, MIN_RATE_LIMIT_DELAY_MS);
    return new CodeHostError('rateLimited', summary, { resetAtMs });
  }
  if (status >= 500) return new CodeHostError('server', summary);
  if (status < 400) return new CodeHostError('invalidResponse', summary);
  const kind = ERROR_KINDS_BY_STATUS[status];
  if (kind) return new CodeHostError(kind, summary);
  if (UNKNOWN_OBJECT_PATTERN.test(text)) return new CodeHostError('notFound', summary);
  return createRejectionError(summary, text, REJECTION_REASONS_BY_STATUS[status]);
}

/** Returns null for a response that is not a rate limit. */
function getRateLimitDelayMs(
  { status, headers }: HttpResponse,
  text: string,
  nowMs: number,
): number | null {
  if (status !== 403 && status !== 429) return null;

  const retryAfterSec = Number(headers['retry-after']);
  if (Number.isFinite(retryAfterSec)) return retryAfterSec * 1000;

  const resetAtSec = Number(headers['x-ratelimit-reset']);
  if (headers['x-ratelimit-remaining'] === '0' && Number.isFinite(resetAtSec)) {
    // The reset time is on the server's clock, and the phone's clock can differ from it.
    const serverTimeMs = Date.parse(headers.date ?? '');
    return resetAtSec * 1000 - (Number.isNaN(serverTimeMs) ? nowMs : serverTimeMs);
  }
  return status === 429 || /rate limit/i.test(text) ? DEFAULT_RATE_LIMIT_DELAY_MS : null;
}
