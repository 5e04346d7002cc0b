/** Walks the served OpenAPI document, so a new route is tried as soon as it exists. */
import { randomUUID } from 'node:crypto';
import { api } from '@hantar/core';
import { TEST_CARDS } from '@hantar/core/test-payer';
import { buildWorld, startTestDemo, submitCard, trip } from '@hantar/testing';
import { afterAll, expect, test } from 'vitest';
import { everyRow } from '../../testing/rows.ts';

const demo = await startTestDemo({ frozenClock: true });
afterAll(() => demo.close());

const OPEN_TO_ALL = [
  'GET /auth/email',
  'GET /auth/reset',
  'GET /health',
  'GET /health/live',
  'GET /invitations',
  'GET /map/{pack}/{z}/{x}/{y}',
  'GET /meta',
  'GET /places',
  'GET /places/locate',
  'GET /places/nearest',
  'GET /rewards',
  'POST /auth/email/release',
  'POST /auth/ending',
  'POST /auth/login',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /auth/reset',
  'POST /auth/reset/code',
  'POST /auth/reset/request',
  'POST /auth/signup',
  'POST /estimates',
];

const { customer: owner, known } = await buildWorld(demo);
const stranger = await demo.signUp();
await submitCard(await owner.call(api.cards.add), TEST_CARDS.succeeds, true);
const savedCards = async () => (await owner.call(api.cards.list)).items;
const [card] = await savedCards();
const voucher = await demo.giveVoucher(owner, 300);
const [unpaid, searching] = known('orders');
const { stops } = await owner.order(searching);
const change = await owner.call(api.quotes.create, {
  body: trip({ orderId: searching, stops, vehicle: 'car' }),
});

/** The bodies of the routes that need one to get as far as the check of ownership. */
const BODIES = {
  'POST /quotes': trip({ voucherId: voucher.id }),
  'POST /orders': { quoteId: known('quotes')[0] },
  'POST /orders/{id}/changes': { quoteId: change.id },
  'POST /orders/{id}/changes/withdraw': { quoteId: change.id },
  'POST /orders/{id}/links/shared': { stopId: stops[1].id, contactPhone: stops[1].contactPhone },
  'POST /payments': { orderId: unpaid, method: 'paynow' },
  'PATCH /addresses/{id}': { label: 'Taken' },
  'POST /threads/{id}/read': { messageId: known('messageId')[0] },
  'PUT /rewards/shipments/{id}/address': { address: trip().stops[0] },
  'POST /rewards/celebrations/{id}/claim': { key: randomUUID() },
};

const QUERIES = {
  'GET /orders/search': `?q=${stops[1].line}`,
  'GET /me/referral/trial': `?referralCode=${owner.user.referralCode}`,
};

/** These answer a stranger as they would for an id that does not exist, which is not a 404. */
const OTHER_ANSWERS = {
  'POST /quotes': { code: 'voucher_unusable' },
  'GET /threads/{id}/messages': { items: [] },
  'DELETE /cards/{id}': { done: true },
  'POST /rewards/celebrations/{id}/claim': { granted: false },
};

/** Its id names an item of the catalogue, which is nobody's. */
const UNOWNED = ['POST /rewards/{id}/redeem'];

const document = await (await fetch(`${demo.url}/openapi.json`)).json();
const routes = Object.entries(document.paths).flatMap(([template, operations]) =>
  Object.entries(operations).map(([verb, { security, parameters, requestBody }]) => {
    // A month is nobody's record.
    const path = template.replace('{month}', '2027-01');
    const method = verb.toUpperCase();
    const inputs = JSON.stringify([parameters, requestBody]);
    return {
      name: `${method} ${path}`,
      method,
      path,
      access: Object.keys(security?.[0] ?? {})[0],
      hasIdInBody: /Ids?"/.test(inputs),
      takesId: path.includes('{') || /Ids?"|"uuid"/.test(inputs),
    };
  }),
);
const customerRoutes = routes.filter(({ access }) => access === 'customer');

