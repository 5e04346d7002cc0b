import {
  epochOf,
  formatPhone,
  formatTime,
  formatTimeWindow,
  stopName,
  stopOutcome,
  timesOf,
  type Order,
  type OrderStatus,
  type Stop,
} from '@hantar/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StopBadge } from '../../components/StopBadge.tsx';
import { useLiveDriver, type LiveDriver } from '../../components/use-live-driver.ts';
import { sizes, space } from '../../theme/index.ts';
import { Pill, Row, Stack, Text } from '../../ui/index.ts';
import { ChangeStopButton } from '../change/entries.tsx';
import { ProofPhoto } from './ProofPhoto.tsx';
import { whenOf } from './when.ts';

const LiveContext = createContext<LiveDriver | null>(null);

/** A fix renders this and the arrival times under it, and none of the rows between. */
function LiveProvider({ order, children }: { order: Order; children: ReactNode }): ReactElement {
  return <LiveContext value={useLiveDriver(order)}>{children}</LiveContext>;
}

function ArrivalTime({ stop }: { stop: Stop }): ReactElement | null {
  const live = use(LiveContext);
  const due = live?.dueAt(stop);
  if (!live || !due) return null;
  const isLate = stop.window?.to !== undefined && due > epochOf(stop.window.to);
  const tone = live.silentSince || isLate ? 'amber' : 'secondary';
  return (
    <Text variant="caption" tone={tone} tabular style={styles.time}>
      {`${isLate ? 'late, ' : ''}${live.silentSince ? 'was due' : 'about'} ${formatTime(due)}`}
    </Text>
  );
}

function joined(parts: (string | null | undefined | false)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function outcomeOf(stop: Stop, orderStatus: OrderStatus): string | null {
  const { finishedAt, failureReason } = stop;
  const outcome = stopOutcome(stop, orderStatus);
  if (!outcome || !finishedAt) return outcome;
  return joined([`${outcome} ${whenOf(finishedAt)}`, failureReason], ': ');
}

/** Who is there and when they asked for. In full, also their numbers and what the driver was told. */
function detailsOf(stop: Stop, inFull: boolean): string[] {
  const { mergedContacts = [], window, reference, item, note } = stop;
  const contacts = [stop, ...mergedContacts].map(({ contactName, contactPhone, unit }) =>
    joined([joined([contactName, unit], ', '), inFull && formatPhone(contactPhone)], ' · '),
  );
  const times = timesOf(window);
  const wish = times && `Window: ${formatTimeWindow(times)}`;
  const lines = inFull
    ? [...contacts, wish, joined([reference, item], ' · '), note && `Note: ${note}`]
    : [contacts.join(' · '), wish];
  return lines.flatMap((line) => line || []);
}

interface StopRowProps {
  stop: Stop;
  order: Order;
  inFull: boolean;
}

function StopRow({ stop, order, inFull }: StopRowProps): ReactElement {
  const outcome = outcomeOf(stop, order.status);
  return (
    <Row role="listitem" testID={`stop-progress-${stop.seq}`} align="flex-start" style={styles.row}>
      <StopBadge seq={stop.seq} status={stop.status} />
      <Row grow stacks align="flex-start">
        <Stack grow gap="none">
          <Text variant="bodyStrong">{stop.line}</Text>
          {detailsOf(stop, inFull).map((line, index) => (
            <Text key={index} variant="small" selectable={inFull}>
              {line}
            </Text>
          ))}
          {stop.pin && !outcome && (
            <Pill icon={KeyRound} label={`PIN ${stop.pin}`} style={styles.pin} />
          )}
          {outcome && (
            <Text variant="smallStrong" tone={stop.status === 'done' ? 'green' : 'amber'}>
              {outcome}
            </Text>
          )}
          {stop.receivedBy ? <Text variant="small">Received by {stop.receivedBy}</Text> : null}
        </Stack>
        {!outcome && stop.status === 'pending' && <ArrivalTime stop={stop} />}
        {!outcome && stop.status === 'arrived' && (
          <Text variant="label" tone="green" style={styles.time}>
            Driver is here
          </Text>
        )}
      </Row>
      <ChangeStopButton order={order} stop={stop} />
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

interface StopProgressProps {
  order: Order;
  inFull?: boolean;
}

/** An order's stops: finished ones with their outcome and photo, the rest with an arrival time. */
export function StopProgress({ order, inFull = false }: StopProgressProps): ReactElement {
  return (
    <LiveProvider order={order}>
      <Stack role="list" aria-label="Stops" gap={inFull ? 'md' : 'sm'}>
        {order.stops.map((stop) => (
          <StopRow key={stop.id} stop={stop} order={order} inFull={inFull} />
        ))}
      </Stack>
    </LiveProvider>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target },
  pin: { alignSelf: 'flex-start', marginTop: space.xs },
  time: { flexShrink: 0 },
});
