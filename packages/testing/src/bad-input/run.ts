import { join } from 'node:path';
import { clientEventSchema, sandboxApi, SOCKET_PATH } from '@hantar/core';
import { createLog, readConfig } from '@hantar/server';
import { seededRandom } from '@hantar/stand-ins';
import type { TestDemo } from '../test-demo.ts';
import { draftOf, MANGLERS, OVERSIZE, send, type Mangler } from './http.ts';
import { startWatchedDemo, type Route } from './routes.ts';
import { Sampler } from './samples.ts';
import { STAGES, type Scene } from './scenes.ts';
import { BAD_TEXTS, type Spoiler } from './values.ts';
import { buildWorld, type World } from './world.ts';

/** Enough of the web app for its pages to have routes. */
const WEB_ROOT = join(import.meta.dirname, '../../../../apps/customer/public');
const OVERSIZE_EVENT = 'a'.repeat(100_000);
const SHOWN = 300;
/** Values are drawn field by field, so a call may take several draws to be valid as a whole. */
const DRAWS = 50;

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

interface Trial {
  note: string;
  /** By default, a valid one. */
  input?: () => unknown;
  mangle?: Mangler;
  expected?: number;
}

class BadInputRun {
  readonly report: BadInputReport;
  readonly #demo: TestDemo;
  readonly #routes: Route[];
  readonly #sampler: Sampler;
  readonly #random: () => number;
  /** It lasts until another route is called, or a call uses it up. */
  #scene: Scene & { route?: Route } = {};
  #world: World;

  constructor(demo: TestDemo, routes: Route[], world: World, seed: number) {
    this.#demo = demo;
    this.#routes = routes;
    this.#world = world;
    this.#random = seededRandom(seed);
    this.#sampler = new Sampler((name) => this.#known(name), this.#random);
    const neverAccepted = routes.map(({ name }) => name);
    this.report = {
      routes: routes.length,
      requests: 0,
      socketEvents: 0,
      neverAccepted,
      refusalMs: [],
      faults: [],
    };
  }

  /** Shows that the calls which are then spoilt would have been taken. */
  async reachEveryRoute(): Promise<void> {
    for (const route of this.#routes) {
      for (let draw = 0; draw < DRAWS && this.report.neverAccepted.includes(route.name); draw++) {
        await this.#call(route, { note: 'valid' });
      }
    }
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
        await this.#call(route, { note: field.path, input: () => field.spoil(spoiler) });
      }
    }
  }

  async mangleEveryCall(manglers: Mangler[]): Promise<void> {
    for (const text of [...BAD_TEXTS, OVERSIZE_EVENT]) await this.#emit(text);
    for (const route of this.#routes) {
      for (const mangle of manglers) await this.#call(route, { note: 'mangled', mangle });
      if (route.method === 'GET' || route.method === 'OPTIONS') continue;
      for (const mangle of OVERSIZE)
        await this.#call(route, { note: 'oversize', mangle, expected: 413 });
    }
  }

  #known(name: string): unknown[] | undefined {
    const { values = {} } = this.#scene;
    return name in values ? [values[name]] : this.#world.known(name);
  }

  #noteAccepted(name: string): void {
    this.report.neverAccepted = this.report.neverAccepted.filter((other) => other !== name);
  }

  async #call(route: Route, { note, input, mangle, expected }: Trial): Promise<void> {
    const { report } = this;
    const demo = this.#demo;
    if (this.#scene.route !== route) {
      this.#scene = { route, ...(await STAGES.get(route.name)?.(demo, this.#world.customer)) };
    }
    const plain = draftOf(route, input ? input() : this.#sampler.sample(route.input));
    const draft = mangle?.(plain, route) ?? plain;
    const { token } = this.#scene.customer ?? this.#world.customer;
    const start = performance.now();
    const status = await send(demo, route, draft, token).catch(() => NaN);
    const ms = performance.now() - start;
    report.requests++;

    // With its session gone, the rest of the run would get no further than the door.
    const isShutOut = status === 401 && !('authorization' in draft.headers);
    if (!(status < 500) || isShutOut || (expected && status !== expected)) {
      const sent = `${draft.path.slice(0, SHOWN)} ${String(draft.body).slice(0, SHOWN)}`;
      report.faults.push(`${route.name} (${note}) gave ${status} for ${sent}`);
    } else if (status >= 400) {
      report.refusalMs.push(ms);
    } else {
      this.#noteAccepted(route.name);
      if (route.method !== 'GET') this.#scene = {};
      if (route.url === sandboxApi.faults.path) await demo.call(sandboxApi.faults, { body: {} });
    }
  }

  /** Whatever goes wrong with an event is logged, so the replies need no check. */
  async #emit(text: string | Buffer): Promise<void> {
    const socket = await this.#world.customer.connect();
    this.#noteAccepted(`GET ${SOCKET_PATH}`);
    socket.raw.send(text, { binary: false });
    socket.send({ type: 'ping' });
    // Some events close the socket.
    await socket.waitFor('pong').catch(() => socket.closed);
    socket.raw.terminate();
    this.report.socketEvents++;
  }
}

/** Sends generated bad input, with real tokens and ids, to every route and socket of its own demo. */
export async function runBadInput(
  seed: number,
  spoilers: Spoiler[],
  manglers = MANGLERS,
): Promise<BadInputReport> {
  const logged: string[] = [];
  const log = createLog(readConfig({ LOG_LEVEL: 'error' }), { write: (line) => logged.push(line) });
  const { demo, routes } = await startWatchedDemo({
    log,
    webRoot: WEB_ROOT,
    environment: { RATE_LIMIT_SCALE: '1000000' },
  });
  try {
    const run = new BadInputRun(demo, routes, await buildWorld(demo), seed);
    await run.reachEveryRoute();
    for (const spoiler of spoilers) await run.spoilEveryField(spoiler);
    await run.mangleEveryCall(manglers);
    return { ...run.report, faults: [...run.report.faults, ...logged] };
  } finally {
    await demo.close();
  }
}
