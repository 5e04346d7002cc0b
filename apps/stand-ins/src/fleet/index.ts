import {
  dispatchApi,
  DONE,
  Refusal,
  sandboxApi,
  supportOrdersApi,
  type Mishap,
} from '@hantar/core';
import { createClient, type Call } from '@hantar/server';
import { everySecond } from '../every-second.ts';
import type { StandIn, StandInContext } from '../stand-in.ts';
import { Autopilot } from './autopilot.ts';
import { DriverApp, reportOf } from './driver-app.ts';
import { driveTo, failNextDrop } from './scenes.ts';
import { Turns } from './turns.ts';

/** The fleet's connection to the server. */
interface Crew {
  app: DriverApp;
  autopilot: Autopilot;
  support: Call;
}

const MISHAPS: Record<Mishap, (crew: Crew, id: string) => Promise<unknown>> = {
  drop_out: async ({ app }, id) => app.dropOut(await driveTo(app, id, 'assigned')),
  async no_driver({ app, autopilot }, id) {
    const job = await app.job(id);
    if (job.status !== 'searching') await app.dropOut(job);
    autopilot.neglected.add(id);
  },
  failed_drop: ({ app }, id) => failNextDrop(app, id),
  async vanish({ app, autopilot }, id) {
    await driveTo(app, id, 'assigned');
    autopilot.neglected.add(id);
  },
  write_off: ({ support }, id) => support(dispatchApi.failOrder, { params: { id } }),
};

/** Drivers for all five vehicles, who use the partner API as a real fleet's system would. */
export function startFleet({ config, clock, log, isManual }: StandInContext): StandIn {
  const turns = new Turns();
  let crew: Crew | undefined;

  /** An order has one driver, so its scenes play one at a time. */
  async function direct(id: string, scene: (crew: Crew) => Promise<unknown>): Promise<typeof DONE> {
    const ready = crew;
    if (!ready) throw new Refusal('unavailable', 'The drivers are still starting.');
    const play = (): Promise<unknown> => scene(ready);
    await (isManual ? turns.take(id, play) : ready.autopilot.interrupt(play));
    return DONE;
  }

  return {
    mount(sandbox) {
      sandbox.handle(sandboxApi.driveOrder, ({ params: { id }, body }) =>
        direct(id, async ({ app, autopilot }) => {
          await driveTo(app, id, body.status);
          autopilot.neglected.delete(id);
        }),
      );
      sandbox.handle(sandboxApi.moveDriver, ({ params: { id }, body }) =>
        direct(id, async ({ app }) => {
          const job = await driveTo(app, id, 'assigned');
          await ('share' in body
            ? app.reportShare(job, body.share)
            : app.report([reportOf(job, body)]));
        }),
      );
      sandbox.handle(sandboxApi.playMishap, ({ params, body }) =>
        direct(params.id, (ready) => MISHAPS[body.mishap](ready, params.id)),
      );
    },

    async connect(serverUrl) {
      const support = createClient(serverUrl, config.partnerKeys.support);
      const fleet = createClient(serverUrl, config.partnerKeys.driver);
      // Nobody is at the door, so the recipient is played by looking the PIN up as support could.
      const app = new DriverApp(fleet, async ({ id }, stop) => {
        const { stops } = await support(supportOrdersApi.get, { params: { id } });
        return stops.find((each) => each.id === stop.id)?.pin;
      });
      const autopilot = new Autopilot(app, clock);
      crew = { app, support, autopilot };
      return isManual ? undefined : everySecond('The fleet', () => autopilot.tick(), log);
    },

    async close() {
      crew = undefined;
    },
  };
}
