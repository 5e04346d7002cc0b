import type { Offer, RateCard, Vehicle } from '@hantar/core';
import type { ReactElement, ReactNode } from 'react';
import { VehicleRow } from '../../../components/VehicleRow.tsx';
import { Banner, ChoiceGroup } from '../../../ui/index.ts';
import type { Comparison } from '../parcel/parcel.ts';

interface VehicleOffersProps {
  card: RateCard;
  comparison: Comparison;
  /** Until the trip is known, the prices are the least possible, or are left out. */
  prices?: 'exact' | 'starting' | 'unknown';
  selected: Vehicle | undefined;
  onSelect: (vehicle: Vehicle) => void;
  /** The selected vehicle shows its details. */
  open?: boolean;
  detailsOf?: (offer: Offer) => ReactNode;
}

/** The five vehicles to choose from, in the calculator and in a booking. */
export function VehicleOffers({
  card,
  comparison: { offers, cheapest, recommended },
  prices = 'exact',
  selected,
  onSelect,
  open,
  detailsOf,
}: VehicleOffersProps): ReactElement {
  return (
    <>
      {!cheapest && (
        <Banner
          kind="warning"
          message="No vehicle takes this parcel. Check the figures, or split it into smaller ones."
        />
      )}
      <ChoiceGroup label="Vehicle">
        {offers.map((offer) => (
          <VehicleRow
            key={offer.vehicle}
            vehicle={offer.vehicle}
            limits={card.vehicles[offer.vehicle]}
            totalCents={prices === 'unknown' ? undefined : offer.price.totalCents}
            isStartingPrice={prices === 'starting'}
            selected={offer.vehicle === selected}
            open={open && offer.vehicle === selected}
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
