import { SOCKET_SIGNED_OUT, type ServerEvent } from '@hantar/core';
import type { WebSocket } from 'ws';
import type { Bus } from './bus.ts';
import type { Caller } from './services.ts';

/** A reader this far behind is dropped. It reconnects and fetches what it missed. */
const MAX_BUFFERED_BYTES = 512 * 1024;

export function sendEvent(socket: WebSocket, event: ServerEvent): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(event));
}

/** The signed-in sockets that this process holds. */
export class Sockets {
  /** For each customer, their sockets and the session behind each. */
  readonly #byUser = new Map<string, Map<WebSocket, string>>();

  constructor(bus: Bus) {
    bus.subscribe('event', ({ userId, event }) => this.send(userId, event));
    bus.subscribe('revoked', (revoked) => {
      for (const [socket, sessionId] of this.#byUser.get(revoked.userId) ?? []) {
        if (sessionId === revoked.sessionId) socket.close(SOCKET_SIGNED_OUT, 'Signed out');
      }
    });
  }

  add(socket: WebSocket, { userId, sessionId }: Caller): void {
    const sockets = this.#byUser.get(userId) ?? new Map<WebSocket, string>();
    this.#byUser.set(userId, sockets.set(socket, sessionId));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.#byUser.delete(userId);
    });
  }

  has(userId: string): boolean {
    return this.#byUser.has(userId);
  }

  /** Reaches this process's sockets only; `Work.tell` reaches them all. */
  send(userId: string, event: ServerEvent): void {
    for (const socket of this.#byUser.get(userId)?.keys() ?? []) sendEvent(socket, event);
  }
}
