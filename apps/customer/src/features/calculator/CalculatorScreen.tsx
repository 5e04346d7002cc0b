import { api, ORDER_TYPE_NAMES, ORDER_TYPES } from '@hantar/core';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { PriceBreakdown } from '../../components/PriceBreakdown.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useApi } from '../../services/data/queries.ts';
import { shareText } from '../../services/device/share.ts';
import { Banner, RoundButton, Segments, showToast } from '../../ui/index.ts';
import { OptimiseSwitch } from '../booking/OptimiseSwitch.tsx';
import { compareVehicles } from '../booking/parcel/parcel.ts';
import { ParcelEntry } from '../booking/parcel/ParcelEntry.tsx';
import { RoutePreview } from '../booking/RoutePreview.tsx';
import { VehicleOffers } from '../booking/vehicle/VehicleOffers.tsx';
import { BookFooter } from './BookFooter.tsx';
import { placesOf, shortestTripOf } from './calculation.ts';
import { DistanceEntry } from './DistanceEntry.tsx';
import { HowPricesWork } from './HowPricesWork.tsx';
import { linkTo } from './link.ts';
import { MemberValue } from './MemberValue.tsx';
import { RouteEntry } from './RouteEntry.tsx';
import { RouteProblem } from './RouteProblem.tsx';
import { useCalculation } from './use-calculation.ts';
import { useTrip } from './use-trip.ts';

const MODES = [
  { value: 'route', label: 'By route' },
  { value: 'distance', label: 'By distance' },
] as const;

const TYPES = ORDER_TYPES.map((value) => ({ value, label: ORDER_TYPE_NAMES[value] }));

async function share(link: string): Promise<void> {
  const outcome = await shareText(link);
  if (outcome === 'copied') showToast({ message: 'Link copied' });
  if (outcome === 'failed') showToast({ message: 'The link could not be shared' });
}

export function CalculatorScreen(screen: ScreenProps<'Calculator'>): ReactElement {
  // A visitor has no socket to tell of a new rate card, so every opening asks for it.
  const meta = useApi(api.meta.get, {}, { staleTime: 0 });
  const { unreadable, ...entry } = useCalculation(screen);
  const { calculation, onChange } = entry;
  const { trip, isBlank, route } = useTrip(calculation);
  const comparison =
    meta.data &&
    compareVehicles(meta.data.rateCard, trip ?? shortestTripOf(calculation), calculation);
  const selected =
    comparison?.offers.find(({ vehicle }) => vehicle === calculation.vehicle) ??
    comparison?.cheapest;
  const link = meta.data && linkTo(calculation, meta.data.publicUrl);
  const byRoute = calculation.mode === 'route';
  const places = placesOf(calculation);

  return (
    <Page
      title="Price calculator"
      gap="sm"
      offlineNote={meta.data && 'Prices come from the rate card saved on this device.'}
      actions={
        link && (
          <RoundButton
            icon={Share2}
            label="Share this calculation"
            onPress={() => void share(link)}
          />
        )
      }
      footer={
        comparison && (
          <BookFooter calculation={calculation} offer={selected} isPriced={Boolean(trip)} />
        )
      }
    >
      {unreadable.length > 0 && (
        <Banner
          kind="warning"
          title="Part of this link could not be read"
          message={`Please check ${unreadable.join(', ')}.`}
        />
      )}
      <QueryState query={meta}>
        {({ rateCard: card }) => (
          <>
            <Segments
              label="Work out the price"
              options={MODES}
              value={calculation.mode}
              onChange={(mode) => onChange({ mode })}
            />
            {byRoute ? (
              <>
                <RouteEntry {...entry} route={route.data} isLoading={route.isLoading} />
                <RouteProblem
                  places={places}
                  route={route}
                  onUseDistance={() => onChange({ mode: 'distance' })}
                />
              </>
            ) : (
              <DistanceEntry {...entry} />
            )}
            <ParcelEntry
              parcel={calculation}
              // Another parcel may need another vehicle, so the choice goes back to the calculator.
              onChange={(parcel) => onChange({ ...parcel, vehicle: null })}
            />
            <Segments
              label="When"
              options={TYPES}
              value={calculation.type}
              onChange={(type) => onChange({ type })}
            />
            {comparison && (
              <VehicleOffers
                card={card}
                comparison={comparison}
                prices={trip ? 'exact' : isBlank ? 'starting' : 'unknown'}
                selected={selected?.vehicle}
                onSelect={(vehicle) => onChange({ vehicle })}
                // A route's places take the room that the arithmetic would, so it waits for a tap.
                open={!byRoute || calculation.vehicle !== null}
                detailsOf={({ vehicle, price }) =>
                  trip && (
                    <>
                      <PriceBreakdown price={price} type={trip.type} />
                      <MemberValue card={card} trip={{ ...trip, vehicle }} />
                    </>
                  )
                }
              />
            )}
            {byRoute && places.length > 2 && selected && (
              <OptimiseSwitch
                places={places}
                type={calculation.type}
                vehicle={selected.vehicle}
                value={calculation.optimise}
                onChange={(optimise) => onChange({ optimise })}
              />
            )}
            {byRoute && !isBlank && <RoutePreview places={places} route={route.data} />}
            <HowPricesWork card={card} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
