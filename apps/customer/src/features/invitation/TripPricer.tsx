import { api, formatKm, formatMoney, isSamePoint, VEHICLE_NAMES } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { QueryState } from '../../components/QueryState.tsx';
import { StopBadge } from '../../components/StopBadge.tsx';
import { useApi } from '../../services/data/queries.ts';
import { Banner, Card, LinkRow, ListRow, MenuGroup, Stack, Text } from '../../ui/index.ts';
import { placesOf, type Calculation, type CalculationProps } from '../calculator/calculation.ts';
import { linkParamsOf } from '../calculator/link.ts';
import { PlacePicker } from '../places/PlacePicker.tsx';

/** Prices one pickup and one drop-off, and leads to the calculator for anything more. */
export function TripPricer({ calculation, onChange }: CalculationProps): ReactElement {
  const [picking, setPicking] = useState<'Pickup' | 'Drop-off'>();
  const {
    pickup,
    drops: [drop],
  } = calculation;
  return (
    <Stack gap="sm">
      <MenuGroup title="See a price first">
        <LinkRow
          leading={<StopBadge seq={0} />}
          title={pickup?.line ?? 'From where?'}
          onPress={() => setPicking('Pickup')}
        />
        <LinkRow
          leading={<StopBadge seq={1} />}
          title={drop?.line ?? 'To where?'}
          onPress={() => setPicking('Drop-off')}
        />
      </MenuGroup>
      {pickup &&
        drop &&
        (isSamePoint(pickup, drop) ? (
          <Banner kind="warning" message="Choose two different places." />
        ) : (
          <LowestPrice calculation={calculation} />
        ))}
      <PlacePicker
        visible={picking !== undefined}
        title={picking ?? ''}
        allowApproximate
        onPick={(place) => {
          onChange(picking === 'Pickup' ? { pickup: place } : { drops: [place] });
          setPicking(undefined);
        }}
        onClose={() => setPicking(undefined)}
      />
    </Stack>
  );
}

function LowestPrice({ calculation }: { calculation: Calculation }): ReactElement {
  const { navigate } = useNavigation();
  const places = placesOf(calculation);
  const stops = places.map(({ lat, lng }) => ({ lat, lng }));
  const about = places.some(({ approximate }) => approximate) ? 'about ' : '';
  return (
    <QueryState query={useApi(api.estimates.create, { body: { type: 'now', stops } })}>
      {({ distanceKm, items }) => {
        const { vehicle, totalCents } = items.reduce((a, b) =>
          b.totalCents < a.totalCents ? b : a,
        );
        return (
          <Card
            tone="green"
            padding="md"
            testID="invitation-price"
            onPress={() => navigate('Calculator', linkParamsOf(calculation))}
          >
            <ListRow
              title={`${VEHICLE_NAMES[vehicle]}, ${about}${formatKm(distanceKm)}`}
              caption="All-in. See other vehicles"
              trailing={<Text variant="total">{formatMoney(totalCents)}</Text>}
            />
          </Card>
        );
      }}
    </QueryState>
  );
}
