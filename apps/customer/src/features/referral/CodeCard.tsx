import { formatCode, inviteLink } from '@hantar/core';
import Copy from 'lucide-react-native/icons/copy';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { copyText } from '../../services/device/clipboard.ts';
import { space } from '../../theme/index.ts';
import {
  Button,
  Card,
  haptic,
  QrCode,
  RoundButton,
  Row,
  Sheet,
  showToast,
  Stack,
  Text,
} from '../../ui/index.ts';
import { usePublicUrl } from './use-share.ts';

async function copy(what: 'Code' | 'Link', text: string): Promise<void> {
  haptic('light');
  const isCopied = await copyText(text);
  showToast({ message: isCopied ? `${what} copied.` : 'That could not be copied.' });
}

/** The customer's code, to copy or to show as a QR code. */
export function CodeCard({ code }: { code: string }): ReactElement {
  const link = inviteLink(usePublicUrl(), code);
  const [showsQr, setShowsQr] = useState(false);

  return (
    <Card variant="dashed" padding="sm">
      <Row gap="none">
        <Stack grow style={styles.code}>
          <Text variant="code" selectable testID="referral-code">
            {formatCode(code)}
          </Text>
        </Stack>
        <RoundButton
          variant="plain"
          icon={Copy}
          label="Copy code"
          onPress={() => void copy('Code', code)}
        />
        <RoundButton
          variant="plain"
          icon={QrCodeIcon}
          label="Show QR code"
          onPress={() => setShowsQr(true)}
        />
      </Row>
      <Sheet
        visible={showsQr}
        title="Scan to join"
        onClose={() => setShowsQr(false)}
        footer={
          <Button
            variant="outline"
            icon={Copy}
            label="Copy link"
            onPress={() => void copy('Link', link)}
          />
        }
      >
        <QrCode value={link} label="QR code of your invitation link" />
        <Text variant="code" align="center">
          {formatCode(code)}
        </Text>
        <Text variant="caption" align="center" selectable>
          {link}
        </Text>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { paddingLeft: space.sm } });
