import { Linking, Platform } from 'react-native';

export type Messenger = 'whatsapp' | 'sms';

const MESSAGE_URLS: Record<Messenger, (phone: string, text: string) => string> = {
  whatsapp: (phone, text) => `https://wa.me/${phone.replace('+', '')}?text=${text}`,
  // iOS reads "&body" and Android "?body". A browser may be on either, and both read "?&body".
  sms: (phone, text) =>
    `sms:${phone}${Platform.select({ ios: '&', android: '?', default: '?&' })}body=${text}`,
};

/** Opens the customer's own app with a message ready to send. It rejects where there is none. */
export async function openMessage(app: Messenger, phone: string, text: string): Promise<void> {
  await Linking.openURL(MESSAGE_URLS[app](phone, encodeURIComponent(text)));
}

export async function openDialler(phone: string): Promise<void> {
  await Linking.openURL(`tel:${phone}`);
}
