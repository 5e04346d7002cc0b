import { api, type Address } from '@hantar/core';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useOnline } from '../../../services/server/connection.ts';
import { messageOf } from '../../../services/server/failures.ts';
import { useApiMutation } from '../../../services/data/queries.ts';
import { Button, Dialog } from '../../../ui/index.ts';

interface DeleteAddressButtonProps {
  address: Address;
  onDeleted: () => void;
}

export function DeleteAddressButton({
  address: { id, label },
  onDeleted,
}: DeleteAddressButtonProps): ReactElement {
  const online = useOnline();
  const [isAsking, setIsAsking] = useState(false);
  const remove = useApiMutation(api.addresses.remove, {
    refreshes: [api.addresses.list],
    onSuccess: onDeleted,
  });
  return (
    <>
      <Button
        variant="link"
        label="Delete this address"
        disabled={!online}
        onPress={() => setIsAsking(true)}
      />
      <Dialog
        visible={isAsking && !remove.isSuccess}
        danger
        icon={Trash}
        title={`Delete “${label}”?`}
        message="Orders that used it do not change."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        busy={remove.isPending}
        error={remove.error ? messageOf(remove.error) : undefined}
        onConfirm={() => remove.mutate({ params: { id } })}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
