import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { SIGNATURE_HEADER, signNotice } from '@hantar/server';
import type { TestDemo } from '../test-demo.ts';
import { nameOf, PARAMETER, type Route } from './routes.ts';
import { BAD_ENDINGS, BAD_HEADERS, BAD_TEXTS } from './values.ts';

export interface Draft {
  path: string;
  headers: Record<string, string>;
  body: string | Buffer | undefined;
}

/** Spoils a whole request, where a `Spoiler` spoils one field. */
export type Mangler = (draft: Draft, route: Route) => Draft;

function withHeaders(draft: Draft, headers: Draft['headers']): Draft {
  return { ...draft, headers: { ...draft.headers, ...headers } };
}

/** Bodies that must be refused as too large: one that says so, and one that just keeps coming. */
export const OVERSIZE: Mangler[] = [
  (draft) =>
    withHeaders({ ...draft, body: '' }, { 'content-length': '1000000000', connection: 'close' }),
  (draft, { bodyLimit }) =>
    withHeaders({ ...draft, body: '1'.repeat(bodyLimit + 1) }, { 'transfer-encoding': 'chunked' }),
];

export const MANGLERS: Mangler[] = [
  ...BAD_TEXTS.map((body): Mangler => (draft) => ({ ...draft, body })),
  ...BAD_HEADERS.map(
    (headers): Mangler =>
      (draft) =>
        withHeaders(draft, headers),
  ),
  ...BAD_ENDINGS.map((ending): Mangler => (draft) => ({ ...draft, path: draft.path + ending })),
];

/** Past this, Node refuses the request before the server sees it. */
const MAX_URL_PART = 12_000;

const PREFLIGHT = { origin: 'http://localhost', 'access-control-request-method': 'POST' };

function escaped(value: unknown): string {
  const word = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return new URLSearchParams({ '': word }).toString().slice(1, MAX_URL_PART);
}

export function draftOf({ method, url, bodyLimit }: Route, input: unknown): Draft {
  const { params, query, body }: Record<string, unknown> = Object(input);
  const values = new Map(Object.entries(params ?? {}));
  const path = url.replace(
    PARAMETER,
    (...match: string[]) => `${match[1]}/${escaped(values.get(nameOf(match)))}`,
  );
  const pairs = Object.entries(query instanceof Object ? query : {}).flatMap(([name, value]) =>
    [value].flat().map((each) => `${name}=${escaped(each)}`),
  );
  return {
    path: pairs.length > 0 ? `${path}?${pairs.join('&').slice(0, MAX_URL_PART)}` : path,
    headers: method === 'OPTIONS' ? PREFLIGHT : { 'content-type': 'application/json' },
    // A thousand photos would time the sending, and `OVERSIZE` has a body that claims a gigabyte.
    body: JSON.stringify(body)?.slice(0, bodyLimit + 1),
  };
}

function credentialsFor(
  demo: TestDemo,
  route: Route,
  draft: Draft,
  token: string,
): Draft['headers'] {
  const { partnerKeys, payments } = demo.server.services.config;
  if (route.url.startsWith('/webhooks/')) {
    const secret = route.url.endsWith('bank')
      ? payments.BANK_WEBHOOK_SECRET
      : payments.PROCESSOR_WEBHOOK_SECRET;
    return { [SIGNATURE_HEADER]: signNotice(secret ?? '', String(draft.body), demo.clock.now()) };
  }
  const isPartner = route.access === 'driver' || route.access === 'support';
  return { authorization: `Bearer ${isPartner ? partnerKeys[route.access as 'driver'] : token}` };
}

/** Sends a draft as it stands, which `fetch` would not, with the token, key or signature that it needs. */
export async function send(
  demo: TestDemo,
  route: Route,
  draft: Draft,
  token: string,
): Promise<number> {
  const { method } = route;
  const body = method === 'GET' ? '' : (draft.body ?? '');
  const length =
    'transfer-encoding' in draft.headers ? {} : { 'content-length': Buffer.byteLength(body) };
  const headers = { ...length, ...credentialsFor(demo, route, draft, token), ...draft.headers };
  const sent = request(demo.url, { method, path: draft.path, headers }).end(body);
  // A server that has refused may hang up on the rest of the body.
  sent.on('error', () => undefined);
  const [response] = (await once(sent, 'response')) as [IncomingMessage];
  await text(response);
  return response.statusCode ?? 0;
}
