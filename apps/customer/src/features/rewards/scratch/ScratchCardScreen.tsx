import { api, formatDate, prizeName, type Prize, type ScratchCard } from '@hantar/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Smile from 'lucide-react-native/icons/smile';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../app/routes.ts';
import { Page } from '../../../components/Page.tsx';
import { QueryState } from '../../../components/QueryState.tsx';
import { useGoBack } from '../../../components/use-go-back.ts';
import { setCached } from '../../../services/data/cache.ts';
import { useOnline } from '../../../services/server/connection.ts';
import { messageOf } from '../../../services/server/failures.ts';
import { useApi, useApiMutation } from '../../../services/data/queries.ts';
import { iconSize, makeStyles, radius } from '../../../theme/index.ts';
import { Banner, Button, EmptyState, haptic, Icon, Stack, Text } from '../../../ui/index.ts';
import { Foil } from './Foil.tsx';
import { ScratchFoil } from './ScratchFoil';
import { ScratchOdds } from './ScratchOdds.tsx';
import { useUnscratchedCards } from './use-unscratched-cards.ts';

export function ScratchCardScreen({ route, navigation }: ScreenProps<'ScratchCard'>): ReactElement {
  const query = useApi(api.scratchCards.get, { params: { id: route.params.cardId } });
  return (
    <Page
      title="Scratch card"
      gap="lg"
      onClose={useGoBack()}
      offlineNote="Scratching needs a connection."
    >
      <QueryState query={query}>
        {(card) =>
          card.status === 'expired' ? (
            <EmptyState
              icon={Hourglass}
              title="This card is no longer valid"
              message="It expired, or its delivery was refunded. Your next delivery brings another."
            />
          ) : (
            <Scratching key={card.id} card={card} />
          )
        }
      </QueryState>
      <ScratchOdds />
      <Button
        variant="link"
        label="Official rules"
        onPress={() => navigation.navigate('RewardRules')}
      />
    </Page>
  );
}

function prizeOf({ rewardType, rewardValue }: ScratchCard): Prize | null {
  return rewardType === null || rewardValue === null ? null : { rewardType, rewardValue };
}

function Scratching({ card }: { card: ScratchCard }): ReactElement {
  const styles = useStyles();
  const online = useOnline();
  const [wasCovered] = useState(card.status === 'unscratched');
  const [isRubbedOff, setRubbedOff] = useState(!wasCovered);
  const input = { params: { id: card.id } };
  const reveal = useApiMutation(api.scratchCards.reveal, {
    refreshes: [api.me.get, api.scratchCards.list],
    onSuccess: (revealed) => setCached(api.scratchCards.get, input, revealed),
  });
  const prize = prizeOf(card);
  const isShown = isRubbedOff && prize !== null;
  const isWin = prize !== null && prize.rewardType !== 'none';

  // The server keeps the prize secret until it is asked, which is at the first touch.
  function fetchPrize(): void {
    if (!prize && !reveal.isPending) reveal.mutate(input);
  }

  function uncover(): void {
    fetchPrize();
    setRubbedOff(true);
  }

  useEffect(() => {
    if (isShown && wasCovered) haptic(isWin ? 'success' : 'light');
  }, [isShown, isWin, wasCovered]);

  return (
    <>
      <Stack align="center" justify="center" style={styles.card}>
        {prize && (
          <Stack aria-hidden={!isShown} align="center" gap="sm">
            <Icon icon={isWin ? Sparkles : Smile} size={iconSize.large} tone="red" />
            <Text variant="display" align="center" style={styles.prize}>
              {prizeName(prize)}
            </Text>
          </Stack>
        )}
        {wasCovered && (online || prize) && (
          <ScratchFoil onStart={fetchPrize} onCleared={uncover} isCleared={isShown} />
        )}
        {!online && !prize && <Foil />}
      </Stack>
      <Text role="status" aria-live="polite" tone="secondary" align="center">
        {isShown
          ? outcomeOf(prize)
          : `Rub the card to see your prize.\nIt expires on ${formatDate(card.expiresAt)}.`}
      </Text>
      {reveal.error && <Banner kind="error" message={messageOf(reveal.error)} />}
      {isShown ? (
        <NextStep cardId={card.id} />
      ) : (
        <Button
          variant="outline"
          label="Reveal"
          busy={isRubbedOff && reveal.isPending}
          disabled={!online && !prize}
          onPress={uncover}
        />
      )}
    </>
  );
}

function outcomeOf(prize: Prize): string {
  return {
    points: `You won ${prizeName(prize)}. They are in your balance.`,
    voucher: `You won a ${prizeName(prize)}. It is ready for your next quote.`,
    none: 'No prize this time. Your next delivery brings another card.',
  }[prize.rewardType];
}

function NextStep({ cardId }: { cardId: string }): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const next = useUnscratchedCards().find(({ id }) => id !== cardId);
  if (!next) return <Button label="Done" onPress={goBack} />;
  const replace = StackActions.replace('ScratchCard', { cardId: next.id });
  return <Button label="Next card" onPress={() => navigation.dispatch(replace)} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    minHeight: 200,
    borderRadius: radius.tile,
    backgroundColor: colors.red.tint,
    overflow: 'hidden',
  },
  prize: { color: colors.red.onTint },
}));
