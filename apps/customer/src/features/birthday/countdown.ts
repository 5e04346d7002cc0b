import { countOf, daysBetween, MINUTE, singaporeDate, type BirthdayStatus } from '@hantar/core';
import { useNow } from '../../services/server/clock.ts';

/** The date in Singapore by the server's clock, wherever the device is. */
export function useToday(): string {
  return singaporeDate(useNow(MINUTE));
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
