import { appendFileSync, closeSync, openSync, readFileSync, truncateSync } from 'node:fs';

/** A map that survives a kill: each change is appended to a file before `set` returns. */
export class Journal<T> {
  readonly #entries = new Map<string, T>();
  readonly #file: number;

  constructor(path: string) {
    this.#file = openSync(path, 'a', 0o600);
    const bytes = readFileSync(path);
    // A kill can leave half a line, whose change nobody was told of.
    const whole = bytes.lastIndexOf('\n') + 1;
    truncateSync(path, whole);
    for (const line of bytes.toString('utf8', 0, whole).split('\n').slice(0, -1)) {
      this.#entries.set(...(JSON.parse(line) as [string, T]));
    }
  }

  get(key: string): T | undefined {
    return this.#entries.get(key);
  }

  /** In the order in which their keys were first set. */
  values(): T[] {
    return [...this.#entries.values()];
  }

  set(key: string, value: T): T {
    appendFileSync(this.#file, `${JSON.stringify([key, value])}\n`);
    this.#entries.set(key, value);
    return value;
  }

  close(): void {
    closeSync(this.#file);
  }
}
