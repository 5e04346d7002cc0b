import { api } from '@hantar/core';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/routes.ts';
import { DemoLabel } from '../../../components/DemoLabel.tsx';
import { Page } from '../../../components/Page.tsx';
import { QueryState } from '../../../components/QueryState.tsx';
import { useMe } from '../../../services/data/account.ts';
import { useOrder } from '../../../services/data/orders.ts';
import { printPage } from '../../../services/device/printing';
import { useApi } from '../../../services/data/queries.ts';
import { Button, Footer, Row, showToast } from '../../../ui/index.ts';
import { printedPage } from './printed-page.ts';
import { ReceiptPaper } from './ReceiptPaper.tsx';
import { receiptWording, type ReceiptWording } from './wording.ts';

function print(wording: ReceiptWording): void {
  printPage(printedPage(wording)).catch(() =>
    showToast({ message: 'This device could not open its print dialog.' }),
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactElement {
  const order = useOrder(route.params.orderId);
  const receipt = useApi(api.payments.receipt, { params: { id: route.params.orderId } });
  const customerName = useMe().data?.name;
  const wording =
    order.data && receipt.data && receiptWording(order.data, receipt.data, customerName);
  const { error, refetch } = order.error ? order : receipt;

  return (
    <Page
      title="Receipt"
      footer={
        wording && (
          <Footer>
            <Button label="Print or save as PDF" icon={Printer} onPress={() => print(wording)} />
          </Footer>
        )
      }
    >
      <QueryState query={{ data: wording, error, refetch }}>
        {(loaded) => <ReceiptPaper {...loaded} />}
      </QueryState>
      <Row justify="center">
        <DemoLabel />
      </Row>
    </Page>
  );
}
