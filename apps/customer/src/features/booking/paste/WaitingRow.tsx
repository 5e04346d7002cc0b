import { memo, type ReactElement } from 'react';
import { Card, ListRow } from '../../../ui/index.ts';
import { contactCaption } from '../../../components/captions.ts';
import { titleOf, type ReviewRow } from './review.ts';
import { RowNumber } from './RowNumber.tsx';

/** A row that this booking has no room for. */
export const WaitingRow = memo(function WaitingRow({ row }: { row: ReviewRow }): ReactElement {
  return (
    <Card variant="inset" padding="md" testID="waiting-row">
      <ListRow
        leading={<RowNumber number={row.number} />}
        title={titleOf(row)}
        caption={contactCaption(row)}
      />
    </Card>
  );
});
