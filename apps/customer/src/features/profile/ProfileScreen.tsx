import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { signOut, useMe } from '../../services/account.ts';
import { Avatar, Button, Card, Dialog, ListRow, MenuGroup, MenuRow } from '../../ui/index.ts';

export function ProfileScreen(): ReactElement {
  const { navigate } = useNavigation();
  const me = useMe();
  const [isLeaving, setIsLeaving] = useState(false);

  return (
    <Page title="Profile" root>
      <QueryState query={me}>
        {({ name, email }) => (
          <Card>
            <ListRow
              title={name}
              caption={email ?? undefined}
              leading={<Avatar name={name} tone="red" />}
            />
          </Card>
        )}
      </QueryState>
      <MenuGroup title="Account">
        <MenuRow
          icon={CreditCard}
          title="Payment methods"
          onPress={() => navigate('PaymentMethods')}
        />
        <MenuRow icon={Cake} title="Birthday" onPress={() => navigate('Birthday')} />
        <MenuRow icon={Gift} title="Invite friends" onPress={() => navigate('Invite')} />
      </MenuGroup>
      <Button label="Sign out" variant="outline" icon={LogOut} onPress={() => setIsLeaving(true)} />
      <Dialog
        visible={isLeaving}
        icon={LogOut}
        title="Sign out?"
        message="Any booking that you have not finished is cleared from this device."
        confirmLabel="Sign out"
        cancelLabel="Stay"
        onConfirm={signOut}
        onCancel={() => setIsLeaving(false)}
      />
    </Page>
  );
}
