import { api } from '@hantar/core';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/routes.ts';
import { DemoLabel } from '../../../components/DemoLabel.tsx';
import { Page } from '../../../components/Page.tsx';
import { QueryState } from '../../../components/QueryState.tsx';
import { useOrder } from '../../../services/orders.ts';
import { printPage } from '../../../services/printing';
import { useApi } from '../../../services/queries.ts';
import { Button, Card, Footer, showToast, SummaryLine, Text } from '../../../ui/index.ts';
import { printedPage } from './printed-page.ts';
import { receiptSections } from './sections.ts';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactElement {
  const order = useOrder(route.params.orderId);
  const receipt = useApi(api.payments.receipt, { params: { id: route.params.orderId } });
  const sections = order.data && receipt.data && receiptSections(order.data, receipt.data);
  const { error, refetch } = order.error ? order : receipt;

  function print(): void {
    printPage(printedPage(`Receipt ${receipt.data?.number}`, sections ?? [])).catch(() =>
      showToast({ message: 'This device could not open its print dialog.' }),
    );
  }

  return (
    <Page
      title="Receipt"
      gap="md"
      actions={<DemoLabel />}
      footer={
        sections && (
          <Footer>
            <Button label="Print or save as PDF" icon={Printer} onPress={print} />
          </Footer>
        )
      }
    >
      <QueryState query={{ data: sections, error, refetch }}>
        {(loaded) =>
          loaded.map(({ title, lines }) => (
            <Card key={title} gap="sm">
              <Text variant="overline" heading>
                {title}
              </Text>
              {lines.map((line, index) => (
                <SummaryLine key={index} {...line} />
              ))}
            </Card>
          ))
        }
      </QueryState>
    </Page>
  );
}
