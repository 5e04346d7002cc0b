import { MAX_PARCEL_COUNT } from '@hantar/core';
import { typedParcelOf, type TypedParcel } from './parcel.ts';
import { presetFor, SMALL_PARCEL, type Preset } from './presets.ts';

/** Up to this many drop-offs that name nothing are left to the smallest vehicle. */
const FEW_DROPS = 3;

/** "2 cakes" and "2x cake", but not "8 inch cake" or "1 kg cake". */
const LEADING_COUNT = /^(\d+)(?: ?[x×] ?| (?!(?:inch|in|cm|kg|g|pcs?|pieces|tier|seater)\b))/i;
const TRAILING_COUNT = / ?[x×] ?(\d+)$/i;
/** What a shop adds to a product's name: "Cake (large)", "Cake - 8 inch". */
const VARIANT = / ?\(.*| [-–/] .*| \d.*/;

interface Mention {
  preset: Preset;
  count: number;
}

/** A phrase with neither a known name nor a count, such as "no nuts", is no thing of its own. */
function mentionsIn(item: string): Mention[] {
  return item.split(/[,;+&]| and /i).flatMap((part) => {
    const phrase = part.trim();
    const count = Number((LEADING_COUNT.exec(phrase) ?? TRAILING_COUNT.exec(phrase))?.[1]);
    const name = phrase.replace(LEADING_COUNT, '').replace(TRAILING_COUNT, '');
    const preset = presetFor(name) ?? presetFor(name.replace(VARIANT, ''));
    return preset || count ? { preset: preset ?? SMALL_PARCEL, count: count || 1 } : [];
  });
}

/** What is probably being sent, from what each drop-off is to get. */
export function guessParcels(items: readonly (string | undefined)[]): TypedParcel[] {
  if (items.length <= FEW_DROPS && !items.some(Boolean)) return [];
  const counts = new Map<Preset, number>();
  for (const item of items) {
    const named = mentionsIn(item ?? '');
    for (const { preset, count } of named.length > 0
      ? named
      : [{ preset: SMALL_PARCEL, count: 1 }]) {
      counts.set(preset, Math.min((counts.get(preset) ?? 0) + count, MAX_PARCEL_COUNT));
    }
  }
  return [...counts].map(([preset, count]) => typedParcelOf({ ...preset, count }));
}
