import { formatMoney, formatTime, type Order, type Phase } from '@hantar/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NotificationBanner } from '../../components/NotificationBanner.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { PHASE_TONES } from '../../components/OrderStatusPill.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { darkColors, makeStyles, radius, shadows, sizes, space } from '../../theme/index.ts';
import { Pill, RoundButton, Row, Stack, Text } from '../../ui/index.ts';
import { useLiveDriver } from './use-live-driver.ts';

/** How much of the map the bar hides, below the status bar. */
export const TOP_BAR_HEIGHT = space.md + sizes.target;

/** The capsule must leave the map in view. The sheet says the same in larger text. */
const CAPSULE_GROWTH = 1.2;

function LastUpdated({ order }: { order: Order }): ReactElement | null {
  const { location, stale } = useLiveDriver(order);
  const styles = useStyles();
  if (!location || !stale) return null;
  return (
    <View role="status" style={styles.stale}>
      <Pill tone="amber" icon={Clock} label={`Last updated ${formatTime(location.updatedAt)}`} />
    </View>
  );
}

/** What floats over the top of the map. */
export function TopBar({ order, phase }: { order: Order; phase: Phase }): ReactElement {
  const styles = useStyles();
  const goBack = useGoBack();
  const { top } = useSafeAreaInsets();
  return (
    <Stack gap="xs" style={[styles.bar, { top: top + space.md }]}>
      <Row style={styles.row}>
        <RoundButton variant="floating" icon={ChevronLeft} label="Back" onPress={goBack} />
        <Row grow justify="center" style={styles.title}>
          <Row gap="sm" role="status" style={styles.capsule}>
            <View
              style={[styles.dot, { backgroundColor: darkColors[PHASE_TONES[phase.kind]].text }]}
            />
            <Text
              variant="label"
              color={darkColors.text}
              maxFontSizeMultiplier={CAPSULE_GROWTH}
              testID="tracking-phase"
            >
              {phase.label}
            </Text>
            <View style={styles.divider} />
            <Text
              variant="label"
              color={darkColors.text}
              tabular
              maxFontSizeMultiplier={CAPSULE_GROWTH}
              style={styles.total}
            >
              {formatMoney(order.totalCents)}
            </Text>
          </Row>
          <View style={styles.balance} />
          <NotificationBanner />
        </Row>
      </Row>
      <LastUpdated order={order} />
      <OfflineBanner note="This is the last that we knew." />
    </Stack>
  );
}

const useStyles = makeStyles(() => ({
  bar: { position: 'absolute', width: '100%', pointerEvents: 'box-none' },
  row: { paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  title: { pointerEvents: 'box-none' },
  capsule: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: darkColors.page,
    boxShadow: shadows.floating,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
  divider: { width: 1, height: space.lg, backgroundColor: darkColors.fieldBorder },
  total: { flexShrink: 0 },
  // As wide as the back button, which centres the capsule, but the first to give way.
  balance: { flexBasis: sizes.target, flexShrink: 10_000 },
  stale: { alignSelf: 'center', borderRadius: radius.pill, boxShadow: shadows.floating },
}));
