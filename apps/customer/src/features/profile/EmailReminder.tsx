import { addressToProve } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useMe } from '../../services/data/account.ts';
import { LinkRow, MenuGroup } from '../../ui/index.ts';

/** Shows an unconfirmed address where its user will see a slip, and warns an account with no way in. */
export function EmailReminder(): ReactElement | null {
  const { navigate } = useNavigation();
  const user = useMe().data;
  if (!user) return null;
  const waiting = addressToProve(user);
  if (!waiting && (user.email ?? user.phone)) return null;
  return (
    <MenuGroup>
      <LinkRow
        icon={Mail}
        title={waiting ? 'Is this your email?' : 'Add your email'}
        caption={
          waiting ? `${waiting} is not confirmed yet.` : 'Without one, you cannot sign in again.'
        }
        onPress={() => navigate('Email')}
      />
    </MenuGroup>
  );
}
