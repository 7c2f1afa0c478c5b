import type { LocalGitHubServer } from '../local-github-server/local-github-server';

interface TrafficSummary {
  requestCount: number;
  sentByteCount: number;
  receivedByteCount: number;
}

/** Counts bodies only, and leaves out the requests of signing in and refreshing a token. */
export function summarizeTraffic({ traffic }: LocalGitHubServer): TrafficSummary {
  const requests = traffic.requests.filter(({ path }) => !path.startsWith('/login/'));
  return {
    requestCount: requests.length,
    sentByteCount: requests.reduce((sum, request) => sum + request.requestByteCount, 0),
    receivedByteCount: requests.reduce((sum, request) => sum + request.responseByteCount, 0),
  };
}
