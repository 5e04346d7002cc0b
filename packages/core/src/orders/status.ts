import { z } from 'zod';

export const ORDER_STATUSES = [
  'pending_payment',
  'searching',
  'assigned',
  'picked_up',
  'in_transit',
  'completed',
  'cancelled',
  'failed',
] as const;
export const orderStatusSchema = z.enum(ORDER_STATUSES);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

interface Transition {
  from: readonly OrderStatus[];
  to: OrderStatus;
}

/** Every way in which an order's status can change. */
export const ORDER_MOVES = {
  pay: { from: ['pending_payment'], to: 'searching' },
  assign: { from: ['searching'], to: 'assigned' },
  drop_out: { from: ['assigned'], to: 'searching' },
  pick_up: { from: ['assigned'], to: 'picked_up' },
  depart: { from: ['picked_up'], to: 'in_transit' },
  complete: { from: ['in_transit'], to: 'completed' },
  cancel: { from: ['pending_payment', 'searching', 'assigned'], to: 'cancelled' },
  find_no_driver: { from: ['searching'], to: 'failed' },
  fail_every_drop: { from: ['in_transit'], to: 'failed' },
  lose_driver: { from: ['assigned', 'picked_up', 'in_transit'], to: 'failed' },
} as const satisfies Record<string, Transition>;

export type OrderMove = keyof typeof ORDER_MOVES;
export const orderMoveSchema = z.enum(Object.keys(ORDER_MOVES) as OrderMove[]);

const TRANSITIONS: Record<OrderMove, Transition> = ORDER_MOVES;

export function canMove(status: OrderStatus, move: OrderMove): boolean {
  return TRANSITIONS[move].from.includes(status);
}

/** An order has ended when no move leads on from its status. */
export function hasEnded(status: OrderStatus): boolean {
  return !Object.values(TRANSITIONS).some(({ from }) => from.includes(status));
}

export const STATUS_NAMES: Record<OrderStatus, string> = {
  pending_payment: 'Awaiting payment',
  searching: 'Searching',
  assigned: 'Assigned',
  picked_up: 'Picked up',
  in_transit: 'In transit',
  completed: 'Completed',
  cancelled: 'Cancelled',
  failed: 'Failed',
};

/** A driver holds the order from assignment to its end, which is when it can be tracked. */
const UNDER_WAY = ['assigned', 'picked_up', 'in_transit'] as const;

export function isUnderWay(status: OrderStatus): boolean {
  return UNDER_WAY.some((each) => each === status);
}
