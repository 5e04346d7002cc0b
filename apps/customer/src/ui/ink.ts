import type { Colors, Tone } from '../theme/index.ts';

/** The colour of text or an icon. */
export type Ink = Tone | 'secondary' | 'strong';

export function inkColor(colors: Colors, ink: Ink): string {
  if (ink === 'secondary') return colors.textSecondary;
  if (ink === 'strong') return colors.textStrong;
  return colors[ink].text;
}
