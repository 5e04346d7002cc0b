import {
  api,
  countOf,
  KEPT_AFTER_DELETION,
  lostOnDeletion,
  type DeletionBlock,
} from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { deleteAccount, useMe } from '../../services/data/account.ts';
import { refresh } from '../../services/data/cache.ts';
import { useOnline } from '../../services/server/connection.ts';
import { messageOf } from '../../services/server/failures.ts';
import { useApi } from '../../services/data/queries.ts';
import { useSocketEvent } from '../../services/server/socket.ts';
import { Banner, Button, Card, Dialog, Field, Footer, Row, Stack, Text } from '../../ui/index.ts';
import { Terms } from '../../components/Terms.tsx';

const CONFIRMATION = 'DELETE';

const BLOCK_TITLES: Record<DeletionBlock['code'], string> = {
  order_unfinished: 'An order is still open',
  refund_pending: 'A refund is on its way',
};

function checkAgain(): void {
  refresh(api.me.deletionCheck);
}

export function DeleteAccountScreen(): ReactElement {
  const online = useOnline();
  const check = useApi(api.me.deletionCheck, {}, { staleTime: 0 });
  const [isConfirming, setIsConfirming] = useState(false);
  // Orders and refunds end with a notification. An unpaid order only goes stale.
  useSocketEvent('notification', checkAgain);
  useSocketEvent('stale', checkAgain);

  return (
    <Page
      title="Delete account"
      gap="lg"
      offlineNote="Deleting your account needs a connection."
      footer={
        <Footer>
          <Button
            variant="danger"
            label="Delete my account"
            disabled={!online || check.data?.block !== null}
            onPress={() => setIsConfirming(true)}
          />
        </Footer>
      }
    >
      <QueryState query={check}>
        {({ block }) => (
          <>
            {block && <BlockNotice block={block} />}
            <Text tone="strong">
              This signs you out everywhere and takes effect at once. It cannot be undone, so save
              any receipts that you need first.
            </Text>
            <Losses />
            <Terms title="What we keep" terms={KEPT_AFTER_DELETION} />
          </>
        )}
      </QueryState>
      {isConfirming && <ConfirmDialog onCancel={() => setIsConfirming(false)} />}
    </Page>
  );
}

function BlockNotice({
  block: { code, message, orderId },
}: {
  block: DeletionBlock;
}): ReactElement {
  const { navigate } = useNavigation();
  const action = orderId
    ? { label: 'View order', onPress: () => navigate('OrderDetail', { orderId }) }
    : undefined;
  return <Banner kind="warning" title={BLOCK_TITLES[code]} message={message} action={action} />;
}

function Losses(): ReactElement {
  const balance = useMe().data?.pointsBalance ?? 0;
  const losses = lostOnDeletion(balance > 0 ? countOf(balance, 'point') : 'tier');
  return (
    <Stack gap="sm">
      <Text variant="overline" heading>
        What goes
      </Text>
      <Card tone="red" gap="sm">
        {losses.map((loss) => (
          <Row key={loss} gap="sm" align="flex-start">
            <Text aria-hidden>•</Text>
            <Stack grow>
              <Text>{loss}</Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </Stack>
  );
}

function ConfirmDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const [typed, setTyped] = useState('');
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onError: checkAgain,
  });
  return (
    <Dialog
      visible
      danger
      icon={Trash}
      title="Delete your account?"
      message="Nothing can be brought back afterwards."
      confirmLabel="Delete for good"
      cancelLabel="Keep my account"
      confirmDisabled={typed.trim().toUpperCase() !== CONFIRMATION}
      busy={deletion.isPending}
      error={deletion.error ? messageOf(deletion.error) : undefined}
      onConfirm={() => deletion.mutate()}
      onCancel={onCancel}
    >
      <Field
        label={`Type ${CONFIRMATION} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Dialog>
  );
}
