import {
  stopOutcome,
  type Contact,
  type Order,
  type RecipientLinks,
  type Stop,
} from '@hantar/core';
import { useLiveDriver } from '../../components/use-live-driver.ts';
import { serverNow } from '../../services/server/clock.ts';
import { messageFor } from './message.ts';

export interface Recipient extends Pick<Contact, 'contactName' | 'contactPhone'> {
  key: string;
  stop: Stop;
  message: string;
  isShared: boolean;
}

/** Everyone whose parcel is coming or has come, in driving order. A merged stop has several. */
export function useRecipients(order: Order, { senderName, items }: RecipientLinks): Recipient[] {
  const { dueAt, silentSince } = useLiveDriver(order);
  return order.stops.flatMap((stop) => {
    const link = items.find(({ stopId }) => stopId === stop.id);
    const isDelivered = stop.status === 'done';
    if (!link || (!isDelivered && stopOutcome(stop, order.status))) return [];

    const delivery = {
      senderName,
      url: link.url,
      dueAt: silentSince ? null : dueAt(stop),
      isDelivered,
      hasPin: stop.pin !== null,
    };
    const message = messageFor(delivery, serverNow());
    return [stop, ...(stop.mergedContacts ?? [])].map(({ contactName, contactPhone }, index) => ({
      key: `${stop.id} ${index}`,
      stop,
      contactName,
      contactPhone,
      message,
      isShared: link.sharedWith.includes(contactPhone),
    }));
  });
}
