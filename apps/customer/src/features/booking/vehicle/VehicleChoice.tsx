import { countOf, priceTrip, VEHICLES, type PlannedRoute, type RateCard } from '@hantar/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { VehicleRow } from '../../../components/VehicleRow.tsx';
import { space } from '../../../theme/index.ts';
import { ChoiceGroup, Row, Text } from '../../../ui/index.ts';
import { ApproximateNote } from '../ApproximateNote.tsx';
import { joinParts, tripCaption } from '../captions.ts';
import type { Draft } from '../draft/draft.ts';
import { useDraft } from '../draft/store.ts';

interface VehicleChoiceProps {
  draft: Draft;
  card: RateCard;
  route: PlannedRoute;
}

export function VehicleChoice({ draft, card, route }: VehicleChoiceProps): ReactElement {
  const trip = { type: draft.type, distanceKm: route.distanceKm, drops: draft.drops.length };
  return (
    <>
      <Row justify="space-between" style={styles.heading}>
        <Text variant="overline" heading>
          Vehicle
        </Text>
        <Text variant="caption">
          {joinParts(countOf(trip.drops, 'drop-off'), tripCaption(route))}
        </Text>
      </Row>
      <ChoiceGroup label="Vehicle">
        {VEHICLES.map((vehicle) => (
          <VehicleRow
            key={vehicle}
            vehicle={vehicle}
            limits={card.vehicles[vehicle]}
            totalCents={priceTrip(card, { ...trip, vehicle }).totalCents}
            selected={vehicle === draft.vehicle}
            onPress={() => useDraft.setState({ vehicle })}
          />
        ))}
      </ChoiceGroup>
      <ApproximateNote />
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.xs } });
