import { formatDay, type Message } from '@hantar/core';
import type { Unsent } from './outbox.ts';

/** One row of a thread. */
export type Entry = { key: string } & (
  | { kind: 'day'; label: string }
  /** `author` names a driver, on the first of each run of their messages. */
  | { kind: 'sent'; message: Message; author: string | null }
  | { kind: 'unsent'; message: Unsent }
);

/** A message keeps its key when it is acknowledged, so that its row stays in place. */
function keyOf(senderRole: Message['senderRole'], clientId: string): string {
  return `${senderRole} ${clientId}`;
}

/** A thread from top to bottom: its history, given newest first, and then what is still to send. */
export function entriesOf(
  history: readonly Message[],
  unsent: readonly Unsent[],
  now: number,
): Entry[] {
  const entries = new Map<string, Entry>();
  // A day's label goes in once, and so does a stored message whose acknowledgement was lost.
  function add(entry: Entry): void {
    if (!entries.has(entry.key)) entries.set(entry.key, entry);
  }

  let previous: Message | undefined;
  for (const message of [...history].reverse()) {
    const { senderRole, clientId, driverId, driverName, sentAt } = message;
    const label = formatDay(sentAt, now);
    const continues = previous?.senderRole === senderRole && previous.driverId === driverId;
    const author = senderRole === 'driver' && !continues ? driverName : null;
    add({ kind: 'day', key: label, label });
    add({ kind: 'sent', key: keyOf(senderRole, clientId), message, author });
    previous = message;
  }
  for (const message of unsent)
    add({ kind: 'unsent', key: keyOf('customer', message.clientId), message });
  return [...entries.values()];
}
