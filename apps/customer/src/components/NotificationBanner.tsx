import type { Notification } from '@hantar/core';
import { useIsFocused, useRoutePath } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { notificationService } from '../services/push/push.ts';
import { makeStyles, OnDarkContext, radius, shadows, sizes, space } from '../theme/index.ts';
import {
  Text,
  Touchable,
  useAnimatedNumber,
  useAnnouncement,
  useIsOverlayOpen,
} from '../ui/index.ts';
import { repeatsScreen } from './repeats-screen.ts';
import { useOpenNotification } from './use-open-notification.ts';

const SHOWN_MS = 6000;

/** The notification that has just come, while this screen is the one that the customer sees. */
function useArrival(): Notification | undefined {
  const path = useRoutePath() ?? '';
  const isCovered = useIsOverlayOpen();
  const isInView = useIsFocused() && !isCovered;
  const [arrival, setArrival] = useState<Notification>();
  if (arrival && (!isInView || repeatsScreen(arrival, path))) setArrival(undefined);

  useEffect(() => {
    if (!isInView) return undefined;
    return notificationService.onReceive((notification) => {
      if (!repeatsScreen(notification, path)) setArrival(notification);
    });
  }, [isInView, path]);

  useEffect(() => {
    if (!arrival) return undefined;
    const timer = setTimeout(() => setArrival(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [arrival]);

  return arrival;
}

/**
 * Shows a new notification for a few seconds, over its parent. Put it in a screen's title, where it
 * hides no control and moves nothing from under a finger.
 */
export function NotificationBanner(): ReactElement {
  const styles = useStyles();
  const arrival = useArrival();
  useAnnouncement(arrival && `${arrival.title}. ${arrival.body}`);
  return (
    <View aria-live="polite" style={styles.host}>
      {arrival && <Arrival notification={arrival} />}
    </View>
  );
}

function Arrival({ notification }: { notification: Notification }): ReactElement {
  const styles = useStyles();
  const open = useOpenNotification();
  const line = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
  return (
    <Animated.View style={{ opacity: useAnimatedNumber(1, 0) }}>
      <Touchable
        testID="notification-banner"
        onPress={() => open(notification)}
        style={styles.banner}
      >
        <OnDarkContext value>
          <Text {...line} variant="control">
            {notification.title}
          </Text>
          <Text {...line} variant="small" tone="strong">
            {notification.body}
          </Text>
        </OnDarkContext>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  host: {
    position: 'absolute',
    top: 0,
    right: -space.xs,
    bottom: 0,
    left: -space.xs,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    minHeight: sizes.row,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.tile,
    backgroundColor: dark ? colors.heroArt : colors.hero,
    boxShadow: shadows.raised,
  },
}));
