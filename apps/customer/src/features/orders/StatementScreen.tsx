import {
  api,
  formatDate,
  formatMoney,
  formatTotal,
  inSingapore,
  receiptSubject,
  type Statement,
} from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { ShowMore } from '../../components/ShowMore.tsx';
import { useApi, usePagedApi } from '../../services/data/queries.ts';
import { saveCsv } from '../../services/device/save-csv';
import { call } from '../../services/server/api.ts';
import { serverNow } from '../../services/server/clock.ts';
import { useOnline } from '../../services/server/connection.ts';
import { messageOf } from '../../services/server/failures.ts';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  Footer,
  LinkRow,
  MenuGroup,
  RoundButton,
  Row,
  showToast,
  SummaryLine,
  Text,
} from '../../ui/index.ts';

export function StatementScreen(): ReactElement {
  const online = useOnline();
  const [monthsBack, setMonthsBack] = useState(0);
  const shown = inSingapore(serverNow()).subtract(monthsBack, 'month');
  const month = shown.format('YYYY-MM');
  const statement = useApi(api.bookkeeping.statement, { params: { month } });
  const saving = useMutation({
    async mutationFn() {
      const { text } = await call(api.bookkeeping.csv, { params: { month } });
      await saveCsv(`hantar-${month}.csv`, text);
    },
    onError: (error) => showToast({ message: messageOf(error) }),
  });

  return (
    <Page
      title="Monthly total"
      footer={
        <Footer>
          <Button
            label="Export as CSV"
            icon={Download}
            busy={saving.isPending}
            disabled={!online || !statement.data?.receipts}
            onPress={() => saving.mutate()}
          />
        </Footer>
      }
    >
      <Row justify="space-between">
        <RoundButton
          icon={ChevronLeft}
          label="Earlier month"
          onPress={() => setMonthsBack(monthsBack + 1)}
        />
        <Text variant="section" heading align="center">
          {shown.format('MMMM YYYY')}
        </Text>
        <RoundButton
          icon={ChevronRight}
          label="Later month"
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </Row>
      <QueryState query={statement}>
        {(totals) =>
          totals.receipts > 0 ? (
            <>
              <Totals {...totals} />
              <Receipts month={month} />
            </>
          ) : (
            <EmptyState
              icon={ReceiptText}
              title="No receipts in this month"
              message="Each payment and refund is listed in the month that it was made."
            />
          )
        }
      </QueryState>
    </Page>
  );
}

function Totals({ paidCents, refundedCents, totalCents, gstCents }: Statement): ReactElement {
  return (
    <Card gap="sm">
      <SummaryLine label="Payments" value={formatMoney(paidCents)} />
      <SummaryLine label="Refunds" value={formatMoney(-refundedCents)} />
      <Divider />
      <SummaryLine total label="Total" value={formatTotal(totalCents)} testID="month-total" />
      {gstCents !== 0 && <SummaryLine label="Includes GST" value={formatMoney(gstCents)} />}
    </Card>
  );
}

function Receipts({ month }: { month: string }): ReactElement {
  const navigation = useNavigation();
  const receipts = usePagedApi(api.bookkeeping.receipts, { params: { month }, query: {} });
  return (
    <QueryState query={receipts}>
      {(items) => (
        <>
          <MenuGroup title="Receipts">
            {items.map(({ number, orderId, issuedAt, amountCents, ...receipt }) => (
              <LinkRow
                key={number}
                title={receiptSubject(receipt)}
                caption={[formatDate(issuedAt, issuedAt), number, receipt.billing.reference]
                  .filter(Boolean)
                  .join(' · ')}
                value={formatMoney(amountCents)}
                onPress={() => navigation.navigate('Receipt', { orderId, number })}
              />
            ))}
          </MenuGroup>
          <ShowMore list={receipts} />
        </>
      )}
    </QueryState>
  );
}
