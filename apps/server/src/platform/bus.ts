import { EventEmitter } from 'node:events';
import type { Signal } from '../signals.ts';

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
