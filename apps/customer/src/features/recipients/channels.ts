import { parseMobile } from '@hantar/core';
import { z } from 'zod';
import { openMessage } from '../../services/device/contact.ts';
import { shareText } from '../../services/device/share.ts';
import { createStoredStore } from '../../services/session/stored-store.ts';
import { showToast } from '../../ui/index.ts';
import type { Recipient } from './use-recipients.ts';

export const CHANNELS = [
  { value: 'whatsapp', label: 'WhatsApp' },
  { value: 'sms', label: 'SMS' },
  { value: 'other', label: 'Other' },
] as const;
type Channel = (typeof CHANNELS)[number]['value'];

export const useChannel = createStoredStore({
  name: 'recipients-channel',
  scope: 'user',
  schema: z.object({ channel: z.enum(CHANNELS.map(({ value }) => value)) }),
  initial: { channel: 'whatsapp' },
});

async function share(message: string): Promise<boolean> {
  const outcome = await shareText(message);
  if (outcome === 'copied') showToast({ message: 'Message copied' });
  if (outcome === 'failed') showToast({ message: 'This device could not share or copy it.' });
  return outcome === 'shared' || outcome === 'copied';
}

/** Whether the message reached another app. A landline takes no SMS, so it gets the share sheet. */
export async function handOver(channel: Channel, recipient: Recipient): Promise<boolean> {
  const { contactPhone, message } = recipient;
  if (channel === 'other' || (channel === 'sms' && !parseMobile(contactPhone))) {
    return share(message);
  }
  try {
    await openMessage(channel, contactPhone, message);
    return true;
  } catch {
    showToast({ message: 'This device could not open that app. Choose another way to send.' });
    return false;
  }
}
