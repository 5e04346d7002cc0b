import { startChatPartners } from './chat/index.ts';
import { startFleet } from './fleet/index.ts';
import { startGateways } from './gateways.ts';
import { startOutbox } from './outbox/index.ts';
import type { StartStandIn } from './stand-in.ts';

/** Every outside party that the demo plays. */
export const CAST: readonly StartStandIn[] = [
  startGateways,
  startFleet,
  startChatPartners,
  startOutbox,
];
