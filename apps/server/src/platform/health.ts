import { SECOND } from '@hantar/core';
import type { Bus } from './bus.ts';
import { isOutage } from './database/outage.ts';
import type { Log } from './log.ts';

const CHECK_INTERVAL = 5 * SECOND;

const UNCHECKED = 'The database refuses this server’s checks on it. The log says why.';

/** Says why this process must change nothing for now, if anything is wrong. */
type FindTrouble = () => Promise<string | undefined>;

/** Looks for trouble every few seconds and after each outage, and logs when it comes and goes. */
export class Health {
  readonly #bus: Bus;
  readonly #log: Log;
  readonly #findTrouble: FindTrouble;
  #trouble: string | undefined;
  /** Whether the latest check got its answer. */
  #isAnswered = Promise.resolve(false);
  #watch: NodeJS.Timeout | undefined;

  constructor({ bus, log }: { bus: Bus; log: Log }, findTrouble: FindTrouble) {
    this.#bus = bus;
    this.#log = log;
    this.#findTrouble = findTrouble;
  }

  get trouble(): string | undefined {
    return this.#trouble;
  }

  async start(): Promise<void> {
    this.#bus.subscribe('gap', () => void this.check());
    this.#watch = setInterval(() => void this.check(), CHECK_INTERVAL);
    await this.check();
  }

  async stop(): Promise<void> {
    clearInterval(this.#watch);
    await this.#isAnswered;
  }

  async check(): Promise<void> {
    await (this.#isAnswered = this.#look());
  }

  /** The database that returns after an outage may be another, so this waits until it is checked. */
  async isSurelyWell(): Promise<boolean> {
    return (await this.#isAnswered) && this.#bus.isListening() && this.#trouble === undefined;
  }

  async #look(): Promise<boolean> {
    try {
      this.#setTrouble(await this.#findTrouble());
      return true;
    } catch (err) {
      this.#log.warn({ err }, 'Could not check on the database');
      // No timer runs without an answer, and unlike an outage this would show nowhere else.
      if (!isOutage(err)) this.#setTrouble(UNCHECKED);
      return false;
    }
  }

  #setTrouble(trouble: string | undefined): void {
    if (trouble && !this.#trouble) this.#log.error(`Changes and timers are stopped. ${trouble}`);
    if (!trouble && this.#trouble) this.#log.warn('Changes and timers run again');
    this.#trouble = trouble;
  }
}
