import { countOf, TOO_MANY_DROPS } from '@hantar/core';
import { Fragment, type ReactElement } from 'react';
import { joinParts } from '../../../components/captions.ts';
import { Page } from '../../../components/Page.tsx';
import { Banner, Button, Text } from '../../../ui/index.ts';
import { roomIn } from '../draft/draft.ts';
import { useDraft } from '../draft/store.ts';
import { StepFooter } from '../StepFooter.tsx';
import { LeftOut } from './LeftOut.tsx';
import { ListMap } from './ListMap.tsx';
import { MergeNotices } from './MergeNotices.tsx';
import { ReadingChoices } from './ReadingChoices.tsx';
import { hasFaults, reviewProblem } from './review.ts';
import { ReviewCard } from './ReviewCard.tsx';
import { addRowsToDraft, discardList, usePastedList } from './store.ts';
import { WaitingRow } from './WaitingRow.tsx';

export function ListReview({ onLeave }: { onLeave: () => void }): ReactElement {
  const { rows, setAside } = usePastedList();
  const room = useDraft(roomIn);
  const fitting = rows.slice(0, room);
  const waiting = rows.slice(room);
  const faulty = fitting.filter(hasFaults).length;

  const obstacle = room === 0 ? 'This booking is full.' : reviewProblem(fitting);
  const sections = [
    { title: 'To fix', rows: fitting.filter(({ wasFaulty }) => wasFaulty) },
    { title: 'Other rows', rows: fitting.filter(({ wasFaulty }) => !wasFaulty) },
  ].filter((section) => section.rows.length > 0);

  function add(): void {
    onLeave();
    addRowsToDraft();
  }

  return (
    <Page
      title="Review the list"
      caption={joinParts(
        countOf(rows.length, 'row'),
        faulty > 0 && `${faulty} to fix`,
        setAside.length > 0 && `${setAside.length} set aside`,
      )}
      onBack={onLeave}
      offlineNote="Your corrections are kept."
      aside={<ListMap rows={fitting} />}
      footer={
        <StepFooter
          label={`Add ${countOf(fitting.length, 'drop-off')}`}
          onPress={add}
          disabled={fitting.length === 0}
          obstacle={obstacle}
        />
      }
    >
      <ReadingChoices />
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
      <LeftOut />
      <Button variant="link" label="Discard this list" onPress={discardList} />
    </Page>
  );
}
