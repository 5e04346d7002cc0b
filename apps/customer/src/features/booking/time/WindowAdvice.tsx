import {
  countOf,
  formatDateTime,
  formatDuration,
  formatTime,
  LONG_WAIT_SECONDS,
  punctualityOf,
  type Arrival,
  type Punctuality,
} from '@hantar/core';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { unbroken } from '../../../components/captions.ts';
import { Banner } from '../../../ui/index.ts';
import { isOptimised } from '../draft/checks.ts';
import { slotOf, type Draft } from '../draft/draft.ts';
import { useDraftStore } from '../draft/store.ts';
import { useWindowRemedy, type Plan } from './use-window-remedy.ts';

function gainOf({ lateStops, waitSeconds }: Plan, present: Punctuality): string {
  if (lateStops < present.lateStops) {
    return lateStops === 0 ? 'meets every window' : `misses only ${lateStops}`;
  }
  return waitSeconds > 0
    ? `cuts the waiting to ${formatDuration(waitSeconds)}`
    : 'needs no waiting';
}

function offerOf(
  plan: Plan,
  draft: Draft,
): { subject: string; label: string; changes: Partial<Draft> } {
  const { slot, optimise } = plan;
  if (slot === null || slot === slotOf(draft)) {
    return { subject: 'An optimised route', label: 'Optimise', changes: { optimise } };
  }
  const route = optimise === isOptimised(draft) ? '' : ', with an optimised route,';
  return {
    subject: `A pickup on ${formatDateTime(slot)}${route}`,
    label: `Pick up at ${unbroken(formatTime(slot))}`,
    changes: { optimise, type: 'scheduled', scheduledAt: slot },
  };
}

/** Says when windows would be missed or keep the driver waiting, with a tap that does better. */
export function WindowAdvice({
  draft,
  arrivals,
}: {
  draft: Draft;
  arrivals: Arrival[];
}): ReactElement | null {
  const store = useDraftStore();
  const remedy = useWindowRemedy(draft);
  const present = punctualityOf(arrivals);
  const isLate = present.lateStops > 0;
  if (!isLate && (!remedy || present.waitSeconds < LONG_WAIT_SECONDS)) return null;

  const offer = remedy && offerOf(remedy, draft);
  return (
    <Banner
      testID="window-advice"
      kind={isLate ? 'warning' : 'info'}
      icon={Clock}
      title={
        isLate
          ? `${countOf(present.lateStops, 'window')} would be missed`
          : `The driver would wait ${formatDuration(present.waitSeconds)}`
      }
      message={
        offer
          ? `${offer.subject} ${gainOf(remedy, present)}.`
          : 'You can still book, widen a window, or split the drop-offs between two bookings.'
      }
      action={offer && { label: offer.label, onPress: () => store.setState(offer.changes) }}
    />
  );
}
