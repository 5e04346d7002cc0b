import type { Stop } from '@hantar/core';
import type { Tone } from '../theme/index.ts';

/** The colour and text that stand for a stop on maps and in lists: "P", "3", or "3!" once failed. */
export function stopLook(seq: number, status?: Stop['status']): { tone: Tone; text: string } {
  const text = seq === 0 ? 'P' : String(seq);
  if (status === 'failed') return { tone: 'amber', text: `${text}!` };
  return { tone: seq === 0 || status === 'done' ? 'green' : 'red', text };
}
