import type { Order, OrderMove } from '@hantar/core';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { Tone } from '../../theme/index.ts';
import { Card, IconBadge, Row, Stack, Text } from '../../ui/index.ts';
import { whenOf } from './when.ts';

const ENTRIES: Record<OrderMove, [label: string, tone: Tone]> = {
  pay: ['Booking confirmed', 'green'],
  assign: ['Driver assigned', 'green'],
  drop_out: ['Driver dropped out', 'amber'],
  pick_up: ['Picked up', 'green'],
  depart: ['Left the pickup', 'green'],
  complete: ['Delivery finished', 'green'],
  cancel: ['Cancelled by you', 'neutral'],
  find_no_driver: ['Search ended without a driver', 'red'],
  fail_every_drop: ['No drop-off could be made', 'red'],
  lose_driver: ['Stopped by support', 'red'],
};

/** What has happened to an order, oldest first. */
export function Timeline({ order }: { order: Order }): ReactElement | null {
  if (order.timeline.length === 0) return null;
  return (
    <Card variant="inset" padding="md" testID="timeline">
      <Stack role="list" aria-label="Timeline" gap="sm">
        {order.timeline.map(({ move, at }, index) => {
          const [label, tone] = ENTRIES[move];
          return (
            <Row key={index} role="listitem">
              <IconBadge icon={tone === 'green' ? Check : X} tone={tone} size={28} round />
              <Row grow wrap gap="xxs" justify="space-between">
                <Text variant="label">{label}</Text>
                <Text variant="caption" tabular>
                  {whenOf(at)}
                </Text>
              </Row>
            </Row>
          );
        })}
      </Stack>
    </Card>
  );
}
