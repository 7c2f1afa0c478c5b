import { inspect } from 'node:util';

const BASE64_GROUP_BYTE_COUNT = 3;

/** The token, and the part of its base64 form that is the same whatever text surrounds it. */
function listEncodings(token: string): string[] {
  const base64Forms = [0, 1, 2].map((offset) => {
    const text = token.slice(offset);
    const wholeGroups = text.slice(0, text.length - (text.length % BASE64_GROUP_BYTE_COUNT));
    return Buffer.from(wholeGroups).toString('base64');
  });
  return [token, ...base64Forms];
}

function listTexts(value: unknown, visited = new Set<unknown>()): string[] {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null || visited.has(value)) return [];
  visited.add(value);
  if (ArrayBuffer.isView(value)) {
    return [Buffer.from(value.buffer, value.byteOffset, value.byteLength).toString('latin1')];
  }
  if (Symbol.iterator in value) {
    return [...(value as Iterable<unknown>)].flatMap((element) => listTexts(element, visited));
  }
  // An error's message, stack and cause are not enumerable.
  return Reflect.ownKeys(value).flatMap((key) => [
    inspect(key),
    ...listTexts(Reflect.get(value, key), visited),
  ]);
}

/** Those of `tokens` that occur anywhere in `value`, as text or bytes, plain or base64-encoded. */
export function findTokens(value: unknown, tokens: string[]): string[] {
  const texts = listTexts(value);
  return tokens.filter((token) =>
    listEncodings(token).some((encoding) => texts.some((text) => text.includes(encoding))),
  );
}
