import {
  bestVoucher,
  countOf,
  formatCount,
  formatRoundMoney,
  whatPointsBuy,
  type Quote,
} from '@hantar/core';
import Coins from 'lucide-react-native/icons/coins';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { useOnline } from '../../../services/server/connection.ts';
import { messageOf } from '../../../services/server/failures.ts';
import { Banner, Button, Card, IconBadge, ListRow } from '../../../ui/index.ts';
import { useSpending } from '../../rewards/use-spending.ts';
import { useVouchers } from '../../rewards/use-vouchers.ts';
import { useDraftStore } from '../draft/store.ts';
import { useSpendPoints } from './use-spend-points.ts';
import { VoucherSheet } from './VoucherSheet.tsx';

/** The voucher on this quote, or the offer of one. None is spent unless the customer chooses it. */
export function VoucherCard({ quote }: { quote: Quote }): ReactElement {
  const store = useDraftStore();
  const online = useOnline();
  const vouchers = useVouchers();
  const [choosing, setChoosing] = useState(false);
  const { priceCents, voucherCents, voucherLostCents } = quote.price;
  const usable = vouchers.data?.items ?? [];
  const best = bestVoucher(usable, priceCents);
  const spending = useSpending();
  const points = useSpendPoints(priceCents, usable);
  // Points are offered only for more than a voucher in hand would save.
  const isWorthBuying = (points.reward?.valueCents ?? 0) > (best?.valueCents ?? 0);
  const forSale = vouchers.data && !quote.voucherId && isWorthBuying ? points.reward : undefined;
  const choose = (voucherId: string | null): void => {
    setChoosing(false);
    store.setState({ voucherId, redemption: null });
  };

  const open = (label: string): ReactElement => (
    <Button variant="link" label={label} onPress={() => setChoosing(true)} />
  );

  function row(): ReactElement {
    if (quote.voucherId) {
      return (
        <ListRow
          leading={<IconBadge icon={Ticket} tone="green" />}
          title={`${formatRoundMoney(voucherCents + voucherLostCents)} voucher applied`}
          caption="It comes back if you cancel"
          trailing={open('Change')}
        />
      );
    }
    if (best) {
      return (
        <ListRow
          leading={<IconBadge icon={Ticket} tone="red" />}
          title={`Use your ${formatRoundMoney(best.valueCents)} voucher`}
          caption={usable.length > 1 ? `The best of your ${usable.length}` : undefined}
          trailing={<Button variant="link" label="Apply" onPress={() => choose(best.id)} />}
        />
      );
    }
    if (vouchers.error) {
      return (
        <ListRow
          leading={<IconBadge icon={Ticket} />}
          title="Your vouchers did not load"
          trailing={
            <Button variant="link" label="Try again" onPress={() => void vouchers.refetch()} />
          }
        />
      );
    }
    return (
      <ListRow
        leading={<IconBadge icon={Ticket} />}
        title={vouchers.data ? 'No voucher to use' : 'Looking for vouchers…'}
        caption={
          spending?.outlook &&
          `You have ${countOf(spending.pointsBalance, 'point')}: ${whatPointsBuy(spending.outlook, spending.pointsBalance)}`
        }
      />
    );
  }

  return (
    <>
      <Card padding="md" testID="voucher">
        {forSale && (
          <ListRow
            leading={<IconBadge icon={Coins} tone="orange" />}
            title={`${formatRoundMoney(forSale.valueCents ?? 0)} off for ${countOf(forSale.costPoints, 'point')}`}
            caption={`You have ${formatCount(spending?.pointsBalance ?? 0)}`}
            trailing={
              <Button
                variant="link"
                label="Use points"
                busy={points.isPending}
                disabled={!online}
                onPress={points.spend}
              />
            }
          />
        )}
        {forSale && points.error && <Banner kind="error" message={messageOf(points.error)} />}
        {(!forSale || best) && row()}
        {!quote.voucherId && usable.length > 1 && open('Choose another')}
        {voucherLostCents > 0 && (
          <Banner
            kind="warning"
            message={`${formatRoundMoney(voucherLostCents)} of this voucher will be lost, as the delivery costs less than it is worth.`}
          />
        )}
      </Card>
      <VoucherSheet
        visible={choosing}
        vouchers={usable}
        priceCents={priceCents}
        chosenId={quote.voucherId}
        onChoose={choose}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
