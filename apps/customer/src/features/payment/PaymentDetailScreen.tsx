import {
  api,
  formatCode,
  formatDateTime,
  formatTotal,
  paymentName,
  SUPPORT_THREAD,
  WHY_UNWANTED,
  type ReplyOf,
} from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useApi } from '../../services/data/queries.ts';
import { Card, Divider, LinkRow, MenuGroup, SummaryLine, Text } from '../../ui/index.ts';
import { RefundBanner } from './RefundNotice.tsx';

/** One payment and its refunds. Money that paid for no order is shown nowhere else. */
export function PaymentDetailScreen({ route }: ScreenProps<'PaymentDetail'>): ReactElement {
  const payment = useApi(api.payments.get, { params: { id: route.params.paymentId } });
  return (
    <Page title="Your payment">
      <QueryState query={payment}>{(loaded) => <PaymentDetail payment={loaded} />}</QueryState>
    </Page>
  );
}

function PaymentDetail({ payment }: { payment: ReplyOf<typeof api.payments.get> }): ReactElement {
  const navigation = useNavigation();
  const { orderId, orderReference, createdAt, amountCents, status, refunds } = payment;
  const why = refunds[0] && WHY_UNWANTED[refunds[0].reason];
  const hasArrived = status === 'succeeded' || status === 'refunded';
  return (
    <>
      {why ? <Text tone="secondary">This payment {why}.</Text> : null}
      {refunds.map((refund) => (
        <RefundBanner key={refund.id} refund={refund} payment={payment} />
      ))}
      <Card gap="sm">
        <SummaryLine label="Order" value={formatCode(orderReference)} />
        <SummaryLine label="Started" value={formatDateTime(createdAt)} />
        <SummaryLine label="Method" value={paymentName(payment)} />
        <Divider />
        <SummaryLine
          total
          label={hasArrived ? 'Received' : 'Not received'}
          value={formatTotal(amountCents)}
        />
      </Card>
      <MenuGroup>
        {hasArrived && (
          <LinkRow
            icon={ReceiptText}
            title="Receipts"
            onPress={() => navigation.navigate('Receipt', { orderId })}
          />
        )}
        <LinkRow
          icon={MessageCircle}
          title="Ask support"
          onPress={() => navigation.navigate('Chat', { threadId: SUPPORT_THREAD })}
        />
      </MenuGroup>
    </>
  );
}
