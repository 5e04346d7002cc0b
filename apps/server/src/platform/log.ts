import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';

export type Log = Logger;

/** A failed query's message quotes its parameters, and the driver's quotes the row. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    const code = error.cause && 'code' in error.cause ? error.cause.code : undefined;
    return { type: 'QueryError', code, query: error.query };
  }
  return error instanceof Error ? { type: error.name, stack: error.stack } : { type: typeof error };
}

/** Logs name routes and ids, never a URL, an address, a header or a body. */
export function createLog(config: Config, destination?: DestinationStream): Log {
  const serializers = {
    err: describeError,
    req: (request: { method: string; routeOptions?: { url?: string } }) => ({
      method: request.method,
      route: request.routeOptions?.url,
    }),
  };
  return pino({ level: config.logLevel, serializers }, destination);
}
