import { formatCode } from '@hantar/core';
import type { ComponentProps, ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { useAmending } from './draft/store.ts';

/** Stops, vehicle, quote and payment. */
const STEPS = 4;

interface BookingPageProps extends Omit<ComponentProps<typeof Page>, 'step' | 'offlineNote'> {
  /** The steps of a change come in any order, so they are not counted. */
  step?: number;
}

export function BookingPage({ step, ...page }: BookingPageProps): ReactElement {
  const { order } = useAmending();
  return (
    <Page
      {...page}
      caption={order && formatCode(order.reference)}
      step={step && !order ? { current: step, total: STEPS } : undefined}
      offlineNote={`${order ? 'A change' : 'Booking'} needs a connection. What you have entered is kept.`}
    />
  );
}
