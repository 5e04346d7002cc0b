import { api, type Notification } from '@hantar/core';
import { useLinkTo } from '@react-navigation/native';
import { useApiMutation } from '../services/data/queries.ts';

/** Opens what a notification is about. Offline it still opens, and the notification stays unread. */
export function useOpenNotification(): (notification: Notification) => void {
  const linkTo = useLinkTo();
  const { list, unread, markRead } = api.notifications;
  const { mutate } = useApiMutation(markRead, { refreshes: [list, unread] });
  return ({ id, link, read }) => {
    if (!read) mutate({ params: { id } });
    linkTo(link);
  };
}
