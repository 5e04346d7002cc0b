import { formatDuration, formatKm, formatPhone, type StopDetails, type Terms } from '@hantar/core';

/** The parts that are present, as "#B2-15 · Aisha". */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps a phone number or a measure on one line. */
export function unbroken(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** "#B2-15 · Aisha · 8123 4501 · +1 more" */
export function contactCaption(stop: Partial<StopDetails>): string {
  const others = stop.mergedContacts?.length ?? 0;
  const phone = unbroken(formatPhone(stop.contactPhone ?? ''));
  return joinParts(stop.unit, stop.contactName, phone, others > 0 && `+${others} more`);
}

/** "10.0 km · 18 min" */
export function tripCaption(trip: Pick<Terms, 'distanceKm' | 'durationSeconds'>): string {
  return joinParts(formatKm(trip.distanceKm), formatDuration(trip.durationSeconds));
}
