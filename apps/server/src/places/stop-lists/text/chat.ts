const DATE = String.raw`(?:\d{1,4}[/.年-]\d{1,2}(?:[/.月-]\d{1,4}日?)?|\d{1,2} \p{L}{3,9},? \d{2,4}|\p{L}{3,9} \d{1,2},? \d{4})`;
/** The half of the day comes before the time in Chinese, and after it in English and Malay. */
const TIME = String.raw`(?:\p{L}{2} ?)?\d{1,2}[:.]\d{2}(?:[:.]\d{2})?(?: ?(?:[ap]\.? ?m\.?|pg|ptg|\p{Lo}{2}))?`;
const MOMENT = `(?:${DATE},? ${TIME}|${TIME}(?:,? ${DATE})?)`;
const OPENINGS = [
  // WhatsApp: an iOS export or copied messages, and an Android export.
  String.raw`^ *(?:\[${MOMENT}\]|${DATE},? ${TIME} -(?! ?\d{1,2}[:.]\d\d)) ?(?:(?<sender>[^:]{1,60}):(?: |$))?`,
  // Telegram.
  String.raw`^(?<sender>[^[]{1,60}?), \[${MOMENT}\]:?`,
].map((pattern) => new RegExp(pattern, 'iu'));

interface MessageStart {
  /** A name or a number. */
  sender?: string;
  text: string;
}

/** The sender and first line of the message that a line opens, if it opens one. */
export function messageStart(line: string): MessageStart | undefined {
  const match = line && OPENINGS.map((opening) => opening.exec(line)).find(Boolean);
  if (!match) return undefined;
  return {
    // WhatsApp puts a tilde before the name of someone who is not a contact.
    sender: match.groups?.sender?.replace(/^~ ?/, ''),
    text: line.slice(match[0].length).replace('<This message was edited>', ''),
  };
}

export function isChat(text: string): boolean {
  return text.split('\n').some((line) => messageStart(line)?.sender);
}
