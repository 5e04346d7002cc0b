import { z } from 'zod';

/** What harms some customers, but may be meant, so it does not fail the check. */
export interface Warning {
  warning: string;
}

/** Resolves to what it found, or throws what to mend. */
export type Trial = () => Promise<string | Warning>;

/** The first cause, since the errors that wrap it are worded for customers. */
export function reasonOf(error: unknown): string {
  if (error instanceof z.ZodError)
    return `The reply is not what the protocol describes.\n${z.prettifyError(error)}`;
  if (!(error instanceof Error)) return String(error);
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return cause ? reasonOf(cause) : error.message;
}

/** For `catch`: adds what to mend to what went wrong. */
export function advising(advice: string): (error: unknown) => never {
  return (error) => {
    throw new Error(`${reasonOf(error)}\n${advice}`);
  };
}
