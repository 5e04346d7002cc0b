import {
  clientEventSchema,
  MINUTE,
  Refusal,
  SECOND,
  SOCKET_PATH,
  type ClientEvent,
} from '@hantar/core';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import {
  POLICY_VIOLATION,
  sendEvent,
  signOut,
  TRY_AGAIN_LATER,
  type Authenticate,
  type Caller,
  type Sockets,
} from '../sockets.ts';
import type { HttpParts } from './app.ts';
import { refusalFor } from './errors.ts';

export type ChatEvent = Extract<ClientEvent, { type: 'chat:message' }>;
export type ChatHandler = (caller: Caller, event: ChatEvent) => Promise<void>;

const SIGN_IN_LIMIT = 10 * SECOND;
/** The app pings far more often than this. */
const SILENCE_LIMIT = 2 * MINUTE;
const EVENTS_PER_MINUTE = 300;

const tagged = z.object({ clientId: z.string().max(100) });

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('invalid', 'Send each event as JSON.');
  }
}

type Parts = HttpParts & { sockets: Sockets };

interface Handlers {
  authenticate: Authenticate;
  onChatMessage: ChatHandler;
}

function serve(socket: WebSocket, parts: Parts, handlers: Handlers): void {
  const { clock, config, log, sockets } = parts;
  let caller: Caller | null = null;

  async function signIn(token: string): Promise<void> {
    const identify = (): Promise<Caller | null> => handlers.authenticate(token);
    try {
      caller = await identify();
    } catch (error) {
      return socket.close(TRY_AGAIN_LATER, refusalFor(error, log).code);
    }
    if (caller === null) return signOut(socket);
    if (socket.readyState === socket.OPEN) sockets.add(socket, caller, identify);
  }

  async function handle(event: ClientEvent): Promise<void> {
    if (caller === null) {
      if (event.type === 'auth') return signIn(event.token);
      return socket.close(POLICY_VIOLATION, 'Send the token first');
    }
    if (event.type === 'ping') sendEvent(socket, { type: 'pong', now: clock.now().getTime() });
    if (event.type === 'chat:message') await handlers.onChatMessage(caller, event);
  }

  async function receive(text: string): Promise<void> {
    if (socket.readyState !== socket.OPEN) return;
    let json: unknown;
    try {
      json = readJson(text);
      const event = clientEventSchema.safeParse(json);
      if (!event.success) throw new Refusal('invalid', event.error.issues[0]?.message ?? '');
      await handle(event.data);
    } catch (error) {
      const clientId = tagged.safeParse(json).data?.clientId;
      sendEvent(socket, { type: 'refused', ...refusalFor(error, log).toJSON(), clientId });
    }
  }

  const signInTimeout = setTimeout(() => caller ?? socket.terminate(), SIGN_IN_LIMIT);
  const silenceTimeout = setTimeout(() => socket.terminate(), SILENCE_LIMIT);
  socket.once('close', () => [signInTimeout, silenceTimeout].forEach(clearTimeout));

  let window = { endsAt: 0, events: 0 };
  // One event at a time, so that messages are stored in the order sent.
  let queue = Promise.resolve();
  socket.on('message', (data) => {
    silenceTimeout.refresh();
    const now = performance.now();
    if (now > window.endsAt) window = { endsAt: now + MINUTE, events: 0 };
    if (++window.events > EVENTS_PER_MINUTE * config.rateLimitScale) {
      socket.close(POLICY_VIOLATION, 'Too many events');
    } else {
      queue = queue.then(() => receive(data.toString()));
    }
  });
}

export function addSocketRoute(app: FastifyInstance, parts: Parts, handlers: Handlers): void {
  app.get(SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
    serve(socket, parts, handlers);
  });
}
