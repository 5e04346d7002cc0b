import { api } from '@hantar/core';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useOpenSubject } from '../../components/use-open-notification.ts';
import { useOrderList } from '../../services/data/orders.ts';
import { useApi } from '../../services/data/queries.ts';
import { useAlertPermission } from '../../services/push/permission.ts';
import { notificationService } from '../../services/push/push.ts';
import { serverNow } from '../../services/server/clock.ts';
import { birthdayReminder, pickupReminders } from './reminders.ts';

/** Opens what a tapped alert is about, and keeps reminders in step with the account. */
export function Alerts(): ReactElement | null {
  const open = useEffectEvent(useOpenSubject());
  useEffect(() => notificationService.onTap((subject) => open(subject)), []);
  // They are set afresh once permission is given, and still withdrawn while it is not.
  const permission = useAlertPermission();
  return notificationService.setReminders && permission ? <Reminders key={permission} /> : null;
}

function Reminders(): null {
  usePickupReminders();
  useBirthdayReminder();
  return null;
}

function usePickupReminders(): void {
  const { data, hasNextPage, isFetching, isError, loadMore } = useOrderList({ tab: 'scheduled' });
  useEffect(() => {
    if (!isFetching && !isError) loadMore();
  });
  useEffect(() => {
    // A part of the list would withdraw the reminders of the rest.
    if (!data || hasNextPage) return;
    void notificationService.setReminders?.('pickup', pickupReminders(data, serverNow()));
  }, [data, hasNextPage]);
}

function useBirthdayReminder(): void {
  const status = useApi(api.birthday.status).data;
  useEffect(() => {
    if (!status) return;
    const reminders = status.nextBonusOn ? [birthdayReminder(status.nextBonusOn)] : [];
    void notificationService.setReminders?.('birthday', reminders);
  }, [status]);
}
