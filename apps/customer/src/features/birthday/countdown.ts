import { countOf, daysBetween, SECOND, singaporeDate, type BirthdayStatus } from '@hantar/core';
import { useSyncExternalStore } from 'react';
import { serverNow } from '../../services/server/clock.ts';

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND);
  return () => clearInterval(timer);
}

/** The date in Singapore by the server's clock. It renders again at midnight, and only then. */
export function useToday(): string {
  return useSyncExternalStore(everySecond, () => singaporeDate(serverNow()));
}

/** "tomorrow", "in 53 days" */
export function countdownTo(date: string, today: string): string {
  const days = daysBetween(today, date);
  if (days <= 0) return 'today';
  return days === 1 ? 'tomorrow' : `in ${countOf(days, 'day')}`;
}

export function wasPaidToday({ bonuses }: BirthdayStatus, today: string): boolean {
  return bonuses[0]?.dueOn === today;
}
