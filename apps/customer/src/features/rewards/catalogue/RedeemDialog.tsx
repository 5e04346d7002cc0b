import { countOf, redeemRefusal, VOUCHER_DAYS, type Reward } from '@hantar/core';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { Dialog } from '../../../ui/index.ts';
import { useSpender } from '../use-spending.ts';
import { useRedeem } from './use-redeem.ts';

interface RedeemDialogProps {
  reward: Reward;
  balance: number;
  onClose: () => void;
}

/** Confirms a voucher, or says why a reward is out of reach. */
export function RedeemDialog({
  reward,
  balance: liveBalance,
  onClose,
}: RedeemDialogProps): ReactElement {
  const { redeem, isPending, error } = useRedeem(reward, onClose);
  // The live balance falls before the reply comes, which must not read as a shortfall.
  const [balance] = useState(liveBalance);
  const shortfall = redeemRefusal(reward, useSpender(balance))?.message;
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
