import { editOrder } from '../ordering/orders/edit.ts';
import type { Services } from '../platform/services.ts';

/** Does to one order what a restore does to all that are open. */
export async function pauseOrder(services: Services, id: string): Promise<void> {
  await editOrder(services, { id }, (_, { order }) => {
    order.isPaused = true;
  });
}
