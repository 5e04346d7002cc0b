import {
  formatDateTime,
  ORDER_TYPE_NAMES,
  ORDER_TYPES,
  SLOT_HORIZON,
  SLOT_NOTICE,
  type RateCard,
} from '@hantar/core';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { serverNow } from '../../../services/server/clock.ts';
import { Banner, DateTimeField, Segments } from '../../../ui/index.ts';
import { withType, type Draft } from '../draft/draft.ts';
import { useDraft } from '../draft/store.ts';

const OPTIONS = ORDER_TYPES.map((value) => ({ value, label: ORDER_TYPE_NAMES[value] }));

interface TimeChoiceProps {
  draft: Draft;
  card: RateCard;
  now: number;
  /** Why the chosen time cannot be booked. */
  problem: string | null;
}

/** A browser may write the date month first, so it is repeated in words. */
function hintFor(slot: number | null): string {
  return slot === null
    ? 'From 30 minutes to 14 days ahead.'
    : `${formatDateTime(slot)}, Singapore time.`;
}

export function TimeChoice({ draft, card, now, problem }: TimeChoiceProps): ReactElement {
  return (
    <>
      <Segments
        label="When"
        options={OPTIONS}
        value={draft.type}
        onChange={(type) => useDraft.setState((current) => withType(current, type, serverNow()))}
      />
      {draft.type === 'scheduled' && (
        <DateTimeField
          label="Pickup time"
          hint={hintFor(draft.scheduledAt)}
          error={problem ?? undefined}
          value={draft.scheduledAt}
          min={now + SLOT_NOTICE}
          max={now + SLOT_HORIZON}
          onChange={(scheduledAt) => useDraft.setState({ scheduledAt })}
        />
      )}
      {draft.type === 'emergency' && (
        <Banner
          kind="warning"
          icon={Zap}
          message={`It goes now, and is offered to drivers first. The prices include a ${card.emergencyPercent}% surcharge.`}
        />
      )}
    </>
  );
}
