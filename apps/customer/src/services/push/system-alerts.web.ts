/** Phones' browsers show notifications only from a worker: see `service-worker/alerts.js`. */
import {
  subjectSchema,
  warnOfAlertFailure,
  type AlertPermission,
  type SystemAlerts,
} from './alerts.ts';

const IS_SUPPORTED = 'Notification' in window && 'serviceWorker' in navigator;

async function permission(): Promise<AlertPermission> {
  if (!IS_SUPPORTED) return 'unsupported';
  return Notification.permission === 'default' ? 'askable' : Notification.permission;
}

async function tellWorker(message: object): Promise<void> {
  if ((await permission()) !== 'granted') return;
  (await navigator.serviceWorker.ready).active?.postMessage(message);
}

export const systemAlerts: SystemAlerts = {
  permission,
  async askPermission() {
    await Notification.requestPermission();
    return permission();
  },
  raise: (alert) => tellWorker({ type: 'raise-alert', alert }).catch(warnOfAlertFailure),
  withdrawAll: () => tellWorker({ type: 'withdraw-alerts' }).catch(warnOfAlertFailure),
  onTap(listener) {
    if (!IS_SUPPORTED) return () => undefined;
    function report({ data }: MessageEvent<unknown>): void {
      const subject = subjectSchema.safeParse(data).data;
      if (subject) listener(subject);
    }
    navigator.serviceWorker.addEventListener('message', report);
    return () => navigator.serviceWorker.removeEventListener('message', report);
  },
};
