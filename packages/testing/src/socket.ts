import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  Refusal,
  serverEventSchema,
  SOCKET_PATH,
  type Message,
  type ServerEvent,
} from '@hantar/core';
import { WebSocket } from 'ws';

type EventOf<T extends ServerEvent['type']> = Extract<ServerEvent, { type: T }>;

/** A customer's socket, which keeps all that it receives. */
export class TestSocket {
  readonly events: ServerEvent[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;
  readonly raw: WebSocket;

  constructor(serverUrl: string) {
    this.raw = new WebSocket(serverUrl.replace('http', 'ws') + SOCKET_PATH);
    this.raw.on('message', (data) =>
      this.events.push(serverEventSchema.parse(JSON.parse(String(data)))),
    );
    this.closed = new Promise((resolve) => this.raw.once('close', resolve));
  }

  static async open(serverUrl: string, token: string): Promise<TestSocket> {
    const socket = new TestSocket(serverUrl);
    await once(socket.raw, 'open');
    socket.send({ type: 'auth', token });
    await socket.waitFor('ready');
    return socket;
  }

  send(event: object): void {
    this.raw.send(JSON.stringify(event));
  }

  received<T extends ServerEvent['type']>(type: T): EventOf<T>[] {
    return this.events.filter((event): event is EventOf<T> => event.type === type);
  }

  /** The first matching event, whether it has come already or is yet to come. */
  async waitFor<T extends ServerEvent['type']>(
    type: T,
    matches: (event: EventOf<T>) => boolean = () => true,
  ): Promise<EventOf<T>> {
    const signal = AbortSignal.timeout(30_000);
    for (;;) {
      const event = this.received(type).find(matches);
      if (event) return event;
      await this.#nextEvent(signal);
    }
  }

  /** Sends a chat message, and gives it as stored. Throws the server's refusal. */
  async say(threadId: string, body: string, clientId: string = randomUUID()): Promise<Message> {
    const start = this.events.length;
    this.send({ type: 'chat:message', threadId, clientId, body });
    const signal = AbortSignal.timeout(30_000);
    for (;;) {
      await this.#nextEvent(signal);
      for (const event of this.events.slice(start)) {
        if (event.type === 'chat:message' && event.message.clientId === clientId)
          return event.message;
        if (event.type === 'refused' && event.clientId === clientId)
          throw new Refusal(event.code, event.message);
      }
    }
  }

  /** A round trip, after which everything that the server sent before it has arrived. */
  async flush(): Promise<void> {
    const seen = new Set(this.received('pong'));
    this.send({ type: 'ping' });
    await this.waitFor('pong', (pong) => !seen.has(pong));
  }

  async #nextEvent(signal: AbortSignal): Promise<void> {
    const closed = this.closed.then((code) => Promise.reject(new Error(`Closed with ${code}.`)));
    await Promise.race([once(this.raw, 'message', { signal }), closed]);
  }
}
