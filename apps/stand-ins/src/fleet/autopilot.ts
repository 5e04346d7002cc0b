import {
  epochOf,
  isRefusal,
  isUnderWay,
  MAX_POSITIONS_PER_REPORT,
  SECOND,
  type Job,
  type PositionReport,
} from '@hantar/core';
import type { Clock } from '@hantar/server';
import { reportOf, requireNextStop, type DriverApp } from './driver-app.ts';
import { poseOnRoadTo, timetableFor } from './journey.ts';
import { isOwnDriver } from './roster.ts';
import { Turns } from './turns.ts';

const ACCEPT_DELAY = 4 * SECOND;

/** Drivers who take jobs and do them by themselves. The server's word is all that they remember. */
export class Autopilot {
  /** Orders that no driver takes, or whose driver has gone quiet. */
  readonly neglected = new Set<string>();
  readonly #app: DriverApp;
  readonly #clock: Clock;
  /** Null when they must be fetched again. */
  #jobs: Map<string, Job> | null = null;
  readonly #turns = new Turns();

  constructor(app: DriverApp, clock: Clock) {
    this.#app = app;
    this.#clock = clock;
  }

  /** One second's work. */
  tick(): Promise<void> {
    return this.#inTurn(async () => {
      const jobs = this.#jobs ?? (await this.#resume());
      // Left null by a failure, which may have changed a job without saying so.
      this.#jobs = null;
      await this.#takeOffers(jobs);
      await this.#drive(jobs);
      this.#jobs = jobs;
    });
  }

  /** Lets something else act on jobs between two ticks. */
  interrupt<T>(act: () => Promise<T>): Promise<T> {
    return this.#inTurn(() => {
      this.#jobs = null;
      return act();
    });
  }

  #inTurn<T>(act: () => Promise<T>): Promise<T> {
    return this.#turns.take('every job', act);
  }

  async #resume(): Promise<Map<string, Job>> {
    const held = await this.#app.heldJobs();
    return new Map(held.filter((job) => isOwnDriver(job.driverId)).map((job) => [job.id, job]));
  }

  async #takeOffers(jobs: Map<string, Job>): Promise<void> {
    const cutOff = this.#clock.now().getTime() - ACCEPT_DELAY;
    for (const offer of await this.#app.offers()) {
      if (this.neglected.has(offer.id) || epochOf(offer.matchingStartsAt ?? 0) > cutOff) continue;
      await keep(jobs, offer.id, this.#app.take(offer));
    }
  }

  async #drive(jobs: Map<string, Job>): Promise<void> {
    const now = this.#clock.now().getTime();
    const reports: PositionReport[] = [];
    const steps = new Map<string, () => Promise<Job>>();
    for (const job of jobs.values()) {
      if (this.neglected.has(job.id)) continue;
      const stop = requireNextStop(job);
      const { leaves, arrives, finishes } = timetableFor(job, stop);
      reports.push(reportOf(job, poseOnRoadTo(stop, (now - leaves) / (arrives - leaves))));

      if (job.status === 'picked_up' && now >= leaves) {
        steps.set(job.id, () => this.#app.depart(job));
      } else if (stop.status === 'pending' && now >= arrives) {
        steps.set(job.id, () => this.#app.arrive(job));
      } else if (now >= finishes) {
        steps.set(job.id, () => this.#app.finish(job));
      }
    }

    while (reports.length > 0) {
      const news = await this.#app.report(reports.splice(0, MAX_POSITIONS_PER_REPORT));
      for (const id of news.lostJobs) jobs.delete(id);
      for (const { id, revision } of news.changedJobs) {
        if (jobs.get(id)?.revision !== revision) steps.set(id, () => this.#app.job(id));
      }
    }
    for (const [id, step] of steps) if (jobs.has(id)) await keep(jobs, id, step());
  }
}

/** Remembers a job as a step leaves it, unless it has ended or a cancellation came first. */
async function keep(jobs: Map<string, Job>, id: string, step: Promise<Job>): Promise<void> {
  const job = await step.catch((error: unknown) => {
    // The next report of positions tells of the change.
    if (isRefusal(error, 'job_changed')) return jobs.get(id);
    if (isRefusal(error, 'job_gone')) return undefined;
    throw error;
  });
  if (job && isUnderWay(job.status)) jobs.set(id, job);
  else jobs.delete(id);
}
