import type { DriverLocation, ServerEvent } from '@hantar/core';

/** What server processes tell each other after a commit. Each travels as JSON. */
export type Signal =
  /** Signals may have been lost, so whatever was learnt from them has to be learnt again. */
  | { kind: 'gap' }
  /** An event for a customer's sockets. */
  | { kind: 'event'; userId: string; event: ServerEvent }
  /** An order changed. Whoever holds the customer's sockets loads it. */
  | { kind: 'order'; userId: string; orderId: string }
  /** A driver's fix, for the sockets of the order's owner and every process's memory. */
  | { kind: 'position'; userId: string; location: DriverLocation }
  /** A process has no fix for an order, so any that has one repeats it. */
  | { kind: 'position_wanted'; orderId: string }
  /** An order's driver no longer holds it. */
  | { kind: 'released'; orderId: string }
  /** A session ended, and its sockets must close. */
  | { kind: 'revoked'; userId: string; sessionId: string };
