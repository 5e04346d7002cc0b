import { api, SECOND } from '@hantar/core';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { PriceBreakdown } from '../../components/PriceBreakdown.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useApi } from '../../services/data/queries.ts';
import { shareText } from '../../services/device/share.ts';
import { useNow } from '../../services/server/clock.ts';
import { useHasTwoPanes } from '../../theme/index.ts';
import { Banner, RoundButton, Segments, showToast, Stack, Text } from '../../ui/index.ts';
import { ApproximateNote } from '../booking/ApproximateNote.tsx';
import { OptimiseSwitch } from '../booking/OptimiseSwitch.tsx';
import { ParcelEntry } from '../booking/parcel/ParcelEntry.tsx';
import { deliveriesAmong, perDropCaption } from '../booking/per-drop.ts';
import { RoutePreview } from '../booking/RoutePreview.tsx';
import { TimeChoice } from '../booking/time/TimeChoice.tsx';
import { TimesNote } from '../booking/time/TimesNote.tsx';
import { compareVehicles } from '../booking/vehicle/compare.ts';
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

/** Low enough to share a phone's screen with the route and the first prices. */
const MAP_HEIGHT = 148;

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
  const { trip, isBlank, wish, route } = useTrip(calculation);
  const comparison =
    meta.data &&
    compareVehicles(
      meta.data.rateCard,
      trip ?? shortestTripOf(calculation),
      calculation.parcels,
      calculation.vehicle,
    );
  const selected = comparison?.selected;
  const link = meta.data && linkTo(calculation, meta.data.publicUrl);
  const byRoute = calculation.mode === 'route';
  const places = byRoute ? placesOf(calculation) : [];
  const deliveries = byRoute ? deliveriesAmong(places) : calculation.dropCount;
  const map = { places, route: route.data, isLoading: route.isLoading };
  const hasTwoPanes = useHasTwoPanes();
  const now = useNow(30 * SECOND);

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
      aside={<RoutePreview {...map} />}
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
                {!hasTwoPanes && <RoutePreview {...map} height={MAP_HEIGHT} />}
                <RouteEntry {...entry} route={route} />
                {route.data && <TimesNote slot={wish.slot} />}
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
              parcels={calculation.parcels}
              drops={deliveries}
              // Another load may need another vehicle, so the choice goes back to the calculator.
              onChange={(parcels) => onChange({ parcels, vehicle: null })}
            />
            <TimeChoice timing={calculation} now={now} onChange={onChange} />
            {comparison && (
              <VehicleOffers
                card={card}
                comparison={comparison}
                prices={trip ? 'exact' : isBlank ? 'starting' : 'unknown'}
                onSelect={(vehicle) => onChange({ vehicle })}
                // A route's places take the room that the arithmetic would, so it waits for a tap.
                open={!byRoute || calculation.vehicle !== null}
                detailsOf={({ vehicle, price }) =>
                  trip && (
                    <>
                      <PriceBreakdown price={price} type={trip.type} />
                      {deliveries > 1 && (
                        <Text variant="label" tone="strong" align="right">
                          {perDropCaption(price.totalCents, deliveries)}
                        </Text>
                      )}
                      <MemberValue card={card} trip={{ ...trip, vehicle }} />
                    </>
                  )
                }
              />
            )}
            {byRoute && deliveries > 1 && (
              <OptimiseSwitch
                wish={wish}
                type={calculation.type}
                vehicle={selected?.vehicle}
                onChange={(optimise) => onChange({ optimise })}
              />
            )}
            {route.data && (
              <Stack gap="xs">
                <ApproximateNote />
                {places.some((place) => place.approximate) && (
                  <Text variant="small">
                    An address here is not exact. Finishing it can change the price.
                  </Text>
                )}
              </Stack>
            )}
            <HowPricesWork card={card} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
