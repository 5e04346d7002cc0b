import { isRoundTrip, MAX_DROPS, stopName, TOO_MANY_DROPS, type Arrival } from '@hantar/core';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StopBadge } from '../../components/StopBadge.tsx';
import { sizes, space } from '../../theme/index.ts';
import {
  Button,
  Card,
  Divider,
  Icon,
  RoundButton,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { inserted } from '../booking/draft/draft.ts';
import { RETURN_TITLE } from '../booking/stops/wording.ts';
import { ArrivalTime, spokenArrival } from '../booking/time/ArrivalTime.tsx';
import type { RouteEstimate } from '../booking/use-route-estimate.ts';
import { PlacePicker, type PickedPlace } from '../places/PlacePicker.tsx';
import type { CalculationProps } from './calculation.ts';

interface RouteEntryProps extends CalculationProps {
  route: RouteEstimate;
}

/** A row: `entered` is its place in the order entered and `seq` in driving order, the pickup being 0. */
interface Slot {
  entered: number;
  seq: number;
}

export function RouteEntry({
  calculation: { pickup, drops },
  onChange,
  route,
}: RouteEntryProps): ReactElement {
  const [picking, setPicking] = useState<Slot | null>(null);
  const places = [pickup, ...(drops.length > 0 ? drops : [null])];
  const order = route.data?.order ?? places.map((_, entered) => entered);
  const isRound = pickup !== null && isRoundTrip([pickup, ...drops]);
  const next = { entered: drops.length + 1, seq: drops.length + (isRound ? 0 : 1) };
  // A long route shows only its ends, which leaves room for the prices.
  const [unfolded, setUnfolded] = useState(false);
  const isFolded = !unfolded && drops.length > 2;
  const isFull = drops.length >= MAX_DROPS;

  function pick(place: PickedPlace, { entered }: Slot): void {
    if (entered === 0) onChange({ pickup: place });
    else if (entered > drops.length) onChange({ drops: inserted(drops, next.seq - 1, [place]) });
    else onChange({ drops: [...drops.slice(0, entered - 1), place, ...drops.slice(entered)] });
    // The first drop-off is always wanted next, so its search opens without a tap.
    setPicking(entered === 0 && drops.length === 0 ? next : null);
  }

  function remove(entered: number): void {
    onChange({ drops: drops.filter((_, index) => index !== entered - 1) });
  }

  return (
    <Card padding="none" gap="none">
      {order.map((entered, seq) => {
        if (isFolded && seq > 0 && seq < drops.length) {
          return (
            seq === 1 && (
              <FoldedLine key="folded" count={drops.length - 1} onPress={() => setUnfolded(true)} />
            )
          );
        }
        return (
          <PlaceLine
            key={entered}
            seq={seq}
            line={isRound && entered === drops.length ? RETURN_TITLE : places[entered]?.line}
            arrival={route.arrivals[seq]}
            onPress={() => setPicking({ entered, seq })}
            onRemove={seq > 0 && drops.length > 1 ? () => remove(entered) : undefined}
          />
        );
      })}
      {drops.length > 0 && (
        <>
          <Divider />
          <Row wrap gap="none" justify="space-between" style={styles.foot}>
            <Button
              variant="link"
              icon={Plus}
              label="Add a drop-off"
              disabled={isFull}
              onPress={() => setPicking(next)}
            />
            {pickup && !isRound && (
              <Button
                variant="link"
                icon={Undo2}
                label="Return to pickup"
                disabled={isFull}
                onPress={() => onChange({ drops: [...drops, pickup] })}
              />
            )}
          </Row>
          {isFull && (
            <Text variant="caption" style={styles.limit}>
              {TOO_MANY_DROPS}
            </Text>
          )}
        </>
      )}
      {picking && (
        <PlacePicker
          visible
          allowApproximate
          key={picking.entered}
          title={stopName(picking.seq)}
          onPick={(place) => pick(place, picking)}
          onClose={() => setPicking(null)}
        />
      )}
    </Card>
  );
}

function FoldedLine({ count, onPress }: { count: number; onPress: () => void }): ReactElement {
  return (
    <Row>
      <Touchable onPress={onPress} style={styles.place}>
        <Stack style={styles.fold}>
          <Icon icon={ChevronsUpDown} tone="secondary" />
        </Stack>
        <Text variant="control" tone="strong">
          Show {count} more drop-offs
        </Text>
      </Touchable>
    </Row>
  );
}

interface PlaceLineProps {
  seq: number;
  line: string | undefined;
  arrival: Arrival | undefined;
  onPress: () => void;
  onRemove?: () => void;
}

function PlaceLine({ seq, line, arrival, onPress, onRemove }: PlaceLineProps): ReactElement {
  const name = stopName(seq);
  const prompt = seq === 0 ? 'Pick up from' : 'Deliver to';
  return (
    <Row gap="none">
      <Touchable
        aria-label={
          line ? `${name}: ${line}${arrival ? `, ${spokenArrival(arrival)}` : ''}` : prompt
        }
        onPress={onPress}
        style={styles.place}
      >
        <StopBadge seq={seq} />
        <Stack grow>
          <Text variant="control" tone={line ? 'neutral' : 'secondary'} numberOfLines={2}>
            {line ?? `${prompt}…`}
          </Text>
        </Stack>
        <ArrivalTime arrival={arrival} />
      </Touchable>
      {onRemove && (
        <RoundButton variant="plain" icon={X} label={`Remove ${line}`} onPress={onRemove} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  place: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
  },
  // As wide as a stop's badge.
  fold: { paddingHorizontal: space.xs },
  foot: { paddingHorizontal: space.md },
  limit: { paddingHorizontal: space.md, paddingBottom: space.md },
});
