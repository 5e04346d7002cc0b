import { api, receiptWording, type ReceiptWording } from '@hantar/core';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/routes.ts';
import { DemoLabel } from '../../../components/DemoLabel.tsx';
import { Page } from '../../../components/Page.tsx';
import { QueryState } from '../../../components/QueryState.tsx';
import { useApi } from '../../../services/data/queries.ts';
import { printPage } from '../../../services/device/printing';
import { Button, EmptyState, Footer, Row, showToast } from '../../../ui/index.ts';
import { printedPage } from './printed-page.ts';
import { ReceiptPaper } from './ReceiptPaper.tsx';

function print(receipts: ReceiptWording[]): void {
  printPage(printedPage(receipts)).catch(() =>
    showToast({ message: 'This device could not open its print dialog.' }),
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactElement {
  const { orderId: id, number } = route.params;
  const query = useApi(api.payments.receipts, { params: { id } });
  const receipts = query.data?.items
    .filter((receipt) => !number || receipt.number === number)
    .map(receiptWording);

  return (
    <Page
      title={receipts && receipts.length > 1 ? `${receipts.length} receipts` : 'Receipt'}
      footer={
        receipts?.[0] && (
          <Footer>
            <Button label="Print or save as PDF" icon={Printer} onPress={() => print(receipts)} />
          </Footer>
        )
      }
    >
      <QueryState
        query={{ ...query, data: receipts }}
        empty={
          <EmptyState
            icon={ReceiptText}
            title="No receipt"
            message="An order gets one when it is paid."
          />
        }
      >
        {(loaded) => loaded.map((receipt) => <ReceiptPaper key={receipt.title} {...receipt} />)}
      </QueryState>
      <Row justify="center">
        <DemoLabel />
      </Row>
    </Page>
  );
}
