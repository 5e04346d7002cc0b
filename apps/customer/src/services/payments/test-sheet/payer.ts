import {
  payerApi,
  Refusal,
  refusalSchema,
  type Endpoint,
  type InputOf,
  type ReplyOf,
} from '@hantar/core';
import axios from 'axios';
import { ConnectionFailure } from '../../failures.ts';
import { serverAddress } from '../../server-address';

const TIMEOUT_MS = 15_000;

/** The stand-ins call themselves loopback, and listen on whichever host the server was reached by. */
export function reachableUrl(url: string, server: string): string {
  const host = /^https?:\/\/(\[.*\]|[^:/]+)/.exec(server)?.[1] ?? '';
  return url.replace('//127.0.0.1:', `//${host}:`);
}

/** Calls the processor or the bank directly, without the session's token. */
export async function callAsPayer<E extends Endpoint>(
  url: string,
  endpoint: E,
  input: InputOf<E> & { body: unknown },
): Promise<ReplyOf<E>> {
  const { status, data } = await axios
    .post<unknown>(reachableUrl(url, serverAddress()) + endpoint.path, input.body, {
      timeout: TIMEOUT_MS,
      validateStatus: null,
    })
    .catch(() => {
      // Axios's own error holds the request, and with it the card number.
      throw new ConnectionFailure();
    });
  if (status < 400) return endpoint.reply.parse(data) as ReplyOf<E>;
  const { code, message } = refusalSchema.parse(data);
  throw new Refusal(code, message);
}

export async function payWithTestBank(url: string, payload: string): Promise<void> {
  await callAsPayer(url, payerApi.scanQr, { body: { payload } });
}
