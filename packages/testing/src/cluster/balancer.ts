import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export interface Balancer {
  /** On loopback. */
  port: number;
  /** The servers' URLs, of which the host and port count. With none, callers are hung up on. */
  targets: string[];
  /** Breaks every connection that is open. */
  hangUp(): void;
  close(): Promise<void>;
}

/** Gives each TCP connection to the next server that accepts it. */
export async function startBalancer(targets: string[] = []): Promise<Balancer> {
  const callers = new Set<Socket>();
  let turn = 0;

  async function forward(caller: Socket): Promise<void> {
    callers.add(caller.on('error', () => undefined).on('close', () => callers.delete(caller)));
    const first = turn++ % targets.length;
    for (const target of [...targets.slice(first), ...targets.slice(0, first)]) {
      const { hostname, port } = new URL(target);
      const server = connect({ host: hostname, port: Number(port), noDelay: true });
      if (!(await once(server, 'connect').catch(() => false))) continue;
      pipeline(caller, server, caller, () => undefined);
      return;
    }
    caller.destroy();
  }

  const listener = createServer({ noDelay: true }, forward).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const hangUp = (): void => callers.forEach((caller) => caller.destroy());
  return {
    port: (listener.address() as AddressInfo).port,
    targets,
    hangUp,
    async close() {
      hangUp();
      await once(listener.close(), 'close');
    },
  };
}
