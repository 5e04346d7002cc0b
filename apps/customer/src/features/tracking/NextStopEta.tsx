import { formatDuration, formatTime, nextStop, stopName, type Order } from '@hantar/core';
import type { ComponentProps, ReactElement } from 'react';
import { usePhase } from '../../components/use-phase.ts';
import { useLiveDriver } from '../../components/use-live-driver.ts';
import { Text } from '../../ui/index.ts';

interface NextStopEtaProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  order: Order;
}

/** "Drop-off 2 in 6 min" while the driver is on the road, and otherwise the order's phase. */
export function NextStopEta({ order, ...text }: NextStopEtaProps): ReactElement {
  const { arrivals, silentSince } = useLiveDriver(order);
  const stale = silentSince !== null;
  const { title } = usePhase(order);
  const stop = nextStop(order.stops);
  const arrival = stop?.status === 'pending' ? arrivals.get(stop.seq) : undefined;

  function wording(): string {
    if (!stop || !arrival) return title;
    const name = stopName(stop.seq);
    return stale
      ? `${name} was due ${formatTime(arrival.at)}`
      : `${name} in ${formatDuration(arrival.seconds)}`;
  }

  return (
    <Text
      variant="label"
      testID="next-stop-eta"
      tabular
      {...text}
      {...(stale && { tone: 'amber' })}
    >
      {wording()}
    </Text>
  );
}
