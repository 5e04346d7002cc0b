import { formatCode, hasEnded, isUnderWay, SUPPORT_THREAD, type Order } from '@hantar/core';
import Flag from 'lucide-react-native/icons/flag';
import type { ComponentProps, ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useIsDemo } from '../../services/data/meta.ts';
import { useOrder } from '../../services/data/orders.ts';
import { Banner, Footer, RoundButton } from '../../ui/index.ts';
import { Composer } from './Composer.tsx';
import { Thread } from './Thread.tsx';

const FRAME = {
  scroll: false,
  gap: 'xs',
  offlineNote: 'Your messages will send when you are back online.',
} satisfies ComponentProps<typeof Page>;

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactElement {
  const { threadId, orderId } = route.params;
  if (threadId === SUPPORT_THREAD) {
    return (
      <SupportChat
        orderId={orderId}
        onDetach={() => navigation.setParams({ orderId: undefined })}
      />
    );
  }
  return (
    <DriverChat
      key={threadId}
      orderId={threadId}
      onReport={() => navigation.push('Chat', { threadId: SUPPORT_THREAD, orderId: threadId })}
    />
  );
}

function SupportChat({
  orderId,
  onDetach,
}: {
  orderId?: string;
  onDetach: () => void;
}): ReactElement {
  return (
    <Page
      {...FRAME}
      title="Support"
      caption={useIsDemo() ? 'A stand-in answers in the demo' : undefined}
      footer={
        <Footer>
          {orderId && <ReportedOrder id={orderId} onDetach={onDetach} />}
          <Composer threadId={SUPPORT_THREAD} orderId={orderId} onSent={onDetach} />
        </Footer>
      }
    >
      <Thread id={SUPPORT_THREAD} open hint="Ask about an order, a payment or your rewards." />
    </Page>
  );
}

function ReportedOrder({ id, onDetach }: { id: string; onDetach: () => void }): ReactElement {
  const reference = useOrder(id).data?.reference;
  return (
    <Banner
      kind="info"
      icon={Flag}
      title={reference ? `Reporting order ${formatCode(reference)}` : 'Reporting an order'}
      message="Say what happened. Support can read its messages."
      action={{ label: 'Cancel', onPress: onDetach }}
    />
  );
}

function DriverChat({
  orderId,
  onReport,
}: {
  orderId: string;
  onReport: () => void;
}): ReactElement {
  const query = useOrder(orderId);
  const order = query.data;
  if (!order) {
    return (
      <Page title="Chat">
        <QueryState query={query}>{() => null}</QueryState>
      </Page>
    );
  }

  const open = isUnderWay(order.status);
  const reference = `Order ${formatCode(order.reference)}`;
  return (
    <Page
      {...FRAME}
      title={order.driver?.name ?? 'Your driver'}
      caption={order.driver ? `${order.driver.plate} · ${reference}` : reference}
      actions={<RoundButton icon={Flag} label="Report to support" onPress={onReport} />}
      footer={
        <Footer>
          {open ? <Composer threadId={order.id} /> : <Closed order={order} onReport={onReport} />}
        </Footer>
      }
    >
      <Thread
        id={order.id}
        open={open}
        hint={open ? 'Tell your driver about a gate, a lift or where to park.' : undefined}
      />
    </Page>
  );
}

function Closed({ order, onReport }: { order: Order; onReport: () => void }): ReactElement {
  if (!hasEnded(order.status)) {
    return <Banner kind="info" message="You can write once a driver takes this order." />;
  }
  return (
    <Banner
      kind="info"
      message="This chat closed when the order ended."
      action={{ label: 'Ask support', onPress: onReport }}
    />
  );
}
