import type { ReactElement } from 'react';
import { Banner } from '../../../ui/index.ts';
import { hasFaults, repeats, type ReviewRow } from './review.ts';
import { mergeRows } from './store.ts';

/** Offers to merge each row that is at the same place as the one before it. */
export function MergeNotices({ rows }: { rows: ReviewRow[] }): ReactElement[] {
  return rows.flatMap((row, index) => {
    const previous = rows[index - 1];
    if (!previous || !repeats(row, previous)) return [];
    const canMerge = !hasFaults(row) && !hasFaults(previous);
    return (
      <Banner
        key={row.id}
        kind="warning"
        title={`Rows ${previous.number} and ${row.number} are at the same place`}
        message={`${canMerge ? 'Merge' : 'Fix them, then merge'} them into one stop that keeps both units and contacts.`}
        action={canMerge ? { label: 'Merge', onPress: () => mergeRows(previous, row) } : undefined}
      />
    );
  });
}
