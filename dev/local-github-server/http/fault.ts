import type { ReplyHeaders } from './reply';
import type { Method } from './route';

export type FaultEffect =
  /** Replies with an error, instead of handling the request or after handling it. */
  | { type: 'fail' | 'failAfterEffect'; status: number; message?: string; headers?: ReplyHeaders }
  /** Closes the connection without handling the request. */
  | { type: 'drop' }
  /** Handles the request, then closes the connection without a response. */
  | { type: 'dropResponse' }
  /** Neither reads nor replies until the client gives up. */
  | { type: 'stall' }
  /** Closes the connection after `byteCount` bytes of that body. */
  | { type: 'truncateRequest' | 'truncateResponse'; byteCount: number }
  /** Handles the request normally once `callback` has finished. */
  | { type: 'runBefore'; callback: () => unknown };

export interface Fault {
  method?: Method;
  /** Tested against the path with its query string. */
  path?: RegExp;
  /** How many matching requests pass before the first is affected. Defaults to 0. */
  skipCount?: number;
  /** How many requests are affected. Defaults to 1. */
  count?: number;
  effect: FaultEffect;
}
