import { countOf, TOO_MANY_DROPS } from '@hantar/core';
import { useState, type ReactElement } from 'react';
import { Page } from '../../../components/Page.tsx';
import { Banner, Button, Text } from '../../../ui/index.ts';
import { roomIn } from '../draft/draft.ts';
import { useDraft } from '../draft/store.ts';
import { StepFooter } from '../StepFooter.tsx';
import { ConfirmPinsSheet } from './ConfirmPinsSheet.tsx';
import { hasFaults, repeats, reviewProblem } from './review.ts';
import { ReviewCard } from './ReviewCard.tsx';
import { addRowsToDraft, discardList, mergeRows, usePastedList } from './store.ts';
import { WaitingRow } from './WaitingRow.tsx';

export function ListReview({ onLeave }: { onLeave: () => void }): ReactElement {
  const { rows, headings } = usePastedList();
  const room = useDraft(roomIn);
  const [confirming, setConfirming] = useState(false);
  const fitting = rows.slice(0, room);
  const waiting = rows.slice(room);
  const approximate = fitting.filter(({ place }) => place?.approximate);
  const faulty = fitting.filter(hasFaults).length;

  function add(): void {
    onLeave();
    addRowsToDraft();
  }

  return (
    <Page
      title="Review the list"
      caption={`${countOf(rows.length, 'row')}${faulty > 0 ? `, ${faulty} to fix` : ''}`}
      onBack={onLeave}
      offlineNote="Your corrections are kept."
      footer={
        <StepFooter
          label={`Add ${countOf(fitting.length, 'drop-off')}`}
          obstacle={room === 0 ? 'This booking is full.' : reviewProblem(fitting)}
          onPress={add}
        />
      }
    >
      {approximate.length > 0 && (
        <Banner
          kind="warning"
          title={countOf(approximate.length, 'approximate pin')}
          message="Placed by postal sector, road or town. The driver also sees the address."
          action={{ label: 'Check pins', onPress: () => setConfirming(true) }}
        />
      )}
      {fitting.flatMap((row, index) => {
        const previous = fitting[index - 1];
        const card = <ReviewCard key={row.id} row={row} />;
        if (!previous || !repeats(row, previous)) return card;
        const canMerge = !hasFaults(row) && !hasFaults(previous);
        return [
          <Banner
            key={`merge-${row.id}`}
            kind="warning"
            title={`Rows ${previous.number} and ${row.number} are at the same place`}
            message={`${canMerge ? 'Merge' : 'Fix them, then merge'} them into one stop that keeps both units and contacts.`}
            action={
              canMerge ? { label: 'Merge', onPress: () => mergeRows(previous, row) } : undefined
            }
          />,
          card,
        ];
      })}
      {waiting.length > 0 && (
        <Banner
          kind="info"
          title={`No room for ${countOf(waiting.length, 'more row')}`}
          message={`${TOO_MANY_DROPS} The rows below are kept here for your next booking.`}
        />
      )}
      {waiting.map((row) => (
        <WaitingRow key={row.id} row={row} />
      ))}
      {headings.length > 0 && (
        <Text variant="small">Read as headings, not as stops: {headings.join(' / ')}</Text>
      )}
      <Button variant="link" label="Discard this list" onPress={discardList} />
      {confirming && <ConfirmPinsSheet rows={approximate} onClose={() => setConfirming(false)} />}
    </Page>
  );
}
