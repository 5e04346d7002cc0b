import { formatMoney } from '@hantar/core';
import { useIsFocused } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Dialog } from '../../../ui/index.ts';
import { acceptNewPrice } from './held-quote.ts';

interface PriceChangeDialogProps {
  wasCents: number;
  nowCents: number;
  onDecline: () => void;
}

/** Asks before a renewed quote with another total can be booked. */
export function PriceChangeDialog({
  wasCents,
  nowCents,
  onDecline,
}: PriceChangeDialogProps): ReactElement {
  return (
    <Dialog
      visible={useIsFocused() && wasCents !== nowCents}
      icon={RefreshCw}
      title="The price has changed"
      message={`Your quote of ${formatMoney(wasCents)} expired. The same delivery now costs ${formatMoney(nowCents)}.`}
      confirmLabel={`Accept ${formatMoney(nowCents)}`}
      cancelLabel="Go back"
      onConfirm={acceptNewPrice}
      onCancel={onDecline}
    />
  );
}
