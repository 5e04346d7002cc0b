import type { Notification } from '@hantar/core';
import { onEvent } from '../server/socket.ts';

type Listener = (notification: Notification) => void;

/** How notifications reach the device. Their list is the server's, and does not depend on this. */
export interface NotificationService {
  /** Starts receiving for whoever is signed in, asking for any permission that it needs. */
  register(): Promise<void>;
  /** Listens until the returned function is called. */
  onReceive(listener: Listener): () => void;
}

/** Raises what the socket carries. It needs no permission, and is silent while the app is closed. */
function createLocalNotifications(): NotificationService {
  const listeners = new Set<Listener>();
  let stop: (() => void) | undefined;
  return {
    async register() {
      stop ??= onEvent('notification', ({ notification }) => {
        listeners.forEach((listener) => listener(notification));
      });
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const notificationService = createLocalNotifications();
