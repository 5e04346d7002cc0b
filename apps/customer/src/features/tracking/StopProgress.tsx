import { hasEnded, stopName, type Order, type Stop } from '@hantar/core';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StopBadge } from '../../components/StopBadge.tsx';
import { sizes } from '../../theme/index.ts';
import { Row, Stack, Text } from '../../ui/index.ts';
import { ProofPhoto } from './ProofPhoto.tsx';
import { whenOf } from './Timeline.tsx';
import { useLiveDriver, type LiveDriver } from './use-live-driver.ts';

const LiveContext = createContext<LiveDriver | null>(null);

/** A fix renders this and the arrival times under it, and none of the rows between. */
function LiveProvider({ order, children }: { order: Order; children: ReactNode }): ReactElement {
  return <LiveContext value={useLiveDriver(order)}>{children}</LiveContext>;
}

function ArrivalTime({ seq }: { seq: number }): ReactElement | null {
  const live = use(LiveContext);
  const arrival = live?.arrivals.get(seq);
  if (!live || !arrival) return null;
  return (
    <Text variant="caption" tone={live.stale ? 'amber' : 'secondary'} tabular style={styles.time}>
      {live.stale ? 'was due' : 'about'} {whenOf(arrival.at)}
    </Text>
  );
}

function outcomeOf({ status, kind, finishedAt, failureReason }: Stop): string | null {
  if (!finishedAt) return null;
  const when = whenOf(finishedAt);
  if (status === 'failed')
    return [`Not delivered ${when}`, failureReason].filter(Boolean).join(': ');
  return `${kind === 'pickup' ? 'Picked up' : 'Delivered'} ${when}`;
}

function StopRow({ stop, isOver }: { stop: Stop; isOver: boolean }): ReactElement {
  const outcome = outcomeOf(stop);
  const contacts = [stop, ...(stop.mergedContacts ?? [])]
    .map(({ contactName, unit }) => (unit ? `${contactName}, ${unit}` : contactName))
    .join(' · ');
  const isAwaited = !isOver && !outcome;

  return (
    <Row role="listitem" testID={`stop-progress-${stop.seq}`} style={styles.row}>
      <StopBadge seq={stop.seq} status={stop.status} />
      <Row grow stacks>
        <Stack grow gap="none">
          <Text variant="bodyStrong">{stop.line}</Text>
          <Text variant="small">{contacts}</Text>
          {outcome && (
            <Text variant="smallStrong" tone={stop.status === 'failed' ? 'amber' : 'green'}>
              {outcome}
            </Text>
          )}
        </Stack>
        {isAwaited && stop.status === 'pending' && <ArrivalTime seq={stop.seq} />}
        {isAwaited && stop.status === 'arrived' && (
          <Text variant="label" tone="green" style={styles.time}>
            Driver is here
          </Text>
        )}
      </Row>
      {stop.proofPhotoUrl && (
        <ProofPhoto
          path={stop.proofPhotoUrl}
          title={`Photo of ${stopName(stop.seq).toLowerCase()}`}
          caption={`${stop.line}. ${outcome}`}
        />
      )}
    </Row>
  );
}

/** An order's stops: finished ones with their time and photo, the rest with an arrival time. */
export function StopProgress({ order }: { order: Order }): ReactElement {
  return (
    <LiveProvider order={order}>
      <Stack role="list" aria-label="Stops" gap="sm">
        {order.stops.map((stop) => (
          <StopRow key={stop.id} stop={stop} isOver={hasEnded(order.status)} />
        ))}
      </Stack>
    </LiveProvider>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target },
  time: { flexShrink: 0 },
});
