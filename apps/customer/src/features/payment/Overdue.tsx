import { api } from '@hantar/core';
import { useEffect, type ReactElement } from 'react';
import { refresh } from '../../services/data/cache.ts';
import { CheckingPayment } from './CheckingPayment.tsx';
import { POLL_MS } from './use-checkout.ts';

/** The clock cannot say that something went unpaid, so this asks the server until it does. */
export function Overdue(): ReactElement {
  useEffect(() => {
    const timer = setInterval(() => refresh(api.orders.get), POLL_MS);
    return () => clearInterval(timer);
  }, []);
  return <CheckingPayment />;
}
