import { api, type Notification } from '@hantar/core';
import { useLinkTo } from '@react-navigation/native';
import { useApiMutation } from '../services/data/queries.ts';
import type { Subject } from '../services/push/alerts.ts';

/** Offline it still opens, and its notification stays unread. */
export function useOpenSubject(): (subject: Subject) => void {
  const linkTo = useLinkTo();
  const { list, unread, markRead } = api.notifications;
  const { mutate } = useApiMutation(markRead, { refreshes: [list, unread] });
  return ({ link, notificationId }) => {
    if (notificationId) mutate({ params: { id: notificationId } });
    linkTo(link);
  };
}

/** Opens what a notification is about. */
export function useOpenNotification(): (notification: Notification) => void {
  const open = useOpenSubject();
  return ({ id, link, read }) => open({ link, notificationId: read ? undefined : id });
}
