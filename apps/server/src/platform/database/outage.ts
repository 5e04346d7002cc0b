import { DrizzleQueryError } from 'drizzle-orm';

/**
 * SQLSTATEs for a broken connection, a server that is full, starting, stopping or out of time, and
 * a primary that has become a replica; then Node's own codes, such as ECONNREFUSED.
 */
const OUTAGE_CODE = /^(08...|53...|57...|25006|25P03|E(?!RR_)[A-Z_]+)$/;
/** The driver gives its own failures no code. */
const OUTAGE_MESSAGE = /^Connection terminated|timeout|is not queryable/;

/** Whether a query failed because the database is out of reach, so that it may work later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError) || !error.cause) return false;
  const { cause } = error;
  return 'code' in cause
    ? OUTAGE_CODE.test(String(cause.code))
    : OUTAGE_MESSAGE.test(cause.message);
}
