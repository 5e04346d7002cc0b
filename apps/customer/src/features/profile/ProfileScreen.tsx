import {
  addressToProve,
  formatPhone,
  formatPlainDate,
  SUPPORT_THREAD,
  type User,
} from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import UserIcon from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { LegalRows } from '../../components/LegalLinks.tsx';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { signOut, useMe } from '../../services/data/account.ts';
import { useIsOffered } from '../../services/data/meta.ts';
import { useOnline } from '../../services/server/connection.ts';
import {
  Avatar,
  Card,
  Dialog,
  MenuGroup,
  LinkRow,
  Row,
  Sheet,
  Stack,
  Text,
} from '../../ui/index.ts';
import { ChangePhoneForm } from '../auth/ChangePhoneForm.tsx';
import { ChatRow } from '../chat/ChatRow.tsx';
import { AlertsRow } from '../notifications/AlertsOffer.tsx';
import { NameForm } from './NameForm.tsx';
import { RewardMailSwitch } from './RewardMailSwitch.tsx';

export function ProfileScreen(): ReactElement {
  const { navigate } = useNavigation();
  const me = useMe();
  const takesCards = useIsOffered('cards');
  const [isLeaving, setIsLeaving] = useState(false);
  const hasNoWayIn = me.data?.email === null && me.data.phone === null;

  return (
    <Page root title="Profile" gap="xl" offlineNote="Changes need a connection.">
      <QueryState query={me}>
        {(user) => (
          <>
            <Identity user={user} />
            <Details user={user} />
          </>
        )}
      </QueryState>
      <MenuGroup title="Deliveries">
        <LinkRow icon={MapPin} title="Addresses" onPress={() => navigate('Addresses')} />
        {takesCards && (
          <LinkRow
            icon={CreditCard}
            title="Payment methods"
            onPress={() => navigate('PaymentMethods')}
          />
        )}
        <AlertsRow />
        <LinkRow icon={Gift} title="Invite friends" onPress={() => navigate('Invite')} />
        <ChatRow title="Support chat" threadId={SUPPORT_THREAD} />
      </MenuGroup>
      <LegalRows />
      <MenuGroup title="Account">
        <LinkRow icon={LogOut} title="Sign out" onPress={() => setIsLeaving(true)} />
        <LinkRow
          danger
          icon={Trash}
          title="Delete account"
          onPress={() => navigate('DeleteAccount')}
        />
      </MenuGroup>
      <Dialog
        visible={isLeaving}
        icon={LogOut}
        title="Sign out?"
        message="Any booking that you have not finished, and any message waiting to send, is cleared from this device."
        error={
          hasNoWayIn
            ? 'Add an email or a mobile number first, or you cannot sign in again.'
            : undefined
        }
        confirmLabel="Sign out"
        cancelLabel="Stay"
        onConfirm={signOut}
        onCancel={() => setIsLeaving(false)}
      />
    </Page>
  );
}

function Identity({ user: { name, email, phone } }: { user: User }): ReactElement {
  return (
    <Card>
      <Row stacks gap="lg">
        <Avatar name={name} tone="red" size={64} />
        <Stack grow gap="xxs">
          <Text variant="section">{name}</Text>
          <Text variant="caption">
            {email ?? (phone ? formatPhone(phone) : 'No email or mobile number')}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

function emailStatus(user: User): string {
  if (addressToProve(user)) return 'Not confirmed';
  return user.email ? 'Confirmed' : 'Add';
}

function Details({ user }: { user: User }): ReactElement {
  const { name, phone, birthday } = user;
  const { navigate } = useNavigation();
  const offline = !useOnline();
  const hasSms = useIsOffered('sms');
  const [editing, setEditing] = useState<'name' | 'phone' | null>(null);
  const close = (): void => setEditing(null);

  return (
    <>
      <MenuGroup title="Your details">
        <LinkRow
          icon={UserIcon}
          title="Name"
          value={name}
          disabled={offline}
          onPress={() => setEditing('name')}
        />
        <LinkRow
          icon={Mail}
          title="Email"
          value={emailStatus(user)}
          onPress={() => navigate('Email')}
        />
        {hasSms && (
          <LinkRow
            icon={Smartphone}
            title="Mobile number"
            value={phone ? formatPhone(phone) : 'Add'}
            disabled={offline}
            onPress={() => setEditing('phone')}
          />
        )}
        <LinkRow
          icon={Cake}
          title="Birthday"
          value={birthday ? formatPlainDate(birthday) : 'Add'}
          onPress={() => navigate('Birthday')}
        />
        {user.email !== null && <RewardMailSwitch user={user} />}
      </MenuGroup>
      <Sheet visible={editing === 'name'} title="Your name" onClose={close}>
        <NameForm name={name} onSaved={close} />
      </Sheet>
      <Sheet
        visible={editing === 'phone'}
        title={phone ? 'Change your number' : 'Add your number'}
        onClose={close}
      >
        <ChangePhoneForm onChanged={close} />
      </Sheet>
    </>
  );
}
