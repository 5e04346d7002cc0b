import { formatTime, nextStop, type Order, type Phase } from '@hantar/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NotificationBanner } from '../../components/NotificationBanner.tsx';
import { PHASE_TONES } from '../../components/OrderStatusPill.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { useLiveDriver } from '../../components/use-live-driver.ts';
import { darkColors, makeStyles, radius, shadows, sizes, space } from '../../theme/index.ts';
import { RoundButton, Row, Text } from '../../ui/index.ts';
import { whenOf } from './when.ts';

/** How much of the map the bar hides, below the status bar. */
export const TOP_BAR_HEIGHT = space.md + sizes.target;

/** The capsule must leave the map in view. The sheet says the same in larger text. */
const CAPSULE_TEXT = {
  variant: 'label',
  color: darkColors.text,
  maxFontSizeMultiplier: 1.2,
  numberOfLines: 1,
} as const;

/** When the driver reaches the next stop or, if they have gone quiet, when they were last heard. */
function CapsuleTime({ order, phase }: { order: Order; phase: Phase }): ReactElement | null {
  const styles = useStyles();
  const { dueAt, silentSince } = useLiveDriver(order);
  const stop = nextStop(order.stops);
  const due = stop?.status === 'pending' ? dueAt(stop) : null;
  const event = stop?.kind === 'pickup' ? 'Pickup' : 'Arrives';
  const arrival = due && (phase.kind === 'scheduled' ? whenOf(due) : `${event} ${formatTime(due)}`);
  const text = silentSince ? `Last updated ${formatTime(silentSince)}` : arrival;
  if (!text) return null;
  return (
    <>
      <View style={styles.divider} />
      <Text
        {...CAPSULE_TEXT}
        {...(silentSince && { color: darkColors.amber.text })}
        tabular
        testID="tracking-time"
      >
        {text}
      </Text>
    </>
  );
}

/** What floats over the top of the map. It never grows, so the camera can keep the driver clear. */
export function TopBar({ order, phase }: { order: Order; phase: Phase }): ReactElement {
  const styles = useStyles();
  const goBack = useGoBack();
  const { top } = useSafeAreaInsets();
  const dot = darkColors[PHASE_TONES[phase.kind]].text;
  return (
    <Row style={[styles.bar, { top: top + space.md }]}>
      <RoundButton variant="floating" icon={ChevronLeft} label="Back" onPress={goBack} />
      <Row grow gap="none" justify="center" style={styles.title}>
        <Row gap="sm" style={styles.capsule}>
          <View style={[styles.dot, { backgroundColor: dot }]} />
          <Text {...CAPSULE_TEXT} role="status" testID="tracking-phase" style={styles.phase}>
            {phase.label}
          </Text>
          <CapsuleTime order={order} phase={phase} />
        </Row>
        <View style={styles.balance} />
        <NotificationBanner />
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  bar: {
    position: 'absolute',
    width: '100%',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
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
  phase: { flexShrink: 0 },
  divider: { width: 1, height: space.lg, backgroundColor: darkColors.fieldBorder },
  // As wide as the back button, which centres the capsule, if there is room to spare.
  balance: { flex: 1, maxWidth: sizes.target + space.md },
}));
