import { Refusal, refusalSchema, type Endpoint, type InputOf, type ReplyOf } from '@hantar/core';
import { payerApi } from '@hantar/core/test-payer';
import axios from 'axios';
import { ConnectionFailure } from '../../server/failures.ts';
import { serverAddress } from '../../server/server-address';

const TIMEOUT_MS = 15_000;

/**
 * Calls the processor or the bank, without the session's token. The stand-ins take these calls on
 * the demo's port before the server sees them, so a device needs to reach no other.
 */
export async function callAsPayer<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> & { body: unknown },
): Promise<ReplyOf<E>> {
  const { status, data } = await axios
    .post<unknown>(serverAddress() + endpoint.path, input.body, {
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

export async function scanCode(payload: string): Promise<void> {
  await callAsPayer(payerApi.scanQr, { body: { payload } });
}
