import { clientEventSchema } from '@hantar/core';
import { createLog, readConfig } from '@hantar/server';
import { seededRandom } from '@hantar/stand-ins';
import type { TestDemo } from '../test-demo.ts';
import { draftOf, MANGLERS, OVERSIZE, send, type Draft } from './http.ts';
import { startWatchedDemo, type Route } from './routes.ts';
import { Sampler } from './samples.ts';
import { BAD_TEXTS, type Spoiler } from './values.ts';
import { buildWorld, type World } from './world.ts';

const OVERSIZE_EVENT = 'a'.repeat(100_000);
const SHOWN = 300;
/** A call that is refused for the state of the order that it drew is tried with another. */
const CONFLICT = 409;
const TRIES = 4;

export interface BadInputReport {
  routes: number;
  requests: number;
  socketEvents: number;
  /** Routes that refused every generated call, so that their logic may not have been reached. */
  neverAccepted: string[];
  refusalMs: number[];
  /** Each 5xx reply, missing reply, oversize body that was taken and error that was logged. */
  faults: string[];
}

class BadInputRun {
  readonly report: BadInputReport;
  readonly #demo: TestDemo;
  readonly #routes: Route[];
  readonly #sampler: Sampler;
  readonly #random: () => number;
  #world: World;

  constructor(demo: TestDemo, routes: Route[], world: World, seed: number) {
    this.#demo = demo;
    this.#routes = routes;
    this.#world = world;
    this.#random = seededRandom(seed);
    this.#sampler = new Sampler((name) => this.#world.known(name), this.#random);
    const neverAccepted = routes.map(({ method, url }) => `${method} ${url}`);
    this.report = {
      routes: routes.length,
      requests: 0,
      socketEvents: 0,
      neverAccepted,
      refusalMs: [],
      faults: [],
    };
  }

  /** Puts one bad value in each field of each route and event in turn. */
  async spoilEveryField(spoiler: Spoiler): Promise<void> {
    this.#world = await buildWorld(this.#demo);
    for (const field of this.#sampler.fieldsOf(clientEventSchema)) {
      await this.#emit(JSON.stringify(field.spoil(spoiler)) ?? '');
    }
    // Calls use things up, so each round takes the routes in a new order.
    const shuffled = this.#routes.map((route) => ({ route, rank: this.#random() }));
    for (const { route } of shuffled.sort((a, b) => a.rank - b.rank)) {
      for (const field of this.#sampler.fieldsOf(route.input).slice(1)) {
        for (let tries = 0; tries < TRIES; tries++) {
          const status = await this.#call(route, draftOf(route, field.spoil(spoiler)), field.path);
          if (status !== CONFLICT) break;
        }
      }
    }
  }

  async mangleEveryCall(): Promise<void> {
    for (const text of [...BAD_TEXTS, OVERSIZE_EVENT]) await this.#emit(text);
    for (const route of this.#routes) {
      const [whole] = this.#sampler.fieldsOf(route.input);
      const valid = (): Draft =>
        draftOf(
          route,
          whole?.spoil((input) => input),
        );
      for (const mangle of MANGLERS) await this.#call(route, mangle(valid(), route), 'mangled');
      if (route.method === 'GET' || route.method === 'OPTIONS') continue;
      for (const mangle of OVERSIZE)
        await this.#call(route, mangle(valid(), route), 'oversize', 413);
    }
  }

  async #call(route: Route, draft: Draft, note: string, expected?: number): Promise<number> {
    const { report } = this;
    const name = `${route.method} ${route.url}`;
    const start = performance.now();
    const status = await send(this.#demo, route, draft, this.#world.customer.token).catch(
      () => NaN,
    );
    const ms = performance.now() - start;
    report.requests++;

    if (status === 401 && !('authorization' in draft.headers)) {
      // The call before ended the session or the account.
      this.#world = await buildWorld(this.#demo);
    } else if (!(status < 500) || (expected && status !== expected)) {
      const sent = `${draft.path.slice(0, SHOWN)} ${String(draft.body).slice(0, SHOWN)}`;
      report.faults.push(`${name} (${note}) gave ${status} for ${sent}`);
    } else if (status >= 400) {
      report.refusalMs.push(ms);
    } else {
      report.neverAccepted = report.neverAccepted.filter((other) => other !== name);
    }
    return status;
  }

  /** Whatever goes wrong with an event is logged, so the replies need no check. */
  async #emit(text: string | Buffer): Promise<void> {
    const socket = await this.#world.customer.connect();
    socket.raw.send(text, { binary: false });
    socket.send({ type: 'ping' });
    // Some events close the socket.
    await socket.waitFor('pong').catch(() => socket.closed);
    socket.raw.terminate();
    this.report.socketEvents++;
  }
}

/** Sends generated bad input, with real tokens and ids, to every route and socket of its own demo. */
export async function runBadInput(seed: number, spoilers: Spoiler[]): Promise<BadInputReport> {
  const logged: string[] = [];
  const log = createLog(readConfig({ LOG_LEVEL: 'error' }), { write: (line) => logged.push(line) });
  const { demo, routes } = await startWatchedDemo({
    log,
    environment: { RATE_LIMIT_SCALE: '1000000' },
  });
  try {
    const run = new BadInputRun(demo, routes, await buildWorld(demo), seed);
    for (const spoiler of spoilers) await run.spoilEveryField(spoiler);
    await run.mangleEveryCall();
    return { ...run.report, faults: [...run.report.faults, ...logged] };
  } finally {
    await demo.close();
  }
}
