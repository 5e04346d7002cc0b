const DATE = String.raw`\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{1,4})?`;
const TIME = String.raw`\d{1,2}[:.]\d{2}(?:[:.]\d{2})?(?: ?[ap]\.? ?m\.?)?`;
/** WhatsApp's stamps: an iOS export, messages copied from a chat, and an Android export. */
const STAMP = new RegExp(
  String.raw`^ *(?:\[${DATE},? ${TIME}\]|\[${TIME},? ${DATE}\]|${DATE},? ${TIME} -) *`,
  'im',
);
const SENDER = /^[^:\n]{1,60}:(?: |$)/m;
const NOTICE =
  /^(?:messages and calls are end-to-end encrypted.*|<?\w+ omitted>?|(?:this message was|you) deleted.*)$/i;

export interface Message {
  text: string;
  sender?: string;
  /** WhatsApp wrote it, not a person. */
  isNotice: boolean;
}

/** The messages of a chat without their times, or undefined if this is no chat. */
export function messagesOf(text: string): Message[] | undefined {
  const [preamble = '', ...stamped] = text.split(STAMP);
  if (stamped.length === 0) return undefined;
  const messages = stamped.map((message) => {
    const sender = SENDER.exec(message);
    if (sender?.index !== 0) return { text: message.trim(), isNotice: !/\d{4}/.test(message) };
    const body = message.slice(sender[0].length).replace('<This message was edited>', '').trim();
    // WhatsApp puts a tilde before the name of someone who is not a contact.
    const name = sender[0].replace(/^~ ?|: ?$/g, '');
    return { text: body, sender: name, isNotice: NOTICE.test(body) };
  });
  return [{ text: preamble.trim(), isNotice: false }, ...messages].filter(({ text }) => text);
}
