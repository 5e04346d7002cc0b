import { countOf, formatDate, HOUR } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useNow } from '../../../services/server/clock.ts';
import { ActionTile } from '../../../ui/index.ts';
import { useUnscratchedCards } from './use-unscratched-cards.ts';

export function ScratchCardsTile(): ReactElement {
  const navigation = useNavigation();
  const now = useNow(HOUR);
  const cards = useUnscratchedCards();
  const [first] = cards;
  if (!first) {
    return (
      <ActionTile
        icon={Sparkles}
        title="Scratch cards"
        caption="Get one with each delivery"
        onPress={() => navigation.navigate('RewardRules')}
      />
    );
  }
  return (
    <ActionTile
      icon={Sparkles}
      title={countOf(cards.length, 'scratch card')}
      caption={`${cards.length > 1 ? 'First expires' : 'Expires'} ${formatDate(first.expiresAt, now)}`}
      onPress={() => navigation.navigate('ScratchCard', { cardId: first.id })}
    />
  );
}
