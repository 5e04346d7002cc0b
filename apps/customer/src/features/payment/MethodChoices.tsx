import { cardName, METHOD_NAMES, type SavedCard } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import type { Wallet } from '../../services/payments/index.ts';
import { Button, ChoiceGroup, ChoiceRow, Text, type IconComponent } from '../../ui/index.ts';
import type { Choice } from './use-checkout.ts';

interface Option {
  key: string;
  name: string;
  icon: IconComponent;
  choice: Choice;
}

/** The first is the default: the newest saved card, or else a new one. */
export function optionsFor(cards: readonly SavedCard[], wallets: readonly Wallet[]): Option[] {
  return [
    ...cards.map((card): Option => ({
      key: card.id,
      name: cardName(card),
      icon: CreditCard,
      choice: { kind: 'saved_card', cardId: card.id },
    })),
    {
      key: 'new_card',
      name: cards.length > 0 ? 'Add a card' : 'Credit or debit card',
      icon: cards.length > 0 ? Plus : CreditCard,
      choice: { kind: 'new_card' },
    },
    ...wallets.map((wallet): Option => ({
      key: wallet,
      name: METHOD_NAMES[wallet],
      icon: WalletIcon,
      choice: { kind: 'wallet', wallet },
    })),
    { key: 'paynow', name: METHOD_NAMES.paynow, icon: QrCode, choice: { kind: 'paynow' } },
  ];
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
        {options.map(({ key, name, icon }) => (
          <ChoiceRow
            key={key}
            title={name}
            icon={icon}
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
