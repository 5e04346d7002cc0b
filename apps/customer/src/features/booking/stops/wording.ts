import { formatTimeWindow } from '@hantar/core';
import { joinParts, unbroken } from '../../../components/captions.ts';
import type { DraftStop } from '../draft/draft.ts';

export const RETURN_TITLE = 'Back to the pickup';

/** "10 am – 12 pm · A-101 · 2 cakes" */
export function deliveryCaption({
  window,
  reference,
  item,
}: Pick<DraftStop, 'window' | 'reference' | 'item'>): string {
  return joinParts(
    (window?.from ?? window?.to) && unbroken(formatTimeWindow(window)),
    reference,
    item,
  );
}
