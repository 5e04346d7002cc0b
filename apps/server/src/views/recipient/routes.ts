import { api, Refusal } from '@hantar/core';
import { presentOrder } from '../../ordering/orders/present.ts';
import { readFile } from '../../ordering/orders/file.ts';
import type { Router } from '../../platform/http/router.ts';
import type { Services, Subject } from '../../platform/services.ts';
import { positionsOf } from '../../delivery/tracking/positions.ts';
import { sendProof } from '../../delivery/tracking/proofs.ts';
import { SCRIPT, STYLESHEET } from './assets.ts';
import {
  followLink,
  issueLinks,
  LINK_PATH,
  markShared,
  senderNameOf,
  withdrawLinks,
} from './links.ts';
import { drawMap, ZOOMS } from './map.ts';
import { expiredPage, recipientPage, removedPage } from './page.ts';
import { mayShowProof, recipientView } from './view.ts';

interface ByToken {
  Params: { token: string; zoom?: string };
}

const UNLISTED = { schema: { hide: true } };

function mount(router: Router, services: Services): void {
  const { db, geo, clock } = services;
  const { app } = router;
  const positions = positionsOf(services);

  router.handle(api.tracking.links, ({ userId, params: { id } }) =>
    issueLinks(services, { id, userId }),
  );
  router.handle(api.tracking.markShared, async ({ userId, params: { id }, body }) => {
    await markShared(db, { id, userId }, body);
    return issueLinks(services, { id, userId });
  });

  app.get(`${LINK_PATH}/page.css`, UNLISTED, (_, reply) => reply.type('text/css').send(STYLESHEET));
  app.get(`${LINK_PATH}/page.js`, UNLISTED, (_, reply) =>
    reply.type('text/javascript').send(SCRIPT),
  );

  app.get<ByToken>(`${LINK_PATH}/:token`, UNLISTED, async ({ params: { token } }, reply) => {
    reply.type('text/html; charset=utf-8');
    const target = await followLink(services, token);
    if (!target) return reply.status(404).send(expiredPage().text);
    const fix = await positions.lastOf(target.order);
    // Read after the fix, so that a fix from beyond this stop is never taken for one before it.
    const file = await readFile(db, target.order);
    const order = presentOrder(file);
    const stop = order.stops.find(({ id }) => id === target.stop?.id);
    const senderName = senderNameOf(file.order, file.customer.name);
    if (!stop) return removedPage(senderName).text;
    const roads = file.stops.map(({ leg }) => leg);
    const { referralCode } = file.customer;
    const view = recipientView({ order, stop, senderName, referralCode, roads, fix }, clock.now());
    return recipientPage(view, token, geo.info.credits, services.publicUrl()).text;
  });

  app.get<ByToken>(`${LINK_PATH}/:token/proof`, UNLISTED, async ({ params }, reply) => {
    const stop = (await followLink(services, params.token))?.stop;
    await sendProof(
      db,
      reply,
      stop && mayShowProof({ ...stop.details, ...stop }) ? stop : undefined,
    );
  });

  app.get<ByToken>(`${LINK_PATH}/:token/map/:zoom`, UNLISTED, async ({ params }, reply) => {
    const target = await followLink(services, params.token);
    const zoom = ZOOMS.find((each) => String(each) === params.zoom);
    if (!target?.stop || !zoom) throw new Refusal('not_found', 'There is no such map.');
    const map = await drawMap(geo, target.stop.details, zoom);
    return reply.type('image/svg+xml').send(map.text);
  });
}

export const recipientSubject: Subject = {
  mount,
  reactions: {
    'order.changing': ({ db }, { before, after }) => withdrawLinks(db, before, after),
  },
};
