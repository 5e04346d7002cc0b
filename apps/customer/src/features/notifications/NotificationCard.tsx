import { formatDay, formatTime, type Notification } from '@hantar/core';
import Bell from 'lucide-react-native/icons/bell';
import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../theme/index.ts';
import { Card, IconBadge, Row, Stack, Text, type IconComponent } from '../../ui/index.ts';

/** By the first part of the link. */
const ICONS: Record<string, IconComponent> = {
  chat: MessageCircle,
  orders: Package,
  rewards: Gift,
  track: Package,
};

interface NotificationCardProps {
  notification: Notification;
  now: number;
  onPress: () => void;
}

export function NotificationCard({
  notification,
  now,
  onPress,
}: NotificationCardProps): ReactElement {
  const styles = useStyles();
  const { title, body, link, read, createdAt } = notification;
  const time = `${formatDay(createdAt, now)}, ${formatTime(createdAt)}`;
  return (
    <Card
      padding="md"
      variant={read ? 'plain' : 'inset'}
      label={`${read ? '' : 'Unread. '}${title}. ${body} ${time}`}
      onPress={onPress}
      style={styles.card}
    >
      <Row align="flex-start">
        <IconBadge
          round
          size={32}
          icon={ICONS[link.split('/')[1] ?? ''] ?? Bell}
          tone={read ? 'neutral' : 'red'}
          filled={!read}
        />
        <Stack grow gap="xxs">
          <Row justify="space-between">
            <Text variant="control">{title}</Text>
            {!read && <View style={styles.dot} />}
          </Row>
          <Text variant="caption" tone="strong" numberOfLines={3}>
            {body}
          </Text>
          <Text variant="small" tone="strong">
            {time}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { marginBottom: space.sm },
  dot: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.red.text },
}));
