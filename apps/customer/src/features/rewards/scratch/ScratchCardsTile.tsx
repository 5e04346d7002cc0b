import { countOf, formatDate, HOUR } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useNow } from '../../../services/server/clock.ts';
import { foilColors, radius } from '../../../theme/index.ts';
import { ActionTile, Card, IconBadge, Stack, Text } from '../../../ui/index.ts';
import { TOP_PRIZE } from './Foil.tsx';
import { Gold } from './Gold.tsx';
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
    <Card
      grow
      gap="md"
      style={styles.prize}
      onPress={() => navigation.navigate('ScratchCard', { cardId: first.id })}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Gold />
        </Svg>
      </View>
      <IconBadge icon={Sparkles} tone="red" filled />
      <Stack gap="none">
        <Text variant="cardTitle" color={foilColors.ink}>
          {countOf(cards.length, 'scratch card')}
        </Text>
        <Text variant="caption" color={foilColors.ink}>
          {TOP_PRIZE} to win. Scratch by {formatDate(first.expiresAt, now)}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  prize: {
    borderRadius: radius.tile,
    borderColor: foilColors.deep,
    backgroundColor: foilColors.deep,
    overflow: 'hidden',
  },
});
