import { formatPhone, parseMobile } from '@hantar/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StopBadge } from '../../components/StopBadge.tsx';
import { Button, Card, ListRow, Text } from '../../ui/index.ts';
import type { Recipient } from './use-recipients.ts';

interface RecipientCardProps {
  recipient: Recipient;
  onSend: () => void;
}

export function RecipientCard({ recipient, onSend }: RecipientCardProps): ReactElement {
  const { stop, contactName, contactPhone, message, isShared } = recipient;
  return (
    <Card padding="md" gap="sm" testID="recipient">
      <ListRow
        leading={<StopBadge seq={stop.seq} status={stop.status} />}
        title={contactName}
        caption={formatPhone(contactPhone) + (parseMobile(contactPhone) ? '' : ' · landline')}
        trailing={
          <Button
            small
            variant={isShared ? 'soft' : 'outline'}
            icon={isShared ? Check : undefined}
            label={isShared ? 'Shared' : 'Send'}
            aria-label={
              isShared ? `Shared with ${contactName}. Send again` : `Send to ${contactName}`
            }
            onPress={onSend}
          />
        }
      />
      <Text variant="caption" numberOfLines={2}>
        {message}
      </Text>
    </Card>
  );
}
