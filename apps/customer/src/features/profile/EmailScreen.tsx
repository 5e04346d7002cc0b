import { addressToProve, OUTBOX_PAGE_PATH, type User } from '@hantar/core';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useMe } from '../../services/data/account.ts';
import { useIsDemo } from '../../services/data/meta.ts';
import { openWebPage } from '../../services/device/browser';
import { useOnline } from '../../services/server/connection.ts';
import { serverAddress } from '../../services/server/server-address';
import { Button, Card, EmptyState, Footer, Pill, Row, Sheet, Text } from '../../ui/index.ts';
import { ChangeEmailForm } from '../auth/ChangeEmailForm.tsx';
import { ProofNotice } from '../auth/ProofNotice.tsx';

export function EmailScreen(): ReactElement {
  const me = useMe();
  const online = useOnline();
  const isDemo = useIsDemo();
  const [isEditing, setIsEditing] = useState(false);
  const close = (): void => setIsEditing(false);
  const task = me.data?.email === null ? 'Add your email' : 'Change your email';

  return (
    <Page
      title="Email"
      gap="lg"
      offlineNote="Changes need a connection."
      footer={
        <Footer>
          <Button
            variant="outline"
            label={task}
            disabled={!online || !me.data}
            onPress={() => setIsEditing(true)}
          />
        </Footer>
      }
    >
      <QueryState query={me}>
        {(user) => (
          <>
            <Mailbox user={user} />
            <Sheet visible={isEditing} title={task} onClose={close}>
              <ChangeEmailForm user={user} onChanged={close} />
            </Sheet>
          </>
        )}
      </QueryState>
      {isDemo && (
        <Button
          variant="link"
          label="Read the demo’s mail"
          onPress={() => openWebPage(serverAddress() + OUTBOX_PAGE_PATH)}
        />
      )}
    </Page>
  );
}

function Mailbox({ user }: { user: User }): ReactElement {
  const waiting = addressToProve(user);
  if (user.email === null) {
    return (
      <EmptyState
        icon={Mail}
        title="No email yet"
        message="Add one to get receipts and reward news, and to sign in with it."
      />
    );
  }
  return (
    <>
      <Address email={user.email} isProved={user.isEmailProved} />
      {user.pendingEmail && <Address email={user.pendingEmail} isProved={false} />}
      {waiting && <ProofNotice key={waiting} email={waiting} />}
    </>
  );
}

function Address({ email, isProved }: { email: string; isProved: boolean }): ReactElement {
  return (
    <Card gap="sm">
      <Text variant="cardTitle">{email}</Text>
      <Row>
        {isProved ? (
          <Pill tone="green" label="Confirmed" />
        ) : (
          <Pill tone="amber" label="Not confirmed" />
        )}
      </Row>
    </Card>
  );
}
