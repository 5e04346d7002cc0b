import { SECOND } from '@hantar/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { serverNow } from '../server/clock.ts';
import {
  subjectSchema,
  warnOfAlertFailure,
  type Alert,
  type AlertPermission,
  type Reminder,
  type SystemAlerts,
} from './alerts.ts';

const IS_ANDROID = Platform.OS === 'android';
const channelId = 'alerts';
/** iOS keeps 64 in all. Later ones are scheduled as the earlier ones pass. */
const MOST_OF_A_KIND = 60;
/** iOS refuses a time that has passed by when it gets there. */
const LEAST_NOTICE = 5 * SECOND;

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let lastChange = Promise.resolve();

/** One change at a time, or a reminder that is being set could outlive the sign-out after it. */
function inTurn(change: () => Promise<void>): Promise<void> {
  lastChange = lastChange.then(change).catch(warnOfAlertFailure);
  return lastChange;
}

/** Android neither asks for permission nor shows a banner without a channel. */
async function openChannel(): Promise<void> {
  if (!IS_ANDROID) return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Reminders and updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function permission(): Promise<AlertPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

/** An alert without a date shows at once. One with a known id replaces the earlier one. */
async function post({ id, title, body, subject }: Alert, date?: number): Promise<void> {
  const atOnce = IS_ANDROID ? { channelId } : null;
  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: subject, sound: true },
    trigger: date === undefined ? atOnce : { type, date, channelId },
  });
}

async function mayPost(): Promise<boolean> {
  if ((await permission()) !== 'granted') return false;
  await openChannel();
  return true;
}

async function replaceReminders(prefix: string, reminders: Reminder[]): Promise<void> {
  const wanted = reminders
    .filter(({ at }) => at > serverNow() + LEAST_NOTICE)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_OF_A_KIND)
    .map((reminder) => ({ ...reminder, id: prefix + reminder.id }));

  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(prefix) && !wanted.some(({ id }) => id === identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  if (!(await mayPost())) return;
  const deviceLead = Date.now() - serverNow();
  for (const reminder of wanted) await post(reminder, reminder.at + deviceLead);
}

export const systemAlerts: SystemAlerts = {
  permission,
  async askPermission() {
    await openChannel();
    await Notifications.requestPermissionsAsync();
    return permission();
  },
  raise: (alert) =>
    inTurn(async () => {
      if (await mayPost()) await post(alert);
    }),
  setReminders: (kind, reminders) => inTurn(() => replaceReminders(`${kind}-`, reminders)),
  withdrawAll: () =>
    inTurn(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),
  onTap(listener) {
    function report(tap: Notifications.NotificationResponse | null): void {
      const subject = subjectSchema.safeParse(tap?.notification.request.content.data).data;
      if (!subject) return;
      Notifications.clearLastNotificationResponse();
      listener(subject);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
