import {
  serverEventSchema,
  SOCKET_SIGNED_OUT,
  type ClientEvent,
  type ServerEvent,
} from '@hantar/core';

/** How long a new socket may take to say that it is ready. */
export const OPENING_MS = 10_000;
/** How long a ping may go unanswered. */
export const ANSWER_MS = 5000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

interface SocketLinkOptions {
  url: string;
  token: string;
  pingEveryMs: number;
  onEvent: (event: ServerEvent) => void;
  /** The socket closed or fell silent, and another will be tried. */
  onLost: () => void;
  onTokenRefused: () => void;
}

/** Half to all of a doubling delay, so that phones do not all return at once after a restart. */
function retryDelay(failures: number): number {
  const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
  return (ceiling * (1 + Math.random())) / 2;
}

/** Undefined for what this version of the app does not understand. */
function parseEvent(data: unknown): ServerEvent | undefined {
  try {
    return serverEventSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** One authenticated connection to the server, which replaces its socket until it is closed. */
export class SocketLink {
  private readonly options: SocketLinkOptions;
  private socket: WebSocket | undefined;
  private heartbeat: ReturnType<typeof setInterval> | undefined;
  private deadline: ReturnType<typeof setTimeout> | undefined;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private ready = false;

  constructor(options: SocketLinkOptions) {
    this.options = options;
    this.connect();
    this.pingEvery(options.pingEveryMs);
  }

  pingEvery(milliseconds: number): void {
    clearInterval(this.heartbeat);
    this.heartbeat = setInterval(() => this.ping(), milliseconds);
  }

  /** Whether the event was handed to a socket. That is no promise that it arrives. */
  send(event: ClientEvent): boolean {
    if (this.ready) this.socket?.send(JSON.stringify(event));
    return this.ready;
  }

  close(): void {
    clearInterval(this.heartbeat);
    clearTimeout(this.retry);
    this.dropSocket();
  }

  private dropSocket(): void {
    this.stopWaiting();
    const { socket } = this;
    this.socket = undefined;
    this.ready = false;
    socket?.close();
  }

  private connect(): void {
    const socket = new WebSocket(this.options.url);
    this.socket = socket;
    this.awaitAnswer(OPENING_MS);

    // An abandoned socket may report long afterwards, so each handler checks that it is current.
    socket.onopen = () => {
      const auth: ClientEvent = { type: 'auth', token: this.options.token };
      if (socket === this.socket) socket.send(JSON.stringify(auth));
    };
    socket.onmessage = ({ data }) => {
      if (socket === this.socket) this.receive(data);
    };
    socket.onclose = ({ code }) => {
      if (socket !== this.socket) return;
      if (code === SOCKET_SIGNED_OUT) {
        this.close();
        this.options.onTokenRefused();
      } else {
        this.replace();
      }
    };
    // A close follows every error.
    socket.onerror = () => undefined;
  }

  private receive(data: unknown): void {
    this.stopWaiting();
    const event = parseEvent(data);
    if (event?.type === 'ready') {
      this.ready = true;
      this.failures = 0;
    }
    if (event) this.options.onEvent(event);
  }

  /** A socket can die without closing, and only an unanswered ping shows it. */
  private ping(): void {
    if (this.send({ type: 'ping' })) this.awaitAnswer(ANSWER_MS);
  }

  private awaitAnswer(milliseconds: number): void {
    this.deadline ??= setTimeout(() => this.replace(), milliseconds);
  }

  private stopWaiting(): void {
    clearTimeout(this.deadline);
    this.deadline = undefined;
  }

  private replace(): void {
    this.dropSocket();
    this.retry = setTimeout(() => this.connect(), retryDelay(this.failures++));
    this.options.onLost();
  }
}
