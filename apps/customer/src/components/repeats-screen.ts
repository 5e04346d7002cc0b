import { chatPath, type Notification } from '@hantar/core';

const ORDER_SCREEN = /^\/(?:track|orders)\/([^/]+)/;
/** The list shows every notification, and nothing should lead a customer away from paying. */
const UNDISTURBED = ['/notifications', '/pay'];

/** Whether a banner would tell the customer nothing that the screen at `address` does not. */
export function repeatsScreen({ link, orderId }: Notification, address: string): boolean {
  const path = address.replace(/\?.*/, '');
  if (path === link || UNDISTURBED.includes(path)) return true;
  return orderId === ORDER_SCREEN.exec(path)?.[1] && link !== chatPath(orderId);
}
