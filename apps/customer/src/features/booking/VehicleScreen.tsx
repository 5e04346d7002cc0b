import { countOf, SECOND } from '@hantar/core';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { QueryState } from '../../components/QueryState.tsx';
import { useNow } from '../../services/server/clock.ts';
import { useMeta } from '../../services/data/meta.ts';
import { Row, Stack, Text } from '../../ui/index.ts';
import { ApproximateNote } from './ApproximateNote.tsx';
import { BookingPage } from './BookingPage.tsx';
import { joinParts, tripCaption } from '../../components/captions.ts';
import { stopsProblem, timeProblem } from './draft/checks.ts';
import { useDraft } from './draft/store.ts';
import { compareVehicles, misfitMessage } from './parcel/parcel.ts';
import { ParcelEntry } from './parcel/ParcelEntry.tsx';
import { StepFooter } from './StepFooter.tsx';
import { UnfinishedStops } from './UnfinishedStops.tsx';
import { useDraftRoute } from './use-draft-route.ts';
import { TimeChoice } from './vehicle/TimeChoice.tsx';
import { VehicleOffers } from './vehicle/VehicleOffers.tsx';

const TITLE = 'Vehicle and time';

export function VehicleScreen({ navigation }: ScreenProps<'Vehicle'>): ReactElement {
  const draft = useDraft();
  const meta = useMeta();
  const now = useNow(10 * SECOND);
  const { estimate, drops } = useDraftRoute(draft);

  const unfinished = stopsProblem(draft, drops);
  if (unfinished) {
    return (
      <BookingPage title={TITLE} step={2}>
        <UnfinishedStops problem={unfinished} />
      </BookingPage>
    );
  }

  const { type, vehicle, parcel } = draft;
  const problem = timeProblem(draft, now);
  const trip = { type, distanceKm: estimate.data?.distanceKm ?? 0, drops: drops.length };
  const comparison = meta.data && compareVehicles(meta.data.rateCard, trip, parcel);
  const isMisfit = comparison?.offers.some((offer) => offer.vehicle === vehicle && offer.misfit);
  return (
    <BookingPage
      title={TITLE}
      step={2}
      footer={
        <StepFooter
          label="Get the quote"
          obstacle={isMisfit ? `${misfitMessage(vehicle)}.` : null}
          disabled={problem !== null}
          onPress={() => navigation.navigate('Quote')}
        />
      }
    >
      <QueryState query={meta}>
        {({ rateCard }) => (
          <>
            <TimeChoice draft={draft} card={rateCard} now={now} problem={problem} />
            <ParcelEntry
              parcel={parcel}
              onChange={(typed) => useDraft.setState({ parcel: typed })}
            />
            <QueryState query={estimate}>
              {(route) => (
                <Stack gap="sm">
                  <Row wrap gap="xs" justify="space-between">
                    <Text variant="overline" heading>
                      Vehicle
                    </Text>
                    <Text variant="caption">
                      {joinParts(countOf(drops.length, 'drop-off'), tripCaption(route))}
                    </Text>
                  </Row>
                  {comparison && (
                    <VehicleOffers
                      card={rateCard}
                      comparison={comparison}
                      selected={vehicle}
                      onSelect={(chosen) => useDraft.setState({ vehicle: chosen })}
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
