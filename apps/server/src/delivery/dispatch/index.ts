import {
  dispatchApi,
  DONE,
  isRefusal,
  MAX_PROOF_BYTES,
  type Job,
  type LatLng,
  type Leg,
} from '@hantar/core';
import type { Geo } from '@hantar/geo';
import { editOrder, type Decision } from '../../ordering/orders/edit.ts';
import type { OrderFile } from '../../ordering/orders/file.ts';
import { stopOrder } from '../../ordering/orders/life.ts';
import type { Subject } from '../../platform/services.ts';
import { readPhoto } from '../tracking/proofs.ts';
import { getJob, listHeldJobs, listOffers, presentJob } from './jobs.ts';
import { dropOut, takeJob } from './matching.ts';
import {
  arrive,
  attachProof,
  depart,
  failDrop,
  finishStop,
  openVisit,
  type StopCall,
  type Visit,
} from './steps.ts';

/** Room for the largest photo in Base64. */
const PROOF_BODY_LIMIT = MAX_PROOF_BYTES * 1.5;

async function planApproach(geo: Geo, pickup: LatLng, from?: LatLng): Promise<Leg | null> {
  if (!from || geo.whyUnserved(from)) return null;
  const { legs } = await geo.plan([from, pickup], { optimise: false });
  return legs[0] ?? null;
}

export const dispatchSubject: Subject = {
  mount(router, services) {
    const { db, geo, turns } = services;

    async function editJob(id: string, decide: Decision<OrderFile, unknown>): Promise<Job> {
      const { file, result } = await editOrder(services, { id }, decide);
      if (isRefusal(result)) throw result;
      return presentJob(file.order, file.stops);
    }

    function atStop(call: StopCall & { id: string }, step: Decision<Visit, unknown>): Promise<Job> {
      return editJob(call.id, (work, file) => step(work, openVisit(file, call)));
    }

    router.handle(dispatchApi.offers, async ({ query }) => ({
      items: await listOffers(services, query.vehicle),
      nextCursor: null,
    }));
    router.handle(dispatchApi.jobs, ({ query }) => listHeldJobs(db, query));
    router.handle(dispatchApi.job, ({ params }) => getJob(db, params.id));

    router.handle(dispatchApi.take, async ({ params: { id }, body }) => {
      const job = await getJob(db, id);
      const { driverId, from, revision = job.revision, phone = null, ...details } = body;
      const driver = { id: driverId, ...details, phone };
      const approach = await planApproach(geo, job.pickup, from);
      return editJob(id, (work, file) => takeJob(work, file, { driver, revision, approach }));
    });
    router.handle(dispatchApi.dropOut, async ({ params, body }) => {
      await editOrder(services, params, (work, file) => dropOut(work, file, body.driverId));
      return DONE;
    });

    router.handle(dispatchApi.arrive, ({ params, body }) => atStop({ ...params, ...body }, arrive));
    router.handle(
      dispatchApi.uploadProof,
      async ({ params, body }) => {
        const photo = await turns.take(`driver ${body.driverId}`, () => readPhoto(body.image));
        await atStop({ ...params, ...body }, (work, visit) => attachProof(work, visit, photo));
        return DONE;
      },
      { bodyLimit: PROOF_BODY_LIMIT },
    );
    router.handle(dispatchApi.finish, ({ params, body }) =>
      atStop({ ...params, ...body }, (work, visit) => finishStop(work, visit, body)),
    );
    router.handle(dispatchApi.failDrop, ({ params, body }) =>
      atStop({ ...params, ...body }, (work, visit) => failDrop(work, visit, body.reason)),
    );
    router.handle(dispatchApi.depart, ({ params: { id }, body }) =>
      editJob(id, (work, file) => depart(work, file, body.driverId)),
    );

    router.handle(dispatchApi.failOrder, async ({ params }) => {
      await editOrder(services, params, stopOrder);
      return DONE;
    });
  },
};
