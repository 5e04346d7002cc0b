import { chatPath, SUPPORT_THREAD, type Notification } from '@hantar/core';
import { isForeground } from '../device/foreground.ts';
import { onEvent } from '../server/socket.ts';
import { useSession } from '../session/session.ts';
import type { SystemAlerts } from './alerts.ts';
import { systemAlerts } from './system-alerts';

/** How notifications reach the device. Their list is the server's, and does not depend on this. */
export interface NotificationService extends Omit<SystemAlerts, 'raise' | 'withdrawAll'> {
  /** Alerts whoever is signed in, until the returned function is called. It asks for nothing. */
  start(): () => void;
  /** Listens until the returned function is called. */
  onReceive(listener: (notification: Notification) => void): () => void;
}

/** News of rewards can wait until the customer looks. */
function isUrgent({ orderId, link }: Notification): boolean {
  return orderId !== null || link === chatPath(SUPPORT_THREAD);
}

function alertIfAway(notification: Notification): void {
  if (isForeground() || !isUrgent(notification)) return;
  const { id, title, body, link } = notification;
  void systemAlerts.raise({ id, title, body, subject: { link, notificationId: id } });
}

/** Raises what the socket carries, so only reminders come once the app is closed or suspended. */
export const notificationService: NotificationService = {
  ...systemAlerts,
  start() {
    const stops = [
      notificationService.onReceive(alertIfAway),
      // A start without a user counts too: the app may have been closed as they signed out.
      useSession.subscribe(({ restored, userId }, previous) => {
        const hasLeft = previous.restored ? userId !== previous.userId : userId === null;
        if (restored && hasLeft) void systemAlerts.withdrawAll();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  },
  onReceive: (listener) => onEvent('notification', ({ notification }) => listener(notification)),
};
