import { isRoundTrip, timesOf, type Arrival, type StopDetails } from '@hantar/core';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactElement } from 'react';
import { joinParts } from '../../../components/captions.ts';
import { StopBadge } from '../../../components/StopBadge.tsx';
import { Button, ListRow, Stack } from '../../../ui/index.ts';
import { deliveryCaption, RETURN_TITLE } from '../stops/wording.ts';
import { ArrivalTime } from '../time/ArrivalTime.tsx';

/** A longer route starts folded, so that its price stays in view. */
const MOST_UNFOLDED = 6;

/** Each stop with its time. Folded, a route shows its two ends and any stop that would be late. */
export function QuoteStops({
  stops,
  arrivals,
}: {
  stops: StopDetails[];
  arrivals: Arrival[];
}): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const isLong = stops.length > MOST_UNFOLDED;
  const last = stops.length - 1;
  const isShown = (seq: number): boolean =>
    unfolded || !isLong || seq === 0 || seq === last || Boolean(arrivals[seq]?.lateSeconds);
  return (
    <Stack gap="sm">
      {stops.map(
        (stop, seq) =>
          isShown(seq) && (
            <ListRow
              key={seq}
              leading={<StopBadge seq={seq} />}
              title={seq === last && isRoundTrip(stops) ? RETURN_TITLE : stop.line}
              caption={joinParts(
                stop.unit,
                stop.contactName,
                deliveryCaption({ window: timesOf(stop.window) }),
              )}
              trailing={<ArrivalTime arrival={arrivals[seq]} />}
            />
          ),
      )}
      {isLong && (
        <Button
          small
          variant="soft"
          icon={ChevronsUpDown}
          label={unfolded ? 'Show fewer' : `Show all ${stops.length} stops and times`}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Stack>
  );
}
