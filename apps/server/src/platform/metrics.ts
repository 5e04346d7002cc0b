import { SECOND } from '@hantar/core';
import { isNull, min } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Services } from './services.ts';
import { timers } from './tables.ts';

async function secondsOverdue({ db, clock }: Services): Promise<number> {
  const [first] = await db.select({ dueAt: min(timers.dueAt) }).from(timers);
  const now = clock.now();
  return Math.max(0, now.getTime() - (first?.dueAt ?? now).getTime()) / SECOND;
}

/** Measures `app`, and gives a second app that serves `/metrics`, so that it needs no public port. */
export function createMetricsApp(app: FastifyInstance, services: Services): FastifyInstance {
  const { bus, db, sockets } = services;
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const requests = new Histogram({
    name: 'hantar_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / SECOND);
    done();
  });

  function count(name: string, help: string, kind: 'gap' | 'position'): void {
    const counter = new Counter({ name, help, registers });
    bus.subscribe(kind, () => counter.inc());
  }
  count('hantar_positions_total', 'Drivers’ positions heard from any process', 'position');
  count('hantar_bus_gaps_total', 'Times that signals may have been lost', 'gap');

  function gauge(name: string, help: string, read: () => number | Promise<number>): void {
    new Gauge({
      name,
      help,
      registers,
      // The rest matter most when the database is down.
      async collect() {
        this.set(await Promise.resolve(read()).catch(() => NaN));
      },
    });
  }
  gauge('hantar_sockets', 'Signed-in sockets on this process', () => sockets.size);
  gauge('hantar_database_up', '1 while the database answers', () => Number(bus.isListening()));
  gauge('hantar_timers_overdue_seconds', 'How late the latest timer is', () =>
    secondsOverdue(services),
  );
  gauge('hantar_timers_dead', 'Timers that were given up', () =>
    db.$count(timers, isNull(timers.dueAt)),
  );

  return Fastify({ forceCloseConnections: true }).get('/metrics', async (_, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
}
