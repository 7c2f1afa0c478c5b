import { inspect, isDeepStrictEqual } from 'node:util';

export type Invariant =
  | 'backedUpItemIsStored'
  | 'recordNamesExistingFile'
  | 'recordNeverRegresses'
  | 'backupCompletes'
  | 'devicesAgree'
  | 'editIsPreserved'
  | 'fileIsStoredOnce';

export class InvariantError extends Error {
  constructor(
    readonly invariant: Invariant,
    detail: string,
  ) {
    super(`${invariant}: ${detail}`);
  }
}

export function assertEqual(
  invariant: Invariant,
  subject: string,
  actual: unknown,
  expected: unknown,
): void {
  // The copies share one realm, which Jest's sandbox and Node's own modules do not.
  if (isDeepStrictEqual(structuredClone(actual), structuredClone(expected))) return;
  const [actualText, expectedText] = [actual, expected].map((value) => inspect(value, false, 4));
  throw new InvariantError(invariant, `${subject} is ${actualText}, expected ${expectedText}`);
}
