import { api } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useApi } from '../../services/data/queries.ts';
import { RoundButton } from '../../ui/index.ts';

export function NotificationsButton(): ReactElement {
  const navigation = useNavigation();
  const unread = useApi(api.notifications.unread).data?.count ?? 0;
  return (
    <RoundButton
      icon={Bell}
      label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
      badge={unread}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
