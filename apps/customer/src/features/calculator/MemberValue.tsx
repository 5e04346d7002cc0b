import {
  bestVoucher,
  countOf,
  formatMoney,
  formatMultiplier,
  formatRoundMoney,
  pointsFor,
  priceTrip,
  type PricedTrip,
  type RateCard,
} from '@hantar/core';
import type { ReactElement } from 'react';
import { useMe } from '../../services/data/account.ts';
import { Divider, Stack, SummaryLine, Text } from '../../ui/index.ts';
import { useVouchers } from '../rewards/use-vouchers.ts';

interface MemberValueProps {
  card: RateCard;
  trip: PricedTrip;
}

/** What a signed-in customer would pay with their best voucher, and the points that would earn. */
export function MemberValue({ card, trip }: MemberValueProps): ReactElement | null {
  const me = useMe().data;
  const vouchers = useVouchers().data?.items ?? [];
  if (!me) return null;

  const voucher = bestVoucher(vouchers, priceTrip(card, trip).priceCents);
  const price = priceTrip(card, { ...trip, voucherValueCents: voucher?.valueCents });
  return (
    <>
      <Divider />
      <Stack gap="sm">
        {voucher && (
          <SummaryLine
            testID="with-voucher"
            label={`With your ${formatRoundMoney(voucher.valueCents)} voucher, you pay`}
            value={formatMoney(price.totalCents)}
            tone="green"
          />
        )}
        {price.voucherLostCents > 0 && (
          <Text variant="caption" tone="amber">
            {formatMoney(price.voucherLostCents)} of the voucher would be lost.
          </Text>
        )}
        <SummaryLine
          testID="points-to-earn"
          label={`You ${voucher ? 'then ' : ''}earn, at ${me.tier} ${formatMultiplier(me.tier)}`}
          value={countOf(pointsFor(price.totalCents, me.tier), 'point')}
        />
      </Stack>
    </>
  );
}
