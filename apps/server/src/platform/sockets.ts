import { MINUTE, SOCKET_SIGNED_OUT, type ServerEvent } from '@hantar/core';
import { LRUCache } from 'lru-cache';
import type { WebSocket } from 'ws';
import type { Bus } from './bus.ts';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';

/** The standard's close codes. The app reconnects after each. */
export const POLICY_VIOLATION = 1008;
export const SERVICE_RESTART = 1012;
export const TRY_AGAIN_LATER = 1013;

/** A reader this far behind is dropped. It reconnects and fetches what it missed. */
const MAX_BUFFERED_BYTES = 512 * 1024;
const SOCKETS_PER_ACCOUNT = 20;

/** The customer behind a token. */
export interface Caller {
  userId: string;
  sessionId: string;
}

export type Authenticate = (token: string) => Promise<Caller | null>;

interface Holder {
  sessionId: string;
  /** Looks the socket's token up again. */
  identify(): Promise<Caller | null>;
}

function sendText(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(text);
}

export function sendEvent(socket: WebSocket, event: ServerEvent): void {
  sendText(socket, JSON.stringify(event));
}

export function signOut(socket: WebSocket): void {
  socket.close(SOCKET_SIGNED_OUT, 'Signed out');
}

/** The signed-in sockets that this process holds. */
export class Sockets {
  readonly #byUser = new Map<string, Map<WebSocket, Holder>>();
  /** A session can end between a socket's sign-in and its arrival here. */
  readonly #justRevoked = new LRUCache<string, true>({ max: 1000, ttl: MINUTE });
  /** Those that may have missed a signal. */
  readonly #behind = new Map<WebSocket, Holder>();
  #isCatchingUp = false;
  readonly #clock: Clock;
  readonly #perAccount: number;

  constructor({ bus, clock, config }: { bus: Bus; clock: Clock; config: Config }) {
    this.#clock = clock;
    this.#perAccount = Math.ceil(SOCKETS_PER_ACCOUNT * config.rateLimitScale);
    bus.subscribe('event', ({ userId, text }) => {
      for (const socket of this.#socketsOf(userId)) sendText(socket, text);
    });
    bus.subscribe('revoked', (revoked) => {
      this.#justRevoked.set(revoked.sessionId, true);
      for (const [socket, { sessionId }] of this.#byUser.get(revoked.userId) ?? []) {
        if (sessionId === revoked.sessionId) signOut(socket);
      }
    });
    bus.subscribe('gap', () => {
      for (const sockets of this.#byUser.values()) {
        for (const [socket, holder] of sockets) this.#behind.set(socket, holder);
      }
      if (!this.#isCatchingUp) void this.#catchUp();
    });
  }

  get size(): number {
    return [...this.#byUser.values()].reduce((total, { size }) => total + size, 0);
  }

  /** Tells the socket that it is ready, or closes it. */
  add(socket: WebSocket, { userId, sessionId }: Caller, identify: Holder['identify']): void {
    const sockets = this.#byUser.get(userId) ?? new Map<WebSocket, Holder>();
    if (this.#justRevoked.has(sessionId)) return signOut(socket);
    if (sockets.size >= this.#perAccount) return socket.close(TRY_AGAIN_LATER, 'Too many sockets');

    this.#byUser.set(userId, sockets.set(socket, { sessionId, identify }));
    socket.once('close', () => {
      sockets.delete(socket);
      this.#behind.delete(socket);
      if (sockets.size === 0) this.#byUser.delete(userId);
    });
    this.#sendReady(socket);
  }

  has(userId: string): boolean {
    return this.#byUser.has(userId);
  }

  /** Reaches this process's sockets only; `Work.tell` reaches them all. */
  send(userId: string, event: ServerEvent): void {
    for (const socket of this.#socketsOf(userId)) sendEvent(socket, event);
  }

  #socketsOf(userId: string): Iterable<WebSocket> {
    return this.#byUser.get(userId)?.keys() ?? [];
  }

  #sendReady(socket: WebSocket): void {
    sendEvent(socket, { type: 'ready', now: this.#clock.now().getTime() });
  }

  /** One socket at a time, which paces the fetching that each `ready` sets off. */
  async #catchUp(): Promise<void> {
    this.#isCatchingUp = true;
    for (const [socket, { identify }] of this.#behind) {
      this.#behind.delete(socket);
      await identify().then(
        (caller) => (caller ? this.#sendReady(socket) : signOut(socket)),
        () => socket.close(TRY_AGAIN_LATER, 'unavailable'),
      );
    }
    this.#isCatchingUp = false;
  }
}
