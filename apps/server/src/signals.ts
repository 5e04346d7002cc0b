import type { ServerEvent } from '@hantar/core';

/** What server processes tell each other after a commit. Each stays under 8,000 bytes as JSON. */
export type Signal =
  /** An event for a customer's sockets. */
  | { kind: 'event'; userId: string; event: ServerEvent }
  /** An order changed. It is too large to send, so whoever holds the customer's sockets loads it. */
  | { kind: 'order'; userId: string; orderId: string }
  /** A session ended, and its sockets must close. */
  | { kind: 'revoked'; userId: string; sessionId: string };
