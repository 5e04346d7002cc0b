import { hasEnded, isUnderWay, type Order } from '@hantar/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../../ui/index.ts';
import { ChatButton } from '../chat/ChatButton.tsx';
import { NextStopEta } from './NextStopEta.tsx';
import type { Phase } from './phase.ts';
import { ShareStops } from './ShareStops.tsx';

export function SheetHeading({ order, phase }: { order: Order; phase: Phase }): ReactElement {
  const isShareable =
    order.status === 'completed' || (phase.kind !== 'unpaid' && !hasEnded(order.status));
  return (
    <Row gap="sm" style={styles.row}>
      <Stack grow gap="none" style={styles.words}>
        <NextStopEta order={order} variant="section" heading={1} />
        <Text variant="caption">{phase.detail}</Text>
      </Stack>
      {isUnderWay(order.status) && <ChatButton orderId={order.id} />}
      {isShareable && <ShareStops order={order} />}
    </Row>
  );
}

// Touches pass through the words to the sheet's handle, whose target reaches under them.
const styles = StyleSheet.create({
  row: { pointerEvents: 'box-none' },
  words: { pointerEvents: 'none' },
});
