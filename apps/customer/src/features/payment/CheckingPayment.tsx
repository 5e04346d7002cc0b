import { SECOND } from '@hantar/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { useOnline } from '../../services/server/connection.ts';
import { Button, Footer, Loading, Text } from '../../ui/index.ts';

const SLOW_AFTER_MS = 10 * SECOND;

/** Shown for as long as nobody can say whether money was taken. */
export function CheckingPayment({ onGiveUp }: { onGiveUp?: () => void }): ReactElement {
  const online = useOnline();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Page
      title="Checking payment"
      offlineNote="We will check once you are back."
      footer={
        onGiveUp && isSlow && online ? (
          <Footer>
            <Text variant="caption" align="center">
              It may still go through. If you pay again and both do, we refund one.
            </Text>
            <Button variant="outline" label="Choose a way to pay" onPress={onGiveUp} />
          </Footer>
        ) : undefined
      }
    >
      <Loading
        label={
          online ? 'We are waiting to hear from your bank.' : 'We cannot tell yet if it is paid.'
        }
      />
    </Page>
  );
}
