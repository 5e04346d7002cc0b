import { z } from 'zod';
import { parsedField } from './text.ts';

const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** A delivery window before its day is known, as "14:30" on Singapore's clocks. Empty is any time. */
export const timeWindowSchema = z.object({ from: timeOfDay.optional(), to: timeOfDay.optional() });
export type TimeWindow = z.infer<typeof timeWindowSchema>;

/** A window may pass midnight only within these hours. */
export const NIGHT = { from: '18:00', to: '06:00' };

const HOUR = 60;
const HALF_DAY = 12 * HOUR;
const LAST_MINUTE = 24 * HOUR - 1;
/** A bare hour before this one is in the afternoon: nobody wants a cake between 2 and 4 at night. */
const FIRST_MORNING_HOUR = 7;
/** How many minutes "at 3pm" allows. */
const APPOINTMENT = 30;

const NAMED: [RegExp, TimeWindow][] = [
  [/^(any ?time|any|all day|whole day|flexible|no preference)$/, {}],
  [/^(morning|am|早上|上午|pagi)$/, { from: '09:00', to: '12:00' }],
  [/^(lunch ?(time)?|中午)$/, { from: '12:00', to: '14:00' }],
  [/^(afternoon|pm|下午|petang)$/, { from: '12:00', to: '18:00' }],
  [/^(evening|night|tonight|晚上|malam)$/, { from: '18:00', to: '21:00' }],
];

const TIME = String.raw`(\d{1,2}(?:[:.]?\d\d(?::00)?)? ?(?:am|pm|hrs?|h)?)`;
const BETWEEN = new RegExp(
  `^(?:(?:between|btwn?|from) )?${TIME} ?(?:-|~|to|till?|until|and|&) ?${TIME}$`,
);
const UNTIL = new RegExp(
  `^(?:before|bef|b4|by|until|till?|latest(?: by)?|not? later than|<) ?${TIME}$|^${TIME} latest$`,
);
const FROM = new RegExp(`^(?:after|aft|from|not before|>) ?${TIME}$|^(?:from )?${TIME} onwards?$`);
const AT = new RegExp(`^(?:(?:at|around|about|@) ?)?${TIME}$`);

/** The minutes after midnight that a typed time could mean, the likelier first. */
function meaningsOf(time: string): number[] {
  const [, hours = '', minutes = '0', suffix] =
    /^(\d{1,2}?)(?:[:.]?(\d\d)(?::00)?)? ?([a-z]+)?$/.exec(time.trim()) ?? [];
  const [hour, minute] = [Number(hours), Number(minutes)];
  if (!hours || hour > 23 || minute > 59) return [];
  const morning = (hour % 12) * HOUR + minute;
  const afternoon = morning + HALF_DAY;
  if (suffix === 'am') return hour > 12 ? [] : [morning];
  if (suffix === 'pm') return [afternoon];
  if (suffix || hour >= 12 || hours.startsWith('0')) return [hour * HOUR + minute];
  return hour < FIRST_MORNING_HOUR ? [afternoon, morning] : [morning, afternoon];
}

function clock(minutes: number): string {
  const time = Math.min(minutes, LAST_MINUTE);
  return [Math.floor(time / HOUR), time % HOUR].map((n) => String(n).padStart(2, '0')).join(':');
}

/** The shortest stretch that the two ends can mean, so that "8-10pm" is two hours and not fourteen. */
function between(first: string, last: string): TimeWindow | null {
  const [shortest] = meaningsOf(first)
    .flatMap((from) => meaningsOf(last).map((to) => ({ from, to: to || LAST_MINUTE })))
    .filter(({ from, to }) => from < to && (from >= 6 * HOUR || meaningsOf(first)[0] === from))
    .sort((a, b) => a.to - a.from - (b.to - b.from));
  return shortest ? { from: clock(shortest.from), to: clock(shortest.to) } : null;
}

/** "10pm-1am". A bare hour will not do for the end, since "20-03" is more likely a unit. */
function overnight(first: string, last: string): TimeWindow | null {
  const from = meaningsOf(first)
    .map(clock)
    .find((time) => time >= NIGHT.from);
  const [to] = /^\d\d?$/.test(last) ? [] : meaningsOf(last).map(clock);
  return from && to && to < NIGHT.to ? { from, to } : null;
}

function timeIn(pattern: RegExp, text: string): number | undefined {
  const time = pattern.exec(text)?.slice(1).find(Boolean);
  return time ? meaningsOf(time)[0] : undefined;
}

/** "10-12", "2-4pm", "before 11.30", "after 6pm", "1400-1600", "morning" or "any time"; else null. */
export function parseTimeWindow(typed: string): TimeWindow | null {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\s+/g, ' ')
    .replace(/([ap])\.m\b\.?/g, '$1m')
    .replace(/(?:12 ?|\b)(?:noon|nn|midday)\b/g, '12pm')
    .trim()
    .replace(/^in the |\.$/g, '');

  const named = NAMED.find(([words]) => words.test(text));
  if (named) return { ...named[1] };
  const [, first, last] = BETWEEN.exec(text) ?? [];
  if (first && last) return between(first, last) ?? overnight(first, last);
  const until = timeIn(UNTIL, text);
  if (until !== undefined) return { to: clock(until || LAST_MINUTE) };
  const from = timeIn(FROM, text);
  if (from !== undefined) return { from: clock(from) };
  const at = /^\d+$/.test(text) ? undefined : timeIn(AT, text);
  return at === undefined ? null : { from: clock(at), to: clock(at + APPOINTMENT) };
}

/** "14:30" as "2:30 pm", and "14:00" as "2 pm". */
function spoken(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2).replace(':00', '')} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "10 am – 12 pm", "Before 11:30 am", "After 6 pm" or "Any time", all of which parse again. */
export function formatTimeWindow({ from, to }: TimeWindow): string {
  if (from && to) return `${spoken(from)} – ${spoken(to)}`;
  if (to) return `Before ${spoken(to)}`;
  return from ? `After ${spoken(from)}` : 'Any time';
}

export const timeWindowField = parsedField(
  parseTimeWindow,
  'Enter a window with the earlier time first, such as 10-12, 2-4pm or before 11.30.',
);
