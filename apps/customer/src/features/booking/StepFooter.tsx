import type { ReactElement } from 'react';
import { useOnline } from '../../services/connection.ts';
import { Button, Footer, Text } from '../../ui/index.ts';

interface StepFooterProps {
  label: string;
  onPress: () => void;
  /** Why the customer cannot go on yet. It disables the button, as being offline does. */
  obstacle?: string | null;
  /** Disables the button, for a reason that the page already shows. */
  disabled?: boolean;
  note?: string;
}

export function StepFooter({ obstacle, disabled, note, ...button }: StepFooterProps): ReactElement {
  const reason = useOnline() ? obstacle : 'Go online to continue.';
  return (
    <Footer note={reason ? undefined : note}>
      <Button {...button} disabled={disabled || Boolean(reason)} />
      {reason ? (
        <Text variant="small" align="center">
          {reason}
        </Text>
      ) : null}
    </Footer>
  );
}
