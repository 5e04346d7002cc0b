import { api, formatCountdown, formatMoney, type Order, type PayNowQr } from '@hantar/core';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { call } from '../../services/server/api.ts';
import { messageOf } from '../../services/server/failures.ts';
import { payWithTestBank } from '../../services/payments/index.ts';
import { savePicture } from '../../services/device/save-picture';
import {
  Button,
  Card,
  Divider,
  Pill,
  QrCode,
  Row,
  showToast,
  Stack,
  Text,
} from '../../ui/index.ts';

const onError = (error: Error): void => showToast({ message: messageOf(error) });

const AFTER_SAVING = {
  photos: { message: 'Saved to your photos. Open it from your bank app.' },
  downloads: { message: 'Downloaded. Open it from your bank app.' },
  refused: {
    message: 'Allow Hantar to add photos, or take a screenshot of the QR.',
    action: { label: 'Settings', onPress: () => void Linking.openSettings() },
  },
};

interface PayNowCardProps {
  qr: PayNowQr;
  amountCents: number;
  leftMs: number;
}

export function PayNowCard({ qr, amountCents, leftMs }: PayNowCardProps): ReactElement {
  const { payload, payee, reference, testBankUrl } = qr;
  const testBank = useMutation({
    mutationFn: () => payWithTestBank(payload),
    onError,
  });
  return (
    <Card gap="md">
      <Row justify="center">
        <Pill dot tone="amber" label={`Waiting for payment · ${formatCountdown(leftMs)}`} />
      </Row>
      <QrCode value={payload} label="PayNow QR code" size={196} />
      <Stack gap="none" align="center">
        <Text variant="price" align="center">
          {formatMoney(amountCents)} to {payee}
        </Text>
        <Text variant="caption" align="center" selectable>
          Reference {reference}
        </Text>
      </Stack>
      <Divider />
      <Text variant="caption" align="center">
        Paying on this phone? Save the QR, then open it from your bank app’s scanner. This screen
        moves on once you have paid.
      </Text>
      {testBankUrl ? (
        <Button
          label="Demo: pay from a test bank app"
          variant="soft"
          busy={testBank.isPending}
          onPress={() => testBank.mutate()}
        />
      ) : null}
    </Card>
  );
}

export function SaveQrButton({ order }: { order: Order }): ReactElement {
  const save = useMutation({
    async mutationFn() {
      const { pngBase64 } = await call(api.payments.qrImage, { params: { id: order.id } });
      return savePicture(`paynow-${order.reference}.png`, pngBase64);
    },
    onSuccess: (savedTo) => showToast(AFTER_SAVING[savedTo]),
    onError,
  });
  return (
    <Button label="Save QR" icon={Download} busy={save.isPending} onPress={() => save.mutate()} />
  );
}
