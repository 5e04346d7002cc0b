import { EventEmitter } from 'node:events';
import type { Signal } from '../signals.ts';

type SignalOf<K extends Signal['kind']> = Extract<Signal, { kind: K }>;

/** Carries signals to every server process, this one included. Delivery is best effort. */
export interface Bus {
  publish(signal: Signal): void;
  subscribe<K extends Signal['kind']>(kind: K, listener: (signal: SignalOf<K>) => void): void;
  close(): Promise<void>;
}

/** The bus of a lone process. */
export function createLocalBus(): Bus {
  const emitter = new EventEmitter();
  return {
    publish: (signal) => emitter.emit(signal.kind, signal),
    subscribe: (kind, listener) => emitter.on(kind, listener),
    close: async () => void emitter.removeAllListeners(),
  };
}
