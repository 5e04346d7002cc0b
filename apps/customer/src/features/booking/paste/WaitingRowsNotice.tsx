import { countOf } from '@hantar/core';
import type { ReactElement } from 'react';
import { Banner } from '../../../ui/index.ts';
import { usePastedList } from './store.ts';

/** Keeps pasted rows in sight for as long as they are in no booking. */
export function WaitingRowsNotice({ onReview }: { onReview: () => void }): ReactElement | null {
  const count = usePastedList(({ rows }) => rows.length);
  if (count === 0) return null;
  return (
    <Banner
      kind="info"
      message={`${countOf(count, 'pasted row')} ${count === 1 ? 'is' : 'are'} not in this booking.`}
      action={{ label: 'Review', onPress: onReview }}
    />
  );
}
