import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Clock, Config, Log } from '@hantar/server';
import type { Sandbox } from './sandbox.ts';

/** What a stand-in is told when it starts. It reaches the server by URL only, as the real one would. */
export interface StandInContext {
  config: Config;
  clock: Clock;
  log: Log;
  /** The folder for what must survive a restart. */
  dataDir: string;
  /** Drivers move only when `/sandbox` says so. */
  isManual: boolean;
  /** In PEM. With it the mail server offers TLS, as production insists. */
  mailCertificate?: { key: string; cert: string };
}

/** An outside party that the demo plays. */
export interface StandIn {
  /** Settings that tell the server how to reach it. */
  settings?: Record<string, string>;
  /** Adds its `/sandbox` controls. */
  mount?(sandbox: Sandbox): void;
  /** Sees each request to the demo's port before the server does. True if it is answering it. */
  intercept?(request: IncomingMessage, response: ServerResponse): boolean;
  /** Called once the server is listening. What it returns is closed before the server is. */
  connect?(serverUrl: string): Promise<{ close(): Promise<void> } | undefined>;
  /** Finishes what it has pending, such as webhooks. True if there was any. */
  settle?(): Promise<boolean>;
  /** Called after the server has closed. */
  close(): Promise<void>;
}

export type StartStandIn = (context: StandInContext) => StandIn | Promise<StandIn>;

export function settingsOf(standIns: readonly StandIn[]): Record<string, string> {
  return Object.fromEntries(standIns.flatMap(({ settings }) => Object.entries(settings ?? {})));
}

/** Runs the server's timers and the stand-ins in turn until neither gives the other more to do. */
export async function settle(
  standIns: readonly StandIn[],
  runDueTimers?: () => Promise<void>,
): Promise<void> {
  let wasBusy: boolean;
  do {
    await runDueTimers?.();
    wasBusy = (await Promise.all(standIns.map(async (standIn) => standIn.settle?.()))).includes(
      true,
    );
  } while (wasBusy);
}
