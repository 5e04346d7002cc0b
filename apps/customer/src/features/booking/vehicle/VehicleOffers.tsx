import type { Offer, RateCard, Vehicle } from '@hantar/core';
import type { ReactElement, ReactNode } from 'react';
import { VehicleRow } from '../../../components/VehicleRow.tsx';
import { Banner, ChoiceGroup } from '../../../ui/index.ts';
import { NOTHING_FITS, type Comparison } from './compare.ts';

interface VehicleOffersProps {
  card: RateCard;
  comparison: Comparison;
  /** Until the trip is known, the prices are the least possible, or are left out. */
  prices?: 'exact' | 'starting' | 'unknown';
  onSelect: (vehicle: Vehicle) => void;
  /** The selected vehicle shows its details. */
  open?: boolean;
  detailsOf?: (offer: Offer) => ReactNode;
}

/** The five vehicles to choose from, in the calculator and in a booking. */
export function VehicleOffers({
  card,
  comparison: { offers, selected, recommended },
  prices = 'exact',
  onSelect,
  open,
  detailsOf,
}: VehicleOffersProps): ReactElement {
  return (
    <>
      {offers.every(({ misfit }) => misfit) && <Banner kind="warning" message={NOTHING_FITS} />}
      <ChoiceGroup label="Vehicle">
        {offers.map((offer) => (
          <VehicleRow
            key={offer.vehicle}
            vehicle={offer.vehicle}
            limits={card.vehicles[offer.vehicle]}
            totalCents={prices === 'unknown' ? undefined : offer.price.totalCents}
            isStartingPrice={prices === 'starting'}
            selected={offer === selected}
            open={open && offer === selected}
            badge={offer.vehicle === recommended ? 'Cheapest fit' : undefined}
            problem={offer.misfit}
            onPress={() => onSelect(offer.vehicle)}
          >
            {detailsOf?.(offer)}
          </VehicleRow>
        ))}
      </ChoiceGroup>
    </>
  );
}
