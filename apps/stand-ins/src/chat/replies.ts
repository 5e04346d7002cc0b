import { nextStop, stopName, type Job, type Message } from '@hantar/core';

export function driverReply({ stops }: Job): string {
  const stop = nextStop(stops);
  const place = stop?.seq ? stopName(stop.seq).toLowerCase() : 'the pickup';
  const where = stop?.status === 'arrived' ? `at ${place}` : `on my way to ${place}`;
  return `Got it. I am ${where}. (I am the demo’s stand-in driver.)`;
}

export function supportReply({ orderId }: Message): string {
  const what = orderId ? 'your report, with the order attached' : 'your message';
  return `Thank you, we have ${what}. (I am the demo’s stand-in for support, so no person will follow up.)`;
}
