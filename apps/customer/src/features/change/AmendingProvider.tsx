import { driverPickupAt, SECOND } from '@hantar/core';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useLiveDriver } from '../../components/use-live-driver.ts';
import { useNow } from '../../services/server/clock.ts';
import { AmendingContext, type Amending } from '../booking/draft/store.ts';

/** The screens below render when the driver's time moves by this much, and not on every fix. */
const GRAIN = 10 * SECOND;

export function AmendingProvider({
  order,
  scope,
  children,
}: Amending & { children: ReactNode }): ReactElement {
  const due = driverPickupAt(order, useLiveDriver(order).arrivals, useNow(GRAIN));
  const pickupAt = due && Math.round(due / GRAIN) * GRAIN;
  const amending = useMemo(() => ({ order, scope, pickupAt }), [order, scope, pickupAt]);
  return <AmendingContext value={amending}>{children}</AmendingContext>;
}
