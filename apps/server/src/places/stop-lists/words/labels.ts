import type { ColumnRole } from '@hantar/core';
import { wordsIn } from './plain.ts';

const MAX_LABEL_LENGTH = 120;

// The first match wins, so "Recipient phone" is a phone and "Delivery notes" a note.
const LABELS: [ColumnRole, RegExp][] = [
  ['unused', /\b(e ?mail|pick ?up|price|cost|amount|(sub)?total|tax|fee|discount|fax|sku|ip)\b/],
  ['unused', /\b(province|country|state|city|currency|method|terms|risk|vendor|timestamp)\b/],
  ['unused', /^(line ?)?item (no$|id|requires|taxable|fulfil)|^(s ?n|s no|no|序号)$/],
  ['status', /\bstatus\b|^(cancell?ed|fulfill?ed|refunded|delivered)( at| on| date)?$|状态/],
  [
    'unused',
    /\b(payment|paid|created|creation|updated|submitted|completion|(order|create|update|complete|ship) (date|time)|sla)\b/,
  ],
  ['address', /\baddress (and |unit |postal |no |number |code )*(and|postal) .*code$/],
  ['postalCode', /\b(post(al)? ?code|postal|zip ?code|zip|poskod)\b|邮编|邮区|邮政/],
  ['note', /\b(notes?|remarks?|rmks?|instructions?|comments?|memo|requests?|anything else)\b|备注/],
  ['note', /\b((gate|door|access) (code|pin)|intercom|landmark|catatan|delivery date$)/],
  ['phone', /\b((hand|tele|cell)? ?phone|mobile|mob|cell|h ?p|ph|tel|telefon|whats ?app|wa)\b/],
  ['phone', /\bcontact (no|num|number)\b|^number$|电话|手机|電話/],
  ['reference', /\b(ref|reference|inv|invoice|po)\b|单号/],
  ['reference', /\b(order|tracking|job) (no|num|number|id|code)\b/],
  ['unused', /\bid\b/],
  ['quantity', /\b(qty|quantity|pcs|kuantiti)\b|^no of |数量/],
  ['item', /\b((line)?items?|products?|goods|description|flavou?r|variation|pesanan)\b|商品|物品/],
  ['item', /^(order(s|ed| details?)?|parcels?|packages?|contents|cakes?|订单)$/],
  ['window', /\b(window|(time ?)?slot|time|timing|eta|between|earliest|latest|when|masa)\b|时间/],
  ['window', /^deliver(y)? (by|before|after|from|until)$/],
  ['address', /\b(address|addr|addy|street|road|destination|alamat)(\b|\d)|地址/],
  ['unit', /\b(unit|apartment|apt|suite)\b|^door( no)?$|门牌|单位/],
  ['floor', /^(floor|level|lvl|storey)( no| number)?$/],
  ['block', /^(block|blk|house)( (house|no|number))*$/],
  ['building', /\b(building|bldg|condo|company|organi[sz]ation|dept|department)\b/],
  ['building', /\b(tower|lobby|room|ward|bed|gate)\b/],
  ['address', /\b(location|where)\b|^(add|(deliver(y)?|send|ship) to|drop ?off( point)?)$/],
  ['name', /\b((sur)?name|nama|penerima|recipient|receiver|customer|client|buyer|sender)\b/],
  ['name', /\b(consignee|contact|attn|attention|pic|who|ordered by)\b|^(to|for|from)$/],
  ['name', /姓名|名字|收件人|收货人|联系人/],
];

/** What a column's heading or a line's label announces, in any case or punctuation. */
export function roleNamed(label: string): ColumnRole | undefined {
  if (!label || label.length > MAX_LABEL_LENGTH) return undefined;
  const text = wordsIn(
    label
      // A form's aside, as in "Address (with unit number)", may name other fields.
      .replace(/(?<=\S) ?(\(.*\)|\b(incl|including|with)\b.*)/i, '')
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replaceAll('#', ' no '),
  ).join(' ');
  return /\d\d/.test(text) ? undefined : LABELS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Whose detail a label says it is. Where both are named, the driver meets the recipient. */
export function partyNamed(label: string): 'recipient' | 'buyer' | undefined {
  if (/recipient|receiver|consignee|ship|deliver|penerima|收件|收货|^to$/i.test(label))
    return 'recipient';
  return /bill|buyer|sender|customer|client|ordered by|^your|^from$/i.test(label)
    ? 'buyer'
    : undefined;
}
