import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Dialog } from '../ui/index.ts';

/** Asks before its screen is left with changes that are not saved. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setExit(data.action));

  function discard(): void {
    setExit(undefined);
    if (exit) navigation.dispatch(exit);
  }

  return (
    <Dialog
      visible={exit !== undefined}
      danger
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discard}
      onCancel={() => setExit(undefined)}
    />
  );
}
