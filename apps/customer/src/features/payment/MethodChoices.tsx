import { cardName, METHOD_NAMES, type Payment, type SavedCard } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import type { Wallet } from '../../services/payments/index.ts';
import { Button, ChoiceGroup, ChoiceRow, Icon, Text } from '../../ui/index.ts';
import type { Choice } from './use-checkout.ts';
import { WalletMark } from './WalletMark.tsx';

interface Option {
  key: string;
  name: string;
  mark: ReactElement;
  choice: Choice;
}

export const PAYNOW_OPTION: Option = {
  key: 'paynow',
  name: METHOD_NAMES.paynow,
  mark: <Icon icon={QrCode} />,
  choice: { kind: 'paynow' },
};

/** The first is the default: the newest saved card, or else a new one. */
export function cardOptions(cards: readonly SavedCard[], wallets: readonly Wallet[]): Option[] {
  return [
    ...cards.map((card): Option => ({
      key: card.id,
      name: cardName(card),
      mark: <Icon icon={CreditCard} />,
      choice: { kind: 'saved_card', cardId: card.id },
    })),
    {
      key: 'new_card',
      name: cards.length > 0 ? 'Add a card' : 'Credit or debit card',
      mark: <Icon icon={cards.length > 0 ? Plus : CreditCard} />,
      choice: { kind: 'new_card' },
    },
    ...wallets.map((wallet): Option => ({
      key: wallet,
      name: METHOD_NAMES[wallet],
      mark: <WalletMark wallet={wallet} />,
      choice: { kind: 'wallet', wallet },
    })),
  ];
}

/** The option that would pay in the same way. A card that was not saved has none. */
export function optionKeyOf(
  { method, card }: Payment,
  cards: readonly SavedCard[],
): string | undefined {
  if (method !== 'card') return method;
  return cards.find((saved) => card && cardName(saved) === cardName(card))?.id;
}

interface MethodChoicesProps {
  title: string;
  options: Option[];
  chosenKey: string | undefined;
  disabled: boolean;
  onChoose: (key: string) => void;
}

export function MethodChoices(props: MethodChoicesProps): ReactElement {
  const { title, options, chosenKey, disabled, onChoose } = props;
  const navigation = useNavigation();
  return (
    <>
      <Text variant="overline" heading>
        {title}
      </Text>
      <ChoiceGroup label="Payment method">
        {options.map(({ key, name, mark }) => (
          <ChoiceRow
            key={key}
            title={name}
            leading={mark}
            selected={key === chosenKey}
            disabled={disabled}
            onPress={() => onChoose(key)}
          />
        ))}
      </ChoiceGroup>
      {options.some(({ choice }) => choice.kind === 'saved_card') && (
        <Button
          label="Manage saved cards"
          variant="link"
          onPress={() => navigation.navigate('PaymentMethods')}
        />
      )}
    </>
  );
}
