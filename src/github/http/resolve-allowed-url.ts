import { createInvalidResponseError } from '../create-invalid-response-error';

/** Resolves a URL from a response against `baseUrl`, and refuses an origin that is not allowed. */
export function resolveAllowedUrl(url: string, baseUrl: string, allowedOrigins: string[]): URL {
  let resolvedUrl: URL;
  try {
    resolvedUrl = new URL(url, baseUrl);
  } catch {
    throw createInvalidResponseError('The response holds a malformed URL');
  }
  if (!allowedOrigins.includes(resolvedUrl.origin)) {
    throw createInvalidResponseError(`The response refers to the origin ${resolvedUrl.origin}`);
  }
  return resolvedUrl;
}
