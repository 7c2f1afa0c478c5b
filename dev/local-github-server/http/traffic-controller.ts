import { BandwidthLimiter } from './bandwidth-limiter';
import type { Fault, FaultEffect } from './fault';

/** The byte counts cover bodies only, and grow while the request is in progress. */
export interface LoggedRequest {
  method: string;
  /** With the query string. */
  path: string;
  /** Null until a response starts. */
  status: number | null;
  requestByteCount: number;
  responseByteCount: number;
}

/** An omitted member is unlimited. */
export interface Throttle {
  uploadBytesPerSecond?: number;
  downloadBytesPerSecond?: number;
  /** The round-trip time, added once to each request. */
  latencyMs?: number;
}

/** The network between the client and both origins: its log, its speed and its failures. */
export class TrafficController {
  readonly requests: LoggedRequest[] = [];
  readonly uplink = new BandwidthLimiter();
  readonly downlink = new BandwidthLimiter();
  latencyMs = 0;
  private faults: (Fault & { skipCount: number; count: number })[] = [];

  clearRequests(): void {
    this.requests.length = 0;
  }

  setThrottle(throttle: Throttle): void {
    this.uplink.bytesPerSecond = throttle.uploadBytesPerSecond ?? Infinity;
    this.downlink.bytesPerSecond = throttle.downloadBytesPerSecond ?? Infinity;
    this.latencyMs = throttle.latencyMs ?? 0;
  }

  /** Of the faults that match a request, the one that was added first applies. */
  addFault(fault: Fault): void {
    this.faults.push({ ...fault, skipCount: fault.skipCount ?? 0, count: fault.count ?? 1 });
  }

  clearFaults(): void {
    this.faults = [];
  }

  takeFaultEffect({ method, path }: LoggedRequest): FaultEffect | null {
    const fault = this.faults.find(
      (candidate) =>
        candidate.count > 0 &&
        (candidate.method ?? method) === method &&
        (candidate.path?.test(path) ?? true),
    );
    if (!fault) return null;
    if (fault.skipCount > 0) {
      fault.skipCount -= 1;
      return null;
    }
    fault.count -= 1;
    return fault.effect;
  }
}
