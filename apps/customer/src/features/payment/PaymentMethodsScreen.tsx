import { api, cardName, type SavedCard } from '@hantar/core';
import { useMutation } from '@tanstack/react-query';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { call } from '../../services/server/api.ts';
import { refresh } from '../../services/data/cache.ts';
import { useOnline } from '../../services/server/connection.ts';
import { messageOf } from '../../services/server/failures.ts';
import { usePaymentSheet } from '../../services/payments/index.ts';
import { useApi, useApiMutation } from '../../services/data/queries.ts';
import {
  Banner,
  Button,
  Dialog,
  EmptyState,
  Footer,
  MenuGroup,
  LinkRow,
  RoundButton,
} from '../../ui/index.ts';

function expiryOf({ expiryMonth, expiryYear }: SavedCard): string {
  return `Expires ${String(expiryMonth).padStart(2, '0')}/${expiryYear}`;
}

export function PaymentMethodsScreen(): ReactElement {
  const online = useOnline();
  const sheet = usePaymentSheet();
  const cards = useApi(api.cards.list);
  const [removing, setRemoving] = useState<SavedCard>();
  const add = useMutation({
    async mutationFn() {
      const session = await call(api.cards.add);
      await sheet.present({ session, source: { kind: 'new_card' }, amountCents: null });
      refresh(api.cards.list);
    },
  });

  return (
    <Page
      title="Payment methods"
      footer={
        <Footer note="Only the card processor sees your number">
          <Button
            label="Add a card"
            icon={Plus}
            busy={add.isPending}
            disabled={!online}
            onPress={() => add.mutate()}
          />
        </Footer>
      }
    >
      {add.error && <Banner kind="error" message={messageOf(add.error)} />}
      <QueryState
        query={cards}
        empty={
          <EmptyState
            icon={CreditCard}
            title="No saved cards"
            message="Add one to pay without typing its number. Other ways to pay need no setting up."
          />
        }
      >
        {({ items }) => (
          <MenuGroup title="Saved cards">
            {items.map((card) => (
              <LinkRow
                key={card.id}
                icon={CreditCard}
                title={cardName(card)}
                caption={expiryOf(card)}
                trailing={
                  <RoundButton
                    variant="plain"
                    icon={Trash}
                    label={`Remove ${cardName(card)}`}
                    disabled={!online}
                    onPress={() => setRemoving(card)}
                  />
                }
              />
            ))}
          </MenuGroup>
        )}
      </QueryState>
      {removing && <RemoveCardDialog card={removing} onClose={() => setRemoving(undefined)} />}
      {sheet.element}
    </Page>
  );
}

function RemoveCardDialog({
  card,
  onClose,
}: {
  card: SavedCard;
  onClose: () => void;
}): ReactElement {
  const remove = useApiMutation(api.cards.remove, {
    refreshes: [api.cards.list],
    onSuccess: onClose,
  });
  return (
    <Dialog
      visible
      danger
      icon={Trash}
      title={`Remove ${cardName(card)}?`}
      message="Refunds of what you paid with it still reach it."
      confirmLabel="Remove card"
      cancelLabel="Keep card"
      busy={remove.isPending}
      error={remove.error ? messageOf(remove.error) : undefined}
      onConfirm={() => remove.mutate({ params: { id: card.id } })}
      onCancel={onClose}
    />
  );
}
