import { api, countOf, type Shipment } from '@hantar/core';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../app/routes.ts';
import { Page } from '../../../components/Page.tsx';
import { QueryState } from '../../../components/QueryState.tsx';
import { setCached } from '../../../services/data/cache.ts';
import { useApi, useApiMutation } from '../../../services/data/queries.ts';
import { messageOf } from '../../../services/server/failures.ts';
import { Button, Dialog, EmptyState } from '../../../ui/index.ts';
import { iconOf } from '../catalogue/reward-icons.ts';
import { SPENDING_CHANGES } from '../use-spending.ts';
import { ShippingForm } from './ShippingForm.tsx';

export function ShipmentScreen({ route }: ScreenProps<'Shipment'>): ReactElement {
  const query = useApi(
    api.rewards.shipment,
    { params: { id: route.params.shipmentId } },
    { gcTime: 0 },
  );
  if (query.data?.status === 'pending') return <Pending shipment={query.data} />;
  return (
    <Page title={query.data?.title ?? 'Merchandise'}>
      <QueryState query={query}>
        {({ rewardId, status, address, costPoints }) => (
          <EmptyState
            icon={iconOf(rewardId)}
            {...(status === 'sent'
              ? {
                  title: 'It has been sent',
                  message: `It went to ${address?.line ?? 'your address'}. Ask support if it does not arrive.`,
                }
              : { title: 'Cancelled', message: `Your ${countOf(costPoints, 'point')} are back.` })}
          />
        )}
      </QueryState>
    </Page>
  );
}

function Pending({ shipment }: { shipment: Shipment }): ReactElement {
  const { id, title, address, costPoints } = shipment;
  const params = { id };
  const [isCancelling, setCancelling] = useState(false);
  const save = useApiMutation(api.rewards.readdressShipment, {
    refreshes: [api.rewards.shipments],
  });
  const cancel = useApiMutation(api.rewards.cancelShipment, {
    refreshes: SPENDING_CHANGES,
    onSuccess: (cancelled) => setCached(api.rewards.shipment, { params }, cancelled),
  });
  return (
    <ShippingForm
      title={title}
      start={address ?? {}}
      submitLabel="Save address"
      onSubmit={(changed) => save.mutate({ params, body: { address: changed } })}
      isPending={save.isPending}
      isDone={save.isSuccess}
      error={save.error ? messageOf(save.error) : undefined}
    >
      <Button variant="danger" label="Cancel this reward" onPress={() => setCancelling(true)} />
      <Dialog
        visible={isCancelling}
        danger
        title="Cancel this reward?"
        message={`Your ${countOf(costPoints, 'point')} come back at once.`}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep it"
        busy={cancel.isPending}
        error={cancel.error ? messageOf(cancel.error) : undefined}
        onConfirm={() => cancel.mutate({ params })}
        onCancel={() => setCancelling(false)}
      />
    </ShippingForm>
  );
}
