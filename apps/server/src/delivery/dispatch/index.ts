import { dispatchApi, DONE, MAX_PROOF_BYTES, type Job, type LatLng, type Leg } from '@hantar/core';
import type { Services, Subject } from '../../platform/services.ts';
import type { Work } from '../../platform/work.ts';
import { readPhoto } from '../tracking/proofs.ts';
import { getJob, listHeldJobs, listOffers } from './jobs.ts';
import {
  dropOut,
  failForLostDriver,
  scheduleSearch,
  searchEnd,
  searchStart,
  takeJob,
} from './matching.ts';
import { arrive, attachProof, depart, failDrop, finishStop } from './steps.ts';

/** Room for the largest photo in Base64. */
const PROOF_BODY_LIMIT = MAX_PROOF_BYTES * 1.5;

async function planApproach({ db, geo }: Services, id: string, from?: LatLng): Promise<Leg | null> {
  const { pickup } = await getJob(db, id);
  if (!from || geo.whyUnserved(from)) return null;
  const { legs } = await geo.plan([from, pickup], { optimise: false });
  return legs[0] ?? null;
}

export const dispatchSubject: Subject = {
  mount(router, services) {
    const { db, transact } = services;
    async function change(id: string, run: (work: Work) => Promise<void>): Promise<Job> {
      await transact(run);
      return getJob(db, id);
    }

    router.handle(dispatchApi.offers, async ({ query }) => ({
      items: await listOffers(services, query.vehicle),
      nextCursor: null,
    }));
    router.handle(dispatchApi.jobs, ({ query }) => listHeldJobs(db, query));
    router.handle(dispatchApi.job, ({ params }) => getJob(db, params.id));

    router.handle(dispatchApi.take, async ({ params: { id }, body }) => {
      const { driverId, from, ...driver } = body;
      const approach = await planApproach(services, id, from);
      return change(id, (work) => takeJob(work, id, { id: driverId, ...driver }, approach));
    });
    router.handle(dispatchApi.dropOut, async ({ params, body }) => {
      await transact((work) => dropOut(work, params.id, body.driverId));
      return DONE;
    });

    router.handle(dispatchApi.arrive, ({ params, body }) =>
      change(params.id, (work) => arrive(work, { ...params, ...body })),
    );
    router.handle(
      dispatchApi.uploadProof,
      async ({ params, body: { driverId, image } }) => {
        const photo = await readPhoto(image);
        await transact((work) => attachProof(work, { ...params, driverId }, photo));
        return DONE;
      },
      { bodyLimit: PROOF_BODY_LIMIT },
    );
    router.handle(dispatchApi.finish, ({ params, body }) =>
      change(params.id, (work) => finishStop(work, { ...params, ...body })),
    );
    router.handle(dispatchApi.failDrop, ({ params, body: { driverId, reason } }) =>
      change(params.id, (work) => failDrop(work, { ...params, driverId }, reason)),
    );
    router.handle(dispatchApi.depart, ({ params: { id }, body }) =>
      change(id, (work) => depart(work, id, body.driverId)),
    );

    router.handle(dispatchApi.failOrder, async ({ params }) => {
      await transact((work) => failForLostDriver(work, params.id));
      return DONE;
    });
  },

  timers: [searchStart, searchEnd],

  reactions: { 'order.moved': (work, { order }) => scheduleSearch(work, order) },
};
