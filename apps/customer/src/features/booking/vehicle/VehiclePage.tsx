import { formatTime, isSameInstant, SECOND, SLOT_HORIZON } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { joinParts, tripCaption } from '../../../components/captions.ts';
import { QueryState } from '../../../components/QueryState.tsx';
import { useMeta } from '../../../services/data/meta.ts';
import { useNow } from '../../../services/server/clock.ts';
import { Banner, DateTimeField, Row, Stack, Text, type Action } from '../../../ui/index.ts';
import { ApproximateNote } from '../ApproximateNote.tsx';
import { BookingPage } from '../BookingPage.tsx';
import { routeProblem, stopProblem, stopsProblem, timeProblem } from '../draft/checks.ts';
import { deliveriesOf, parcelsOf, stopsOf } from '../draft/draft.ts';
import { useAmending, useDraftStore, useDraftWhileFocused } from '../draft/store.ts';
import { ParcelEntry } from '../parcel/ParcelEntry.tsx';
import { StepFooter } from '../StepFooter.tsx';
import { QuickContact } from '../stops/QuickContact.tsx';
import { TimeChoice } from '../time/TimeChoice.tsx';
import { WindowAdvice } from '../time/WindowAdvice.tsx';
import { UnfinishedStops } from '../UnfinishedStops.tsx';
import { useDraftRoute } from '../use-draft-route.ts';
import { RunningPrice } from './RunningPrice.tsx';
import { useDraftOffers } from './use-draft-offers.ts';
import { VehicleOffers } from './VehicleOffers.tsx';

const PAGE = { title: 'Vehicle and time', step: 2 };

/** Asks when, what and by which vehicle. */
export function VehiclePage({ next }: { next: Action }): ReactElement {
  const navigation = useNavigation();
  const { order } = useAmending();
  const store = useDraftStore();
  const draft = useDraftWhileFocused();
  const meta = useMeta();
  const now = useNow(10 * SECOND);
  const { estimate, drops } = useDraftRoute(draft);
  const comparison = useDraftOffers(draft, estimate.data);
  // An address entered on Home comes straight here, so its contacts are asked for here.
  const [askedIds] = useState(() =>
    stopsOf(draft)
      .filter(stopProblem)
      .map(({ id }) => id),
  );

  const unfinished = routeProblem(draft);
  if (unfinished) {
    return (
      <BookingPage {...PAGE}>
        <UnfinishedStops problem={unfinished} />
      </BookingPage>
    );
  }

  const stops = stopsOf({ ...draft, drops });
  // An order keeps its slot, however near that has come.
  const isSlotHeld = order?.scheduledAt && isSameInstant(order.scheduledAt, draft.scheduledAt);
  const slotProblem = isSlotHeld ? null : timeProblem(draft, now);
  const offer = comparison?.selected;
  const end = estimate.arrivals.at(-1);

  function goOn(): void {
    store.setState({ vehicle: offer?.vehicle ?? null });
    next.onPress();
  }

  return (
    <BookingPage
      {...PAGE}
      footer={
        <StepFooter
          label={next.label}
          obstacle={stopsProblem(draft, drops) ?? comparison?.problem}
          disabled={!offer || slotProblem !== null}
          onPress={goOn}
        >
          {offer && estimate.data && <RunningPrice offer={offer} type={draft.type} stops={stops} />}
        </StepFooter>
      }
    >
      {stops.map(
        (stop, seq) =>
          askedIds.includes(stop.id) && (
            <QuickContact
              key={stop.id}
              stop={stop}
              seq={seq}
              onEdit={() => navigation.navigate('StopDetails', { stopId: stop.id })}
            />
          ),
      )}
      <QueryState query={meta}>
        {({ rateCard }) => (
          <>
            <TimeChoice timing={draft} now={now} onChange={(timing) => store.setState(timing)} />
            {draft.type === 'scheduled' && (
              <DateTimeField
                label="Pickup time"
                hint="Singapore time, from 30 minutes to 14 days ahead."
                error={slotProblem ?? undefined}
                value={draft.scheduledAt}
                min={now}
                max={now + SLOT_HORIZON}
                onChange={(scheduledAt) => store.setState({ scheduledAt })}
              />
            )}
            {draft.type === 'emergency' && (
              <Banner
                kind="warning"
                icon={Zap}
                message={`It goes now, and is offered to drivers first. The prices include a ${rateCard.emergencyPercent}% surcharge.`}
              />
            )}
            <WindowAdvice draft={draft} arrivals={estimate.arrivals} />
            <ParcelEntry
              parcels={parcelsOf(draft)}
              isGuess={draft.parcels === null}
              drops={deliveriesOf(draft).length}
              // Another load may need another vehicle, so the app chooses again, unless one is paid for.
              onChange={(parcels) => store.setState({ parcels, vehicle: order?.vehicle ?? null })}
            />
            <QueryState query={estimate}>
              {(route) => (
                <Stack gap="sm">
                  <Row wrap gap="xs" justify="space-between">
                    <Text variant="overline" heading>
                      Vehicle
                    </Text>
                    <Text variant="caption">
                      {joinParts(tripCaption(route), end && `ends about ${formatTime(end.at)}`)}
                    </Text>
                  </Row>
                  {comparison && (
                    <VehicleOffers
                      card={rateCard}
                      comparison={comparison}
                      onSelect={(vehicle) => store.setState({ vehicle })}
                    />
                  )}
                  <ApproximateNote />
                </Stack>
              )}
            </QueryState>
          </>
        )}
      </QueryState>
    </BookingPage>
  );
}
