import {
  dispatchApi,
  nextStop,
  pointBetween,
  metresBetween,
  Refusal,
  type Job,
  type JobStop,
  type LatLng,
  type JobOffer,
  type PositionReport,
  type ReplyOf,
} from '@hantar/core';
import type { Call } from '@hantar/server';
import { poseOnRoadTo, type Pose } from './journey.ts';
import { drawProofPhoto } from './proof-photo.ts';
import { driverFor } from './roster.ts';

/** Drivers come from this side of a pickup, which keeps them on land. */
const INLAND: LatLng = { lat: 1.3327, lng: 103.8474 };
const APPROACH_METRES = 1500;

export function requireNextStop(job: Job): JobStop {
  const stop = job.driverId && nextStop(job.stops);
  if (!stop) throw new Refusal('wrong_status', 'No driver is on this order.');
  return stop;
}

export function reportOf(job: Job, pose: Pose): PositionReport {
  return { orderId: job.id, driverId: job.driverId ?? '', ...pose };
}

/** What the person at a stop answers. */
type AskForPin = (job: Job, stop: JobStop) => Promise<string | null | undefined>;

/** What a driver does in their app. Each step acts on the job's next stop, and returns the job. */
export class DriverApp {
  readonly #call: Call;
  readonly #askForPin: AskForPin;
  #turn = 0;

  constructor(call: Call, askForPin: AskForPin) {
    this.#call = call;
    this.#askForPin = askForPin;
  }

  async offers(): Promise<JobOffer[]> {
    return (await this.#call(dispatchApi.offers, { query: {} })).items;
  }

  async heldJobs(cursor?: string): Promise<Job[]> {
    const { items, nextCursor } = await this.#call(dispatchApi.jobs, {
      query: { cursor, limit: 100 },
    });
    return nextCursor ? [...items, ...(await this.heldJobs(nextCursor))] : items;
  }

  job(id: string): Promise<Job> {
    return this.#call(dispatchApi.job, { params: { id } });
  }

  async take({ id, revision, vehicle, pickup }: JobOffer): Promise<Job> {
    const { id: driverId, ...driver } = driverFor(vehicle, this.#turn++);
    const away = metresBetween(pickup, INLAND);
    const from =
      away > APPROACH_METRES
        ? pointBetween(pickup, INLAND, APPROACH_METRES / away)
        : { lat: pickup.lat - 0.013, lng: pickup.lng };
    const job = await this.#call(dispatchApi.take, {
      params: { id },
      body: { driverId, ...driver, from, revision },
    });
    await this.reportShare(job, 0);
    return job;
  }

  async dropOut(job: Job): Promise<void> {
    await this.#call(dispatchApi.dropOut, this.#step(job));
  }

  depart(job: Job): Promise<Job> {
    return this.#call(dispatchApi.depart, this.#step(job));
  }

  async arrive(job: Job): Promise<Job> {
    await this.reportShare(job, 1);
    return this.#call(dispatchApi.arrive, this.#step(job));
  }

  async finish(job: Job): Promise<Job> {
    const { params, body } = this.#step(job);
    if (params.seq === 0) return this.#call(dispatchApi.finish, { params, body });

    const image = drawProofPhoto(params.seq);
    await this.#call(dispatchApi.uploadProof, { params, body: { ...body, image } });
    const stop = requireNextStop(job);
    const pin = stop.details?.needsPin ? await this.#askForPin(job, stop) : undefined;
    const receivedBy = stop.details?.contactName;
    return this.#call(dispatchApi.finish, { params, body: { ...body, pin, receivedBy } });
  }

  failDrop(job: Job): Promise<Job> {
    const { params, body } = this.#step(job);
    return this.#call(dispatchApi.failDrop, { params, body: { ...body, reason: 'Nobody was in' } });
  }

  /** Returns the jobs that turn out to have been lost or changed. */
  report(items: PositionReport[]): Promise<ReplyOf<typeof dispatchApi.reportPositions>> {
    return this.#call(dispatchApi.reportPositions, { body: { items } });
  }

  async reportShare(job: Job, share: number): Promise<void> {
    await this.report([reportOf(job, poseOnRoadTo(requireNextStop(job), share))]);
  }

  #step(job: Job): {
    params: { id: string; seq: number };
    body: { driverId: string; revision: number };
  } {
    const { seq } = requireNextStop(job);
    return {
      params: { id: job.id, seq },
      body: { driverId: job.driverId ?? '', revision: job.revision },
    };
  }
}
