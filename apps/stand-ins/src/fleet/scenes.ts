import {
  hasEnded,
  isUnderWay,
  Refusal,
  type InputOf,
  type Job,
  type sandboxApi,
} from '@hantar/core';
import type { DriverApp } from './driver-app.ts';

export type Milestone = InputOf<typeof sandboxApi.driveOrder>['body']['status'];

/** Takes a job as far as a status, at once. One that is already past it stays as it is. */
export async function driveTo(app: DriverApp, id: string, milestone: Milestone): Promise<Job> {
  let job = await app.job(id);
  if (hasEnded(job.status) && job.status !== 'completed') {
    throw new Refusal('wrong_status', `This order has ended: it is ${job.status}.`);
  }
  if (job.status === 'searching') job = await app.take(job);
  if (milestone === 'assigned') return job;

  if (job.status === 'assigned') job = await app.finish(await app.arrive(job));
  if (milestone === 'picked_up') return job;

  while (isUnderWay(job.status)) job = await app.finish(await app.arrive(job));
  return job;
}

export async function failNextDrop(app: DriverApp, id: string): Promise<void> {
  await app.failDrop(await app.arrive(await driveTo(app, id, 'picked_up')));
}
