import type { SqlValue } from './sql-connection';

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

export function createFragment(sql: string, ...parameters: SqlValue[]): SqlFragment {
  return { sql, parameters };
}

export function joinFragments(fragments: SqlFragment[], separator: string): SqlFragment {
  return {
    sql: fragments.map(({ sql }) => sql).join(` ${separator} `),
    parameters: fragments.flatMap(({ parameters }) => parameters),
  };
}

/** No conditions give a true `and`, and a false `or`. */
export function combineConditions(operator: 'and' | 'or', conditions: SqlFragment[]): SqlFragment {
  if (conditions.length === 0) return createFragment(operator === 'and' ? 'true' : 'false');
  const { sql, parameters } = joinFragments(conditions, operator);
  return { sql: `(${sql})`, parameters };
}
