export type ReplyHeaders = Record<string, string>;

export interface Reply {
  status: number;
  headers?: ReplyHeaders;
  body?: Buffer | AsyncIterable<Buffer>;
}

/** Ends a route with `reply`. */
export class ReplyError extends Error {
  override readonly name = 'ReplyError';

  constructor(readonly reply: Reply) {
    super(`The request ended with status ${reply.status}`);
  }
}

export function createTextReply(status: number, text: string, headers?: ReplyHeaders): Reply {
  return {
    status,
    headers: { 'content-type': 'text/plain; charset=utf-8', ...headers },
    body: Buffer.from(text),
  };
}

export function createJsonReply(status: number, value: unknown, headers?: ReplyHeaders): Reply {
  return createTextReply(status, JSON.stringify(value), {
    'content-type': 'application/json; charset=utf-8',
    ...headers,
  });
}

interface RestErrorDetails {
  headers?: ReplyHeaders;
  /** Members of the body besides `message`, such as `errors`. */
  fields?: Record<string, unknown>;
}

export function createRestError(
  status: number,
  message: string,
  { headers, fields }: RestErrorDetails = {},
): ReplyError {
  const body = {
    message,
    ...fields,
    documentation_url: 'https://docs.github.com/rest',
    status: String(status),
  };
  return new ReplyError(createJsonReply(status, body, headers));
}

export function createNotFoundError(): ReplyError {
  return createRestError(404, 'Not Found');
}

export function createValidationError(
  error: { resource: string; code: string; field: string; message?: string },
  message = 'Validation Failed',
): ReplyError {
  return createRestError(422, message, { fields: { errors: [error] } });
}

/** Runs `createReply` and returns the reply of a `ReplyError` instead of throwing it. */
export async function resolveReply(createReply: () => Reply | Promise<Reply>): Promise<Reply> {
  try {
    return await createReply();
  } catch (error) {
    if (error instanceof ReplyError) return error.reply;
    throw error;
  }
}
