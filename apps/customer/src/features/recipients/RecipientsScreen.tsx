import { api, countOf, formatPhone, type Order, type RecipientLinks } from '@hantar/core';
import Copy from 'lucide-react-native/icons/copy';
import PackageX from 'lucide-react-native/icons/package-x';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { setCached } from '../../services/data/cache.ts';
import { useOrder } from '../../services/data/orders.ts';
import { useApi, useApiMutation } from '../../services/data/queries.ts';
import { copyText } from '../../services/device/clipboard.ts';
import { Button, EmptyState, Footer, Row, Segments, showToast, Text } from '../../ui/index.ts';
import { CHANNELS, handOver, useChannel } from './channels.ts';
import { RecipientCard } from './RecipientCard.tsx';
import { useRecipients, type Recipient } from './use-recipients.ts';

const TITLE = 'Tell recipients';

/** The links are fetched before any tap, since a browser opens another app only in answer to one. */
export function RecipientsScreen({ route }: ScreenProps<'Recipients'>): ReactElement {
  const { orderId: id } = route.params;
  const order = useOrder(id);
  const links = useApi(api.tracking.links, { params: { id } }, { staleTime: 0 });
  if (order.data && links.data) return <Recipients order={order.data} links={links.data} />;
  return (
    <Page title={TITLE}>
      <QueryState<unknown> query={order.data ? links : order}>{() => null}</QueryState>
    </Page>
  );
}

function useMarkShared(id: string): (recipient: Recipient) => void {
  const { mutate } = useApiMutation(api.tracking.markShared, {
    // The other app has just sent this one to the background, and repeating the call is harmless.
    networkMode: 'online',
    retry: 2,
    scope: { id },
    onSuccess: (links) => setCached(api.tracking.links, { params: { id } }, links),
    onError: () => showToast({ message: 'We could not note that as shared.' }),
  });
  return ({ stop, contactPhone }) =>
    mutate({ params: { id }, body: { stopId: stop.id, contactPhone } });
}

function Recipients({ order, links }: { order: Order; links: RecipientLinks }): ReactElement {
  const recipients = useRecipients(order, links);
  const markShared = useMarkShared(order.id);
  const { channel } = useChannel();
  const goBack = useGoBack();
  const waiting = recipients.filter(({ isShared }) => !isShared);
  const [next] = waiting;

  async function send(recipient: Recipient): Promise<void> {
    if (await handOver(channel, recipient)) markShared(recipient);
  }

  async function copyAll(): Promise<void> {
    const texts = recipients.map(
      (it) => `${it.contactName}, ${formatPhone(it.contactPhone)}\n${it.message}`,
    );
    const isCopied = await copyText(texts.join('\n\n'));
    const copied = `${countOf(texts.length, 'message')} copied`;
    showToast({ message: isCopied ? copied : 'This device could not copy them.' });
  }

  if (recipients.length === 0) {
    return (
      <Page title={TITLE}>
        <EmptyState
          icon={PackageX}
          title="Nothing is on its way"
          message="Any link that you have shared now says so."
        />
      </Page>
    );
  }

  return (
    <Page
      title={TITLE}
      caption={`${recipients.length - waiting.length} of ${recipients.length} shared`}
      gap="md"
      offlineNote="The times may be out of date."
      footer={
        <Footer>
          <Row stacks>
            <Button
              grow
              variant="outline"
              icon={Copy}
              label="Copy all"
              onPress={() => void copyAll()}
            />
            {next ? (
              <Button grow icon={Send} label="Send next" onPress={() => void send(next)} />
            ) : (
              <Button grow label="Done" onPress={goBack} />
            )}
          </Row>
        </Footer>
      }
    >
      <Segments
        label="Send with"
        options={CHANNELS}
        value={channel}
        onChange={(chosen) => useChannel.setState({ channel: chosen })}
      />
      <Text variant="caption">
        Each message opens in your own app, ready to send. Its link shows that one drop-off, and
        never the price or anyone else’s details.
      </Text>
      {recipients.map((recipient) => (
        <RecipientCard
          key={recipient.key}
          recipient={recipient}
          onSend={() => void send(recipient)}
        />
      ))}
    </Page>
  );
}