async function send({ name, method }, url: string, token?: string) {
  const response = await fetch(demo.url + url, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: method === 'GET' ? undefined : JSON.stringify(BODIES[name] ?? {}),
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type').includes('json');
  return { status: response.status, text, json: isJson ? JSON.parse(text) : {} };
}

/** The route's addresses for each of the owner's records of the kind that it takes. */
function urlsOf({ name, path }): string[] {
  const kind = /([\w-]+)\/\{id\}/.exec(path)?.[1];
  if (!kind) return [path];
  const ids = path === '/cards/{id}' ? [card.id] : known(kind);
  expect(ids, `records for ${name} in buildWorld`).toBeDefined();
  return ids.map((id) => path.replace('{id}', id).replace('{seq}', '1'));
}

const anyUrlOf = ({ path }) => path.replace('{seq}', '1').replace(/\{\w+\}/g, randomUUID());

test('only the routes meant for everyone are open, and the rest refuse a call with no token', async () => {
  const open = routes.filter(({ access, path }) => !access && !path.startsWith('/sandbox/'));
  expect(open.map(({ name }) => name).sort()).toEqual(OPEN_TO_ALL);

  for (const route of routes.filter(({ access }) => access)) {
    expect((await send(route, anyUrlOf(route))).status, route.name).toBe(401);
  }
});

test('a customer’s token opens no partner’s route, and a key opens only its own', async () => {
  const tokens = { customer: owner.token, ...demo.server.services.config.partnerKeys };
  for (const route of routes.filter(({ access }) => access)) {
    for (const [holder, token] of Object.entries(tokens)) {
      if (holder === route.access) continue;
      const { status } = await send(route, anyUrlOf(route), token);
      expect(status, `${route.name} as ${holder}`).toBe(401);
    }
  }
});

test('no route without an id shows or changes anything of another customer’s', async () => {
  const traces = [
    owner.user.id,
    owner.user.email,
    card.id,
    voucher.id,
    ...known('orders'),
    ...known('cards'),
  ];
  const ownersRows = async () =>
    (await everyRow(demo.server.services.db)).filter(({ text }) => text.includes(owner.user.id));
  const before = await ownersRows();

  for (const route of customerRoutes.filter(({ takesId }) => !takesId)) {
    // Some of the others end the caller's session.
    const { token } = route.method === 'GET' ? stranger : await demo.signUp();
    const { status, text } = await send(route, route.path + (QUERIES[route.name] ?? ''), token);
    expect(route.method === 'GET' ? [200] : [200, 400], route.name).toContain(status);
    expect(
      traces.filter((trace) => text.includes(trace)),
      route.name,
    ).toEqual([]);
  }
  expect(await ownersRows()).toEqual(before);
});

test('every route that takes an id hides a record from a stranger, and finds it for its owner', async () => {
  const owned = customerRoutes.filter(({ takesId, name }) => takesId && !UNOWNED.includes(name));
  const isHidden = ({ name }, { json }) =>
    [{ code: 'not_found' }, OTHER_ANSWERS[name]].some(
      (answer) => answer && expect.objectContaining(answer).asymmetricMatch(json),
    );

  await demo.server.runDueTimers();
  const before = await everyRow(demo.server.services.db);
  for (const route of owned) {
    if (route.hasIdInBody) expect(Object.keys(BODIES)).toContain(route.name);
    for (const url of urlsOf(route)) {
      const reply = await send(route, url, stranger.token);
      expect(isHidden(route, reply), `${route.method} ${url} gave ${reply.text}`).toBe(true);
    }
  }
  expect(await everyRow(demo.server.services.db)).toEqual(before);
  expect(await savedCards()).toEqual([card]);

  // Were these calls malformed or their records missing, the refusals above would prove nothing.
  const isFinal = ({ method, path }) => method === 'DELETE' || path.endsWith('/cancel');
  for (const route of [...owned.filter((each) => !isFinal(each)), ...owned.filter(isFinal)]) {
    const replies = [];
    for (const url of urlsOf(route)) replies.push(await send(route, url, owner.token));
    expect(
      replies.map(({ status }) => status),
      route.name,
    ).toContain(200);
  }
  expect(await savedCards()).toEqual([]);
});
