import { countOf, redeemRefusal, VOUCHER_DAYS } from '@hantar/core';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { Dialog } from '../../../ui/index.ts';
import { useSpending } from '../use-spending.ts';
import { useRedeem, type RedeemProps } from './use-redeem.ts';

/** Confirms a voucher, or says why a reward is out of reach. */
export function RedeemDialog({ reward, me, onClose }: RedeemProps): ReactElement {
  const { redeem, isPending, error } = useRedeem(reward, onClose);
  // The live balance falls before the reply comes, which must not read as a shortfall.
  const [balance] = useState(me.pointsBalance);
  const shortfall = redeemRefusal(reward, {
    pointsBalance: balance,
    hasDelivered: useSpending()?.hasDelivered ?? true,
  })?.message;
  const left = countOf(balance - reward.costPoints, 'point');
  return (
    <Dialog
      visible
      icon={Ticket}
      title={`Redeem ${reward.title}?`}
      message={
        shortfall
          ? 'Deliveries, scratch cards and the friends you invite all earn points.'
          : `Use it on one order within ${VOUCHER_DAYS} days. You will have ${left} left.`
      }
      confirmLabel={`Spend ${countOf(reward.costPoints, 'point')}`}
      confirmDisabled={shortfall !== undefined}
      error={shortfall ?? error}
      busy={isPending}
      onConfirm={() => redeem()}
      onCancel={onClose}
    />
  );
}
