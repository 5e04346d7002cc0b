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

/** Without a `timeout`, in milliseconds, a call waits as long as it takes. */
export function createClient(serverUrl: string, token?: string, timeout?: number): Call {
  return async <E extends Endpoint>(endpoint: E, ...[input]: ArgumentsOf<E>) => {
    const parts: { params?: unknown; query?: unknown; body?: unknown } = input ?? {};
    const response = await request(serverUrl + urlOf(endpoint, parts), {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(parts.body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(parts.body),
      signal: timeout === undefined ? null : AbortSignal.timeout(timeout),
    });
    const json: unknown = await response.body.json();
    if (response.statusCode < 300) return compiled(endpoint.reply).parse(json) as ReplyOf<E>;
    const { code, message, field } = refusalSchema.parse(json);
    throw new Refusal(code, message, field);
  };
}
