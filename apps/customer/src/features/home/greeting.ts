import { inSingapore, type Instant } from '@hantar/core';

/** The greeting for the hour in Singapore, wherever the device is. */
export function greetingAt(now: Instant): string {
  const hour = inSingapore(now).hour();
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}
