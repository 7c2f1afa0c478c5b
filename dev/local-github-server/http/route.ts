import type { IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';

import * as v from 'valibot';

import { createRestError, type Reply } from './reply';

export type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface ServerRequest {
  url: URL;
  headers: IncomingHttpHeaders;
  /** A decoded path parameter, or '' when the path has none named `name`. */
  getParameter(name: string): string;
  /** Yields the part of the body that has not been read. Throws when the connection drops. */
  readBody(): AsyncIterable<Buffer>;
}

export interface Route {
  method: Method;
  /** Express path patterns. */
  paths: string[];
  handleRequest(request: ServerRequest): Reply | Promise<Reply>;
}

export async function readJsonBody<Schema extends v.GenericSchema>(
  request: ServerRequest,
  schema: Schema,
): Promise<v.InferOutput<Schema>> {
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), await text(request.readBody()));
  if (!json.success) throw createRestError(400, 'Problems parsing JSON');
  const body = v.safeParse(schema, json.output);
  if (!body.success) throw createRestError(422, `Invalid request.\n\n${v.summarize(body.issues)}`);
  return body.output;
}
