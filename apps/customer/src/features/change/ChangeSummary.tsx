import {
  countOf,
  formatMoney,
  isSameRoute,
  planArrivals,
  type Order,
  type Quote,
} from '@hantar/core';
import Clock from 'lucide-react-native/icons/clock';
import { memo, useState, type ReactElement } from 'react';
import { PriceBreakdown } from '../../components/PriceBreakdown.tsx';
import { Banner, Button, Divider, Sheet } from '../../ui/index.ts';
import { useAmending } from '../booking/draft/store.ts';
import { arrivalsOf } from '../booking/quote/arrivals.ts';
import { QuoteStops } from '../booking/quote/QuoteStops.tsx';
import { DifferenceCard } from './DifferenceCard.tsx';
import { DifferenceList } from './DifferenceList.tsx';
import { draftOf } from './plan.ts';

interface ChangeSummaryProps {
  order: Order;
  quote: Quote;
}

/** What the server would make of the order, and what that costs. */
export const ChangeSummary = memo(function ChangeSummary({
  order,
  quote,
}: ChangeSummaryProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { voucherLostCents } = quote.price;
  const { pickupAt } = useAmending();
  const arrivals = pickupAt ? planArrivals(pickupAt, quote.stops, quote.legs) : arrivalsOf(quote);
  // After pickup, no change can make a stop later.
  const isTimed = !order.stops[0]?.finishedAt;
  const late = quote.stops.filter((_, seq) => isTimed && arrivals[seq]?.lateSeconds);
  const isReplanned =
    quote.differenceCents !== 0 ||
    quote.scheduledAt !== order.scheduledAt ||
    !isSameRoute(order.stops, quote.stops);
  return (
    <>
      {late.length > 0 && (
        <Banner
          kind="warning"
          icon={Clock}
          title={`${countOf(late.length, 'window')} would be missed`}
          message={late.map(({ contactName }) => contactName).join(', ')}
        />
      )}
      <DifferenceList title="What changes" before={draftOf(order)} after={draftOf(quote)} />
      <DifferenceCard quote={quote} />
      {voucherLostCents > order.price.voucherLostCents && (
        <Banner
          kind="warning"
          message={`The new price is less than your voucher, so ${formatMoney(voucherLostCents)} of it goes unused.`}
        />
      )}
      {isReplanned && (
        <Button variant="link" label="See the new times and price" onPress={() => setOpen(true)} />
      )}
      <Sheet visible={isOpen} title="After this change" onClose={() => setOpen(false)}>
        <QuoteStops stops={quote.stops} arrivals={arrivals} />
        <Divider />
        <PriceBreakdown price={quote.price} type={quote.type} total />
      </Sheet>
    </>
  );
});
