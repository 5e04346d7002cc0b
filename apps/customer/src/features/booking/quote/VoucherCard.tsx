import { bestVoucher, formatRoundMoney, type Quote } from '@hantar/core';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Card, IconBadge, ListRow } from '../../../ui/index.ts';
import { useVouchers } from '../../rewards/use-vouchers.ts';
import { useDraft } from '../draft/store.ts';
import { VoucherSheet } from './VoucherSheet.tsx';

/** The voucher on this quote, or the offer of one. None is spent unless the customer chooses it. */
export function VoucherCard({ quote }: { quote: Quote }): ReactElement {
  const vouchers = useVouchers();
  const [choosing, setChoosing] = useState(false);
  const { priceCents, voucherCents, voucherLostCents } = quote.price;
  const usable = vouchers.data?.items ?? [];
  const best = bestVoucher(usable, priceCents);
  const choose = (voucherId: string | null): void => {
    setChoosing(false);
    useDraft.setState({ voucherId });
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
        caption="Points buy vouchers in Rewards"
      />
    );
  }

  return (
    <>
      <Card padding="md" testID="voucher">
        {row()}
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
