import {
  payerApi,
  Refusal,
  refusalSchema,
  type Endpoint,
  type InputOf,
  type ReplyOf,
} from '@hantar/core';
import axios from 'axios';
import { ConnectionFailure } from '../../server/failures.ts';
import { serverAddress } from '../../server/server-address';

const TIMEOUT_MS = 15_000;
const PING_TIMEOUT_MS = 5000;

/** The stand-ins call themselves loopback, and listen on whichever host the server was reached by. */
export function reachableUrl(url: string, server: string): string {
  const host = /^https?:\/\/(\[.*\]|[^:/]+)/.exec(server)?.[1] ?? '';
  return url.replace('//127.0.0.1:', `//${host}:`);
}

function answersAt(url: string): Promise<boolean> {
  return axios.post(url + payerApi.ping.path, {}, { timeout: PING_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
}

/**
 * A forwarded port or a firewall can hide a stand-in's own port, so the demo's stand-ins also answer
 * on the server's. A production server does not answer the ping, and so is never sent a card.
 */
async function chooseUrl(named: string): Promise<string> {
  const server = serverAddress();
  const direct = reachableUrl(named, server);
  if (direct.startsWith('https:') || (await answersAt(direct))) return direct;
  return (await answersAt(server)) ? server : direct;
}

/** Calls the processor or the bank directly, without the session's token. */
export async function callAsPayer<E extends Endpoint>(
  url: string,
  endpoint: E,
  input: InputOf<E> & { body: unknown },
): Promise<ReplyOf<E>> {
  const { status, data } = await axios
    .post<unknown>((await chooseUrl(url)) + endpoint.path, input.body, {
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
