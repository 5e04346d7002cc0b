import {
  api,
  Refusal,
  refusalSchema,
  SERVER_TIME_HEADER,
  urlOf,
  type ArgumentsOf,
  type Endpoint,
  type ReplyOf,
} from '@hantar/core';
import axios, { type AxiosResponse } from 'axios';
import { noteServerTime } from './clock.ts';
import { hasNetwork, noteServerAnswers } from './connection.ts';
import { ConnectionFailure, UserChanged } from './failures.ts';
import { serverAddress } from './server-address';
import { expireSession, useSession } from '../session/session.ts';

export interface AnyInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

const TIMEOUT_MS = 15_000;
const GATEWAY_FAILURES = [502, 503, 504];

const http = axios.create({
  headers: { Accept: 'application/json' },
  validateStatus: null,
});

const writesUnderWay = new Set<Promise<unknown>>();

/**
 * Calls the server and checks its reply against the contract. It throws a `Refusal` when the server
 * says no, a `ConnectionFailure` when it says nothing, and `UserChanged` when the reply is too late.
 */
export function call<E extends Endpoint>(
  endpoint: E,
  ...[input]: ArgumentsOf<E>
): Promise<ReplyOf<E>> {
  return request(endpoint, input ?? {});
}

/** `call` without the check on its input's type, for hooks that have made that check themselves. */
export async function request<E extends Endpoint>(
  endpoint: E,
  input: AnyInput,
): Promise<ReplyOf<E>> {
  const { userId, token } = useSession.getState();
  const pending = exchange(endpoint, input, token);
  if (endpoint.method !== 'GET') writesUnderWay.add(pending);
  const response = await pending;
  writesUnderWay.delete(pending);

  if (useSession.getState().userId !== userId) throw new UserChanged();
  if (!response) throw new ConnectionFailure();
  if (response.status < 400) return endpoint.reply.parse(response.data) as ReplyOf<E>;

  const { code, message, field } = refusalSchema.parse(response.data);
  if (code === 'signed_out' && token) void tokenRefused(token);
  throw new Refusal(code, message, field);
}

/**
 * Wait for this before dropping a token: a write under way, such as deleting the account, may be
 * what revoked it, and its reply must still reach the screen.
 */
export function writesAnswered(): Promise<unknown> {
  return Promise.all(writesUnderWay);
}

export async function tokenRefused(token: string): Promise<void> {
  await writesAnswered();
  expireSession(token);
}

/** Signs out a token that is no longer the session's. False if that must be tried again. */
export async function requestRevocation(token: string): Promise<boolean> {
  const response = await exchange(api.auth.signOut, {}, token);
  return response?.status === 200 || response?.status === 401;
}

/** Finds out, as every call does, whether the server answers. */
export function probeServer(timeout?: number): void {
  void exchange(api.meta.get, {}, null, timeout);
}

/** Resolves to nothing when the server was not reached. */
async function exchange(
  endpoint: Endpoint,
  input: AnyInput,
  token: string | null,
  timeout = TIMEOUT_MS,
): Promise<AxiosResponse<unknown> | undefined> {
  if (!hasNetwork()) return undefined;
  const response = await http
    .request<unknown>({
      baseURL: serverAddress(),
      url: urlOf(endpoint, input),
      method: endpoint.method,
      data: input.body,
      timeout,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Content-Type': input.body === undefined ? false : 'application/json',
      },
    })
    .catch(() => undefined);

  const answered = response !== undefined && !isGatewayFailure(response);
  noteServerAnswers(answered);
  if (!answered) return undefined;
  followServerClock(response);
  return response;
}

/** A proxy answering for a server that is down. */
function isGatewayFailure({ status, data }: AxiosResponse<unknown>): boolean {
  return GATEWAY_FAILURES.includes(status) && !refusalSchema.safeParse(data).success;
}

function followServerClock({ headers }: AxiosResponse<unknown>): void {
  const time = Number(headers[SERVER_TIME_HEADER]);
  // A reply that may have come from an HTTP cache carries the time of its first sending.
  const cacheable = /max-age=[1-9]/.test(String(headers['cache-control']));
  if (time > 0 && !cacheable) noteServerTime(time);
}
