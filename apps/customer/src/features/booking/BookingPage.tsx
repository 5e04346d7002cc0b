import type { ComponentProps, ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';

/** Stops, vehicle, quote and payment. */
const STEPS = 4;

interface BookingPageProps extends Omit<ComponentProps<typeof Page>, 'step' | 'offlineNote'> {
  step: number;
}

export function BookingPage({ step, ...page }: BookingPageProps): ReactElement {
  return (
    <Page
      {...page}
      step={{ current: step, total: STEPS }}
      offlineNote="Booking needs a connection. What you have entered is kept."
    />
  );
}
