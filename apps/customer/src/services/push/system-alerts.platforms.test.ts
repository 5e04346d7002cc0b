import { HOUR } from '@hantar/core';
import { resetNotifications, system } from '../../../testing/notifications.js';
import { noteServerTime, serverNow } from '../server/clock.ts';
import { systemAlerts } from './system-alerts.ts';

const inHours = (hours) => ({ id: hours, at: serverNow() + hours * HOUR, subject: { link: '/' } });

beforeEach(() => {
  resetNotifications();
  system.status = 'granted';
});

test('of more reminders than a phone holds, the soonest that are still to come are set', async () => {
  await systemAlerts.setReminders(
    'pickup',
    Array.from({ length: 100 }, (_, n) => inHours(90 - n)),
  );
  expect([...system.scheduled.keys()]).toEqual(
    Array.from({ length: 60 }, (_, n) => `pickup-${n + 1}`),
  );
});

test('a sign-out withdraws reminders that were still being set', async () => {
  await Promise.all([
    systemAlerts.setReminders('pickup', [inHours(1), inHours(2)]),
    systemAlerts.withdrawAll(),
  ]);
  expect(system.scheduled.size).toBe(0);
});

test('a phone whose clock is wrong still reminds at the right moment', async () => {
  const now = Date.now();
  jest.spyOn(Date, 'now').mockReturnValue(now);
  noteServerTime(now - 5 * HOUR);
  await systemAlerts.setReminders('pickup', [inHours(2)]);
  expect(system.scheduled.get('pickup-2').trigger.date).toBe(now + 2 * HOUR);
});
