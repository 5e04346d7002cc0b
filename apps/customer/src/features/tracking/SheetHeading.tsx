import { hasEnded, isUnderWay, wasPaid, type Order, type Phase } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { space, useIsCramped } from '../../theme/index.ts';
import { RoundButton, Row, Stack, Text } from '../../ui/index.ts';
import { ChatButton } from '../chat/ChatButton.tsx';
import { NextStopEta } from './NextStopEta.tsx';

/** The heading does not scroll, so it must leave room for what does. */
const GROWTH = 1.25;

export function SheetHeading({ order, phase }: { order: Order; phase: Phase }): ReactElement {
  const navigation = useNavigation();
  const isShareable =
    order.status === 'completed' || (wasPaid(order) && !hasEnded(order.status) && !order.isPaused);
  const isCramped = useIsCramped();
  return (
    <>
      <Row gap="sm" wrap={isCramped} style={styles.row}>
        <Stack gap="none" style={[styles.words, isCramped ? styles.ownLine : styles.shared]}>
          <NextStopEta order={order} variant="section" heading={1} maxFontSizeMultiplier={GROWTH} />
          <Text variant="caption" maxFontSizeMultiplier={GROWTH}>
            {phase.detail}
          </Text>
        </Stack>
        {isUnderWay(order.status) && <ChatButton orderId={order.id} />}
        {isShareable && (
          <RoundButton
            icon={Share2}
            label="Share with recipients"
            onPress={() => navigation.navigate('Recipients', { orderId: order.id })}
          />
        )}
      </Row>
      <OfflineBanner note="This is the last that we knew." style={styles.offline} />
    </>
  );
}

// Touches pass through the words to the sheet's handle, whose target reaches under them.
const styles = StyleSheet.create({
  row: { pointerEvents: 'box-none' },
  words: { pointerEvents: 'none' },
  offline: { paddingTop: space.sm },
  shared: { flex: 1 },
  ownLine: { width: '100%' },
});
