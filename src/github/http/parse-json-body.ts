import { strFromU8 } from 'fflate';
import * as v from 'valibot';

import type { HttpResponse } from '../../domain/ports/http-transport';
import { createInvalidResponseError } from '../create-invalid-response-error';

const jsonSchema = v.pipe(v.string(), v.parseJson());

/** The error names the invalid field but neither its value nor a cause, which can hold a token. */
export function parseJsonBody<Schema extends v.GenericSchema>(
  operation: string,
  response: HttpResponse,
  schema: Schema,
): v.InferOutput<Schema> {
  const json = v.safeParse(jsonSchema, strFromU8(response.body));
  if (!json.success) throw createInvalidResponseError(`${operation} returned invalid JSON`);

  const result = v.safeParse(schema, json.output, { abortEarly: true });
  if (result.success) return result.output;
  const fieldPath = v.getDotPath(result.issues[0]) ?? 'the root';
  throw createInvalidResponseError(`${operation} returned an invalid value at ${fieldPath}`);
}
