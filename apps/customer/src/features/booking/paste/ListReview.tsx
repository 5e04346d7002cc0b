import { countOf, TOO_MANY_DROPS } from '@hantar/core';
import { Fragment, useState, type ReactElement } from 'react';
import { Page } from '../../../components/Page.tsx';
import { Banner, Button, Card, Text } from '../../../ui/index.ts';
import { roomIn } from '../draft/draft.ts';
import { useDraft } from '../draft/store.ts';
import { StepFooter } from '../StepFooter.tsx';
import { ConfirmPinsSheet } from './ConfirmPinsSheet.tsx';
import { MergeNotices } from './MergeNotices.tsx';
import { hasFaults, reviewProblem, tidySource } from './review.ts';
import { ReviewCard } from './ReviewCard.tsx';
import { addRowsToDraft, discardList, usePastedList } from './store.ts';
import { WaitingRow } from './WaitingRow.tsx';

export function ListReview({ onLeave }: { onLeave: () => void }): ReactElement {
  const { rows, headings } = usePastedList();
  const room = useDraft(roomIn);
  const [confirming, setConfirming] = useState(false);
  const fitting = rows.slice(0, room);
  // Rows to fix come first, and keep that place once fixed, so that none moves while it is typed in.
  const [flagged] = useState(() => new Set(fitting.filter(hasFaults).map(({ id }) => id)));
  const waiting = rows.slice(room);
  const approximate = fitting.filter(({ place }) => place?.approximate);
  const faulty = fitting.filter(hasFaults).length;

  const obstacle = room === 0 ? 'This booking is full.' : reviewProblem(fitting);
  const sections = [
    { title: 'To fix', rows: fitting.filter(({ id }) => flagged.has(id)) },
    { title: 'Other rows', rows: fitting.filter(({ id }) => !flagged.has(id)) },
  ].filter((section) => section.rows.length > 0);

  function add(): void {
    onLeave();
    addRowsToDraft();
  }

  const next =
    approximate.length > 0 && !obstacle
      ? { label: `Check ${countOf(approximate.length, 'pin')}`, onPress: () => setConfirming(true) }
      : { label: `Add ${countOf(fitting.length, 'drop-off')}`, onPress: add };
  return (
    <Page
      title="Review the list"
      caption={`${countOf(rows.length, 'row')}${faulty > 0 ? `, ${faulty} to fix` : ''}`}
      onBack={onLeave}
      offlineNote="Your corrections are kept."
      footer={<StepFooter {...next} obstacle={obstacle} />}
    >
      {approximate.length > 0 && (
        <Banner
          kind="warning"
          title={countOf(approximate.length, 'approximate pin')}
          message="Placed by postal sector, road or town. The driver also sees the address."
        />
      )}
      <MergeNotices rows={fitting} />
      {sections.map((section) => (
        <Fragment key={section.title}>
          {sections.length > 1 && (
            <Text variant="overline" heading>
              {section.title}
            </Text>
          )}
          {section.rows.map((row) => (
            <ReviewCard key={row.id} row={row} />
          ))}
        </Fragment>
      ))}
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
        <Card variant="inset" padding="md" gap="xs">
          <Text variant="overline" heading>
            Not read as stops
          </Text>
          <Text variant="caption" tone="strong" selectable>
            {headings.map(tidySource).join('\n')}
          </Text>
        </Card>
      )}
      <Button variant="link" label="Discard this list" onPress={discardList} />
      {confirming && <ConfirmPinsSheet rows={approximate} onClose={() => setConfirming(false)} />}
    </Page>
  );
}
