import { api, type Celebration, type Reward } from '@hantar/core';
import { useState, type ReactElement } from 'react';
import { useApiMutation } from '../../services/data/queries.ts';
import { messageOf } from '../../services/server/failures.ts';
import { Banner, Button } from '../../ui/index.ts';
import { useStartBooking, type BookingStart } from '../booking/start-booking.ts';
import { SPENDING_CHANGES } from '../rewards/use-spending.ts';

interface SpendGiftProps {
  celebration: Celebration;
  /** Cheapest first. */
  redeemable: Reward[];
  onLeave: () => void;
}

/** Starts a booking, with the gift turned into a voucher where it can be. */
export function SpendGift({ celebration, redeemable, onLeave }: SpendGiftProps): ReactElement {
  const startBooking = useStartBooking();
  const [tried, setTried] = useState<Reward>();
  // After a lost reply the points are gone, and the retry must still ask for the same voucher.
  const reward = tried ?? redeemable.find(({ costPoints }) => costPoints >= celebration.points);
  const redeem = useApiMutation(api.rewards.redeem, { refreshes: SPENDING_CHANGES });

  function book(start: BookingStart): void {
    onLeave();
    startBooking(start);
  }

  function spend(): void {
    if (!reward) return book({});
    setTried(reward);
    redeem.mutate(
      { params: { id: reward.id }, body: { key: celebration.id } },
      { onSuccess: (voucher) => book({ voucherId: voucher.id }) },
    );
  }

  return (
    <>
      {redeem.error && <Banner kind="error" message={messageOf(redeem.error)} />}
      <Button
        label={reward ? `Take ${reward.title} a delivery` : 'Book a delivery'}
        busy={redeem.isPending}
        onPress={spend}
      />
    </>
  );
}
