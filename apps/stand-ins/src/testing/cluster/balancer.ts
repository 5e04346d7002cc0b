import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export interface Balancer {
  url: string;
  /** The loopback ports of the servers. */
  ports: number[];
}

/** Gives each connection to the next server that accepts it, for as long as the process lives. */
export async function startBalancer(): Promise<Balancer> {
  const ports: number[] = [];
  let turn = 0;

  async function forward(caller: Socket): Promise<void> {
    caller.on('error', () => undefined);
    const first = turn++ % ports.length;
    for (const port of [...ports.slice(first), ...ports.slice(0, first)]) {
      const server = connect({ host: '127.0.0.1', port, noDelay: true });
      if (!(await once(server, 'connect').catch(() => false))) continue;
      pipeline(caller, server, caller, () => undefined);
      return;
    }
    caller.destroy();
  }

  const listener = createServer({ noDelay: true }, forward).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`, ports };
}
