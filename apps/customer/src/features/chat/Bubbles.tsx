import { formatCode, formatTime, SUPPORT_THREAD, type Message } from '@hantar/core';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../services/server/connection.ts';
import { useOrder } from '../../services/data/orders.ts';
import { iconSize, makeStyles, radius, space, useTheme } from '../../theme/index.ts';
import { Button, Icon, Row, Stack, Text, type IconComponent } from '../../ui/index.ts';
import { removeUnsent, sendAgain, type Unsent } from './outbox.ts';

const SENDERS = { customer: 'You', driver: 'Driver', support: 'Support' };

interface BubbleProps {
  message: Message | Unsent;
  from: Message['senderRole'];
  author?: string | null;
  status: string;
  icon?: IconComponent;
  failed?: boolean;
  children?: ReactNode;
}

function Bubble({
  message,
  from,
  author,
  status,
  icon,
  failed,
  children,
}: BubbleProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOwn = from === 'customer';
  const tone = failed ? 'red' : 'secondary';
  return (
    <Stack
      role="article"
      aria-label={SENDERS[from]}
      gap="xs"
      align={isOwn ? 'flex-end' : 'flex-start'}
      style={styles.message}
    >
      {message.threadId === SUPPORT_THREAD && message.orderId && (
        <About orderId={message.orderId} />
      )}
      {author ? <Text variant="smallStrong">{author}</Text> : null}
      <View style={[styles.bubble, isOwn ? styles.own : styles.theirs]}>
        <Text selectable color={isOwn ? colors.red.onFill : colors.text} style={styles.body}>
          {message.body}
        </Text>
      </View>
      <Row gap="xs">
        <Text variant="small" tone={tone}>
          {status}
        </Text>
        {icon && <Icon icon={icon} size={iconSize.tiny} tone={tone} />}
      </Row>
      {children}
    </Stack>
  );
}

function About({ orderId }: { orderId: string }): ReactElement {
  const reference = useOrder(orderId).data?.reference;
  return (
    <Text variant="small">About {reference ? `order ${formatCode(reference)}` : 'an order'}</Text>
  );
}

export function SentBubble({
  message,
  author,
}: {
  message: Message;
  author: string | null;
}): ReactElement {
  const { senderRole: from, sentAt, read } = message;
  const time = formatTime(sentAt);
  if (from !== 'customer')
    return <Bubble message={message} from={from} author={author} status={time} />;
  return (
    <Bubble
      message={message}
      from={from}
      status={`${time} · ${read ? 'Read' : 'Sent'}`}
      icon={read ? CheckCheck : Check}
    />
  );
}

export function UnsentBubble({ message, open }: { message: Unsent; open: boolean }): ReactElement {
  const online = useOnline();
  if (message.refusal === undefined) {
    const status = online ? 'Sending' : 'Waiting to send';
    return <Bubble message={message} from="customer" status={status} icon={Clock} />;
  }
  return (
    <Bubble
      failed
      message={message}
      from="customer"
      status={`Not sent. ${message.refusal}`}
      icon={CircleAlert}
    >
      <Row wrap gap="lg">
        {open && <Button variant="link" label="Try again" onPress={() => sendAgain(message)} />}
        <Button variant="link" label="Remove" onPress={() => removeUnsent(message.clientId)} />
      </Row>
    </Bubble>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  message: { paddingBottom: space.md },
  bubble: {
    maxWidth: '75%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
  },
  own: { borderBottomRightRadius: space.xs, backgroundColor: colors.red.fill },
  theirs: { borderBottomLeftRadius: space.xs, backgroundColor: colors.neutral.tint },
  body: { maxWidth: '100%' },
}));
