import {
  Refusal,
  refusalSchema,
  urlOf,
  type ArgumentsOf,
  type Endpoint,
  type ReplyOf,
} from '@hantar/core';
import { request } from 'undici';
import { compiled } from './schemas.ts';

/** Makes one of the contract's calls, and throws a `Refusal` if the server refuses it. */
export type Call = <E extends Endpoint>(
  endpoint: E,
  ...input: ArgumentsOf<E>
) => Promise<ReplyOf<E>>;

interface Parts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

/** An `AbortSignal.timeout` cannot be called off, and makes an error for every call that succeeds. */
async function within<T>(timeout: number, run: (signal: AbortSignal) => Promise<T>): Promise<T> {
  const control = new AbortController();
  const timer = setTimeout(() => control.abort(new Error(`No answer in ${timeout} ms.`)), timeout);
  try {
    return await run(control.signal);
  } finally {
    clearTimeout(timer);
  }
}

/** Without a `timeout`, in milliseconds, a call waits as long as it takes. */
export function createClient(serverUrl: string, token?: string, timeout?: number): Call {
  async function send(endpoint: Endpoint, parts: Parts, signal?: AbortSignal): Promise<unknown> {
    const response = await request(serverUrl + urlOf(endpoint, parts), {
      method: endpoint.method,
      headers: {
        authorization: token ? `Bearer ${token}` : undefined,
        'content-type': parts.body === undefined ? undefined : 'application/json',
      },
      body: JSON.stringify(parts.body),
      signal,
    });
    const json: unknown = await response.body.json();
    if (response.statusCode < 300) return compiled(endpoint.reply).parse(json);
    const { code, message, field } = refusalSchema.parse(json);
    throw new Refusal(code, message, field);
  }

  return <E extends Endpoint>(endpoint: E, ...[input]: ArgumentsOf<E>) => {
    const parts: Parts = input ?? {};
    const reply =
      timeout === undefined
        ? send(endpoint, parts)
        : within(timeout, (signal) => send(endpoint, parts, signal));
    return reply as Promise<ReplyOf<E>>;
  };
}
