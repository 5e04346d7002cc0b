import {
  formatLimits,
  formatMoney,
  VEHICLE_NAMES,
  type Vehicle,
  type VehicleLimits,
} from '@hantar/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { iconSize, space } from '../theme/index.ts';
import { Card, Divider, Icon, Pill, Row, Stack, Text, Touchable } from '../ui/index.ts';
import { VehicleArt } from './VehicleArt.tsx';

interface VehicleRowProps {
  vehicle: Vehicle;
  /** The vehicle's entry on the rate card. */
  limits: VehicleLimits;
  /** Left out while the price is not known. */
  totalCents?: number;
  /** The price is the least that the vehicle can cost, since the trip is not known yet. */
  isStartingPrice?: boolean;
  selected: boolean;
  onPress: () => void;
  /** A recommendation, such as "Cheapest fit". */
  badge?: string;
  /** Why the vehicle cannot be chosen, shown in place of its limits. */
  problem?: string;
  open?: boolean;
  /** What the row opens to, such as a PriceBreakdown. */
  children?: ReactNode;
}

/** One vehicle to choose. Put the five in a ChoiceGroup. */
export function VehicleRow({
  vehicle,
  limits,
  totalCents,
  isStartingPrice,
  selected,
  onPress,
  badge,
  problem,
  open,
  children,
}: VehicleRowProps): ReactElement {
  const name = VEHICLE_NAMES[vehicle];
  const caption = problem ?? formatLimits(limits);
  const price = totalCents === undefined ? undefined : formatMoney(totalCents);
  const spokenPrice = price && isStartingPrice ? `from ${price}` : price;
  const ink = problem ? 'secondary' : 'neutral';
  return (
    <Card
      variant={problem ? 'inset' : 'plain'}
      padding="none"
      gap="none"
      selected={selected}
      selectedTone="red"
      testID={`vehicle-${vehicle}`}
    >
      <Touchable
        role="radio"
        aria-checked={selected}
        aria-label={[name, spokenPrice, badge, caption].filter(Boolean).join(', ')}
        feedback="selection"
        disabled={Boolean(problem)}
        onPress={onPress}
        style={styles.legible}
      >
        <Row gap="sm" style={styles.summary}>
          <VehicleArt vehicle={vehicle} lit={selected} />
          <Row grow stacks gap="xs">
            <Stack grow gap="none">
              <Row gap="xs" wrap>
                <Text variant="control" tone={ink}>
                  {name}
                </Text>
                {children && !open && !problem ? (
                  <Icon icon={ChevronDown} size={iconSize.inline} tone="secondary" />
                ) : null}
                {badge ? <Pill label={badge} tone="green" /> : null}
              </Row>
              <Text variant="small">{caption}</Text>
            </Stack>
            <Stack gap="none" align="flex-end">
              {isStartingPrice && <Text variant="small">from</Text>}
              <Text variant="price" tone={isStartingPrice ? 'secondary' : ink} tabular>
                {price ?? '–'}
              </Text>
            </Stack>
          </Row>
        </Row>
      </Touchable>
      {open && children ? (
        <Stack style={styles.details}>
          <Divider />
          {children}
        </Stack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  legible: { opacity: 1 },
  summary: { paddingHorizontal: space.md, paddingVertical: space.sm },
  details: { paddingHorizontal: space.md, paddingBottom: space.md },
});
