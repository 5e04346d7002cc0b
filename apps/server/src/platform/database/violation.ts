import { DrizzleQueryError } from 'drizzle-orm';

const SQLSTATES = { not_null: '23502', unique: '23505' };

/** Whether a query failed on a constraint of this kind. */
export function violates(error: unknown, kind: keyof typeof SQLSTATES): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  return cause !== undefined && 'code' in cause && cause.code === SQLSTATES[kind];
}
