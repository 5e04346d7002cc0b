import type { RateCard, Vehicle } from '@hantar/core';
import type { ReactElement } from 'react';
import { PriceBreakdown } from '../../components/PriceBreakdown.tsx';
import { VehicleRow } from '../../components/VehicleRow.tsx';
import { Banner, ChoiceGroup } from '../../ui/index.ts';
import type { Comparison } from './comparison.ts';
import { MemberValue } from './MemberValue.tsx';
import type { CalculatedTrip } from './use-trip.ts';

interface VehicleOffersProps extends Comparison, Pick<CalculatedTrip, 'trip' | 'isBlank'> {
  card: RateCard;
  onSelect: (vehicle: Vehicle) => void;
}

export function VehicleOffers({
  card,
  trip,
  isBlank,
  offers,
  recommended,
  selected,
  nothingFits,
  onSelect,
}: VehicleOffersProps): ReactElement {
  return (
    <>
      {nothingFits && (
        <Banner
          kind="warning"
          message="No vehicle takes this parcel. Check the figures, or split it into smaller ones."
        />
      )}
      <ChoiceGroup label="Vehicle">
        {offers.map(({ vehicle, price, misfit }) => (
          <VehicleRow
            key={vehicle}
            vehicle={vehicle}
            limits={card.vehicles[vehicle]}
            totalCents={trip || isBlank ? price.totalCents : undefined}
            isStartingPrice={isBlank}
            selected={vehicle === selected?.vehicle}
            badge={vehicle === recommended ? 'Cheapest fit' : undefined}
            problem={misfit}
            onPress={() => onSelect(vehicle)}
          >
            {trip && (
              <>
                <PriceBreakdown price={price} type={trip.type} />
                <MemberValue card={card} trip={{ ...trip, vehicle }} />
              </>
            )}
          </VehicleRow>
        ))}
      </ChoiceGroup>
    </>
  );
}
