import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@hantar/core';
import type pg from 'pg';
import { createLocalBus, type Bus, type Signal } from './bus.ts';
import { connect } from './database/postgres.ts';
import type { Log } from './log.ts';

const CHANNEL = 'hantar';
/** One NOTIFY for each position collapses at 10,000 a second. */
const BATCH_MS = 10;
/** PostgreSQL takes payloads of under 8,000 bytes, which leaves room for the header. */
const PIECE_BYTES = 7900;
const RETRY_MS = 250;
/** A process sends at least this often, which tests its connection and shows that it is alive. */
const BEAT_MS = 2 * SECOND;
const SILENT_BEATS = 4;
/** The sender, the number of pieces still to come, and a piece of the batch's JSON. */
const PAYLOAD = /^(\S+) (\d+) (.*)$/s;
const NOTIFY = {
  name: 'notify',
  text: `select pg_notify('${CHANNEL}', line) from unnest(string_to_array($1, chr(10))) line`,
};

interface Batch {
  signals: Signal[];
  /** The sender is stopping, and has sent all that it had. */
  isLast: boolean;
}

interface Peer {
  /** The pieces so far of its current batch. */
  text: string;
  silentBeats: number;
}

function cutIntoPieces(text: string): string[] {
  const encoder = new TextEncoder();
  const room = new Uint8Array(PIECE_BYTES);
  const pieces: string[] = [];
  for (let rest = text; rest !== '';) {
    const { read } = encoder.encodeInto(rest, room);
    pieces.push(rest.slice(0, read));
    rest = rest.slice(read);
  }
  return pieces;
}

/**
 * A bus over LISTEN and NOTIFY, on a connection of its own that it keeps open. Signals are lost
 * when a connection breaks or a process dies holding a batch, and both end in a `gap`.
 */
export class PostgresBus implements Bus {
  readonly #id = randomUUID();
  readonly #local = createLocalBus();
  readonly subscribe = this.#local.subscribe;
  readonly #url: string;
  readonly #log: Log;
  readonly #beatMs: number;
  readonly #peers = new Map<string, Peer>();
  #client: pg.Client | undefined;
  #outbox: Signal[] = [];
  /** The batch that is gathering or on its way. There is never a second, which keeps the order. */
  #sending: Promise<void> | undefined;
  #beat: NodeJS.Timeout | undefined;
  #lastWatch = 0;
  #isClosed = false;

  private constructor(url: string, log: Log, beatMs: number) {
    this.#url = url;
    this.#log = log;
    this.#beatMs = beatMs;
  }

  static async open(url: string, log: Log, beatMs = BEAT_MS): Promise<PostgresBus> {
    const bus = new PostgresBus(url, log, beatMs);
    await bus.#listen();
    await bus.#send();
    bus.#beat = setInterval(() => bus.#sendSoon(), beatMs);
    return bus;
  }

  isListening(): boolean {
    return this.#client !== undefined;
  }

  publish(signal: Signal): void {
    if (this.#client && !this.#isClosed) {
      this.#outbox.push(signal);
      this.#sendSoon();
    }
    this.#local.publish(signal);
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    clearInterval(this.#beat);
    await this.#local.close();
    await this.#sending;
    await this.#send();
    await this.#client?.end();
    this.#client = undefined;
  }

  async #listen(): Promise<void> {
    const client = await connect(this.#url, 'hantar bus');
    client.on('error', (error) => this.#lose(client, error));
    client.on('notification', ({ payload = '' }) => {
      try {
        this.#receive(payload);
      } catch (err) {
        this.#log.error({ err }, 'Could not handle a batch of signals');
      }
    });
    await client.query(`listen ${CHANNEL}`).catch((error: unknown) => {
      void client.end();
      throw error;
    });
    if (this.#isClosed) await client.end();
    else this.#client = client;
  }

  #lose(client: pg.Client, err: unknown): void {
    if (client !== this.#client) return;
    this.#log.warn({ err }, 'Lost the connection to the database');
    this.#client = undefined;
    this.#outbox = [];
    this.#peers.clear();
    void client.end();
    void this.#reconnect();
  }

  async #reconnect(): Promise<void> {
    while (!this.#client && !this.#isClosed) {
      await this.#listen().catch(() => sleep(RETRY_MS));
    }
    if (this.#isClosed) return;
    this.#log.warn('Reached the database again');
    // The others have missed this process's signals, as it has theirs.
    this.publish({ kind: 'gap' });
  }

  #sendSoon(): void {
    this.#sending ??= sleep(BATCH_MS).then(async () => {
      await this.#send();
      this.#sending = undefined;
      if (this.#outbox.length > 0 && !this.#isClosed) this.#sendSoon();
    });
  }

  /** One statement is one transaction, so a batch's pieces arrive together or not at all. */
  async #send(): Promise<void> {
    const client = this.#client;
    if (!client) return;
    const batch: Batch = { signals: this.#outbox.splice(0), isLast: this.#isClosed };
    const payloads = cutIntoPieces(JSON.stringify(batch)).map(
      (piece, index, { length }) => `${this.#id} ${length - 1 - index} ${piece}`,
    );
    await client
      .query(NOTIFY, [payloads.join('\n')])
      .catch((error: unknown) => this.#lose(client, error));
  }

  #receive(payload: string): void {
    const [, sender = '', piecesLeft, piece = ''] = PAYLOAD.exec(payload) ?? [];
    if (sender === this.#id) return this.#watchPeers();
    const text = (this.#peers.get(sender)?.text ?? '') + piece;
    const isWhole = piecesLeft === '0';
    this.#peers.set(sender, { text: isWhole ? '' : text, silentBeats: 0 });
    if (!isWhole) return;

    const { signals, isLast } = JSON.parse(text) as Batch;
    if (isLast) this.#peers.delete(sender);
    for (const signal of signals) this.#local.publish(signal);
  }

  /** Counts in this process's own echoes, so that a stall here never passes for silence there. */
  #watchPeers(): void {
    const now = performance.now();
    if (now - this.#lastWatch < this.#beatMs * 0.9) return;
    this.#lastWatch = now;
    for (const [id, peer] of this.#peers) {
      if (++peer.silentBeats <= SILENT_BEATS) continue;
      this.#peers.delete(id);
      this.#log.warn('Another server went silent');
      this.#local.publish({ kind: 'gap' });
    }
  }
}
