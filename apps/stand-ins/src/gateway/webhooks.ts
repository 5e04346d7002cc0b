import { SECOND, type GatewayNotice } from '@hantar/core';
import { SIGNATURE_HEADER, signNotice, type Clock } from '@hantar/server';
import { request } from 'undici';
import type { Faults } from './faults.ts';

const TIMEOUT = 30 * SECOND;

/** Posts signed notices to the server. Those undelivered when the process ends are lost. */
export class Webhooks {
  /** Undefined while there is no server to post to. */
  url: string | undefined;
  readonly #secret: string;
  readonly #clock: Clock;
  readonly #faults: Faults;
  readonly #posts = new Set<Promise<boolean>>();
  readonly #undelivered: GatewayNotice[] = [];
  readonly #heldBack: GatewayNotice[] = [];

  constructor(secret: string, clock: Clock, faults: Faults) {
    this.#secret = secret;
    this.#clock = clock;
    this.#faults = faults;
  }

  send(notice: GatewayNotice): void {
    if (this.#faults.strikes('lostNotice')) return;
    if (this.#faults.strikes('lateNotice')) {
      this.#heldBack.push(notice);
      return;
    }
    this.#post(notice);
    if (this.#faults.strikes('repeatedNotice')) this.#post(notice);
    this.release();
  }

  /** Queues the notices that were held back, newest first. */
  release(): void {
    this.#undelivered.push(...this.#heldBack.splice(0).reverse());
  }

  /** Tries the undelivered again, and waits for all that are under way. True if any arrived. */
  async flush(): Promise<boolean> {
    for (const notice of this.#undelivered.splice(0)) this.#post(notice);
    return (await Promise.all(this.#posts)).includes(true);
  }

  #post(notice: GatewayNotice): void {
    const post = this.#deliver(JSON.stringify(notice)).then((isDelivered) => {
      this.#posts.delete(post);
      if (!isDelivered) this.#undelivered.push(notice);
      return isDelivered;
    });
    this.#posts.add(post);
  }

  async #deliver(body: string): Promise<boolean> {
    if (!this.url) return false;
    const signature = signNotice(this.#secret, body, this.#clock.now());
    const headers = { 'content-type': 'application/json', [SIGNATURE_HEADER]: signature };
    try {
      const reply = await request(this.url, {
        method: 'POST',
        headers,
        body,
        headersTimeout: TIMEOUT,
      });
      await reply.body.dump();
      return reply.statusCode < 300;
    } catch {
      return false;
    }
  }
}
