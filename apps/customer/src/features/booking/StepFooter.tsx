import type { ReactElement, ReactNode } from 'react';
import { useOnline } from '../../services/server/connection.ts';
import { Button, Footer, hideToast, Text } from '../../ui/index.ts';

interface StepFooterProps {
  label: string;
  onPress: () => void;
  /** Why the customer cannot go on yet. It disables the button, as being offline does. */
  obstacle?: string | null;
  /** Disables the button, for a reason that the page already shows. */
  disabled?: boolean;
  busy?: boolean;
  note?: string;
  /** Goes above the button. */
  children?: ReactNode;
}

export function StepFooter({
  label,
  onPress,
  obstacle,
  disabled,
  busy,
  note,
  children,
}: StepFooterProps): ReactElement {
  const reason = useOnline() ? obstacle : 'Go online to continue.';

  // An offer to undo belongs to this step. On a later one it would change what is out of sight.
  function goOn(): void {
    hideToast();
    onPress();
  }

  return (
    <Footer note={reason ? undefined : note}>
      {children}
      <Button label={label} onPress={goOn} busy={busy} disabled={disabled || Boolean(reason)} />
      {reason ? (
        <Text variant="small" align="center">
          {reason}
        </Text>
      ) : null}
    </Footer>
  );
}
