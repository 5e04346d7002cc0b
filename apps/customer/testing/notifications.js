// Takes the place of expo-notifications.

import { Platform } from 'react-native';

const IOS_PENDING_LIMIT = 64;

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

/** What the system holds for the app. `answer` is what its prompt will be told. */
export const system = {};
const listeners = new Set();

export function resetNotifications() {
  Object.assign(system, {
    status: 'undetermined',
    answer: 'granted',
    prompts: 0,
    channels: new Set(),
    scheduled: new Map(),
    shown: new Map(),
    lastTap: null,
  });
}
resetNotifications();

export function tapNotification(request) {
  system.lastTap = { notification: { request } };
  listeners.forEach((listener) => listener({ notification: { request } }));
}

export async function setNotificationChannelAsync(id) {
  system.channels.add(id);
}

export async function getPermissionsAsync() {
  const { status } = system;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export async function requestPermissionsAsync() {
  if (Platform.OS === 'android' && system.channels.size === 0) {
    throw new Error('Android does not ask until the app has a channel.');
  }
  system.prompts++;
  if (system.status === 'undetermined') system.status = system.answer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  const { identifier, trigger } = request;
  if (system.status !== 'granted') throw new Error('Notifications are not allowed.');
  if (Platform.OS === 'android' && !system.channels.has(trigger?.channelId)) {
    throw new Error('The notification has no channel.');
  }
  if (trigger?.date <= Date.now()) throw new Error('The date has passed.');
  system[trigger?.date ? 'scheduled' : 'shown'].set(identifier, request);
  if (Platform.OS === 'ios' && system.scheduled.size > IOS_PENDING_LIMIT) {
    throw new Error('iOS drops what is scheduled beyond its limit.');
  }
}

export const getAllScheduledNotificationsAsync = async () => [...system.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void system.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system.scheduled.clear();
export const dismissAllNotificationsAsync = async () => system.shown.clear();
export const getLastNotificationResponse = () => system.lastTap;
export const clearLastNotificationResponse = () => void (system.lastTap = null);
export const setNotificationHandler = () => undefined;

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
