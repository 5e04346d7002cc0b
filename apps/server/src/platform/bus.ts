import { EventEmitter } from 'node:events';

/**
 * What server processes tell each other after a commit, by kind. Each travels as JSON. A subject
 * adds kinds of its own by augmenting this interface.
 */
export interface Signals {
  /** Signals may have been lost, so whatever was learnt from them has to be learnt again. */
  gap: object;
  /** A `ServerEvent` for a customer's sockets. As text, no process has to read it or write it again. */
  event: { userId: string; text: string };
  /** A session ended, and its sockets must close. */
  revoked: { userId: string; sessionId: string };
}

export type Signal = { [K in keyof Signals]: { kind: K } & Signals[K] }[keyof Signals];

type SignalOf<K extends Signal['kind']> = Extract<Signal, { kind: K }>;

/**
 * Carries signals to every server process, this one at once. Each process's signals arrive in the
 * order published. One can be lost on its way to another process, which then hears `gap`.
 */
export interface Bus {
  /** False while other processes cannot be heard. A `gap` follows. */
  isListening(): boolean;
  publish(signal: Signal): void;
  subscribe<K extends Signal['kind']>(kind: K, listener: (signal: SignalOf<K>) => void): void;
  close(): Promise<void>;
}

/** The bus of a lone process. */
export function createLocalBus(): Bus {
  const emitter = new EventEmitter();
  return {
    isListening: () => true,
    publish: (signal) => emitter.emit(signal.kind, signal),
    subscribe: (kind, listener) => emitter.on(kind, listener),
    close: async () => void emitter.removeAllListeners(),
  };
}
