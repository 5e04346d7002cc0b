import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import { askForAlerts, useAlertPermission } from '../../services/push/permission.ts';
import { createStoredStore } from '../../services/session/stored-store.ts';
import { Button, Card, LinkRow, ListRow, Row, showToast } from '../../ui/index.ts';

const IN_BROWSER = Platform.OS === 'web';

const OFFER = IN_BROWSER
  ? {
      title: 'Get alerts for your deliveries',
      caption: 'Leave this tab open, and hear of updates and messages while you do other things.',
    }
  : {
      title: 'Get reminders on this phone',
      caption: 'An hour before a scheduled pickup, and when your birthday points arrive.',
    };

const useOffer = createStoredStore({
  name: 'alerts-offer',
  scope: 'device',
  schema: z.object({ isAnswered: z.boolean() }),
  initial: { isAnswered: false },
});

function endOffer(): void {
  useOffer.setState({ isAnswered: true });
}

function turnOn(): void {
  endOffer();
  askForAlerts();
}

function openSettings(): void {
  if (IN_BROWSER) showToast({ message: 'Change this in your browser’s site settings.' });
  else void Linking.openSettings();
}

/** The system asks only once, so this first says what for, beside an order that gives it a point. */
export function AlertsOffer(): ReactElement | null {
  const { isAnswered } = useOffer();
  if (useAlertPermission() !== 'askable' || isAnswered) return null;
  return (
    <Card gap="md" testID="alerts-offer">
      <ListRow icon={Bell} {...OFFER} />
      <Row stacks>
        <Button grow label="Not now" variant="soft" onPress={endOffer} />
        <Button grow label="Turn on" variant="outline" onPress={turnOn} />
      </Row>
    </Card>
  );
}

export function AlertsRow(): ReactElement | null {
  const permission = useAlertPermission();
  if (!permission || permission === 'unsupported') return null;
  return (
    <LinkRow
      icon={Bell}
      title="Alerts"
      value={{ granted: 'On', askable: 'Off', denied: 'Blocked' }[permission]}
      onPress={permission === 'askable' ? turnOn : openSettings}
    />
  );
}
