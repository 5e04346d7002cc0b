import {
  countOf,
  firstNameOf,
  MINUTE,
  singaporeDate,
  whatPointsBuy,
  type Celebration,
  type User,
} from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import Gift from 'lucide-react-native/icons/gift';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '../../services/server/clock.ts';
import { Button, haptic, Sheet, Text, useReducedMotion } from '../../ui/index.ts';
import { Spotlight } from '../../components/Spotlight.tsx';
import { useSpending } from '../rewards/use-spending.ts';
import { Confetti } from './Confetti.tsx';

interface CelebrationSheetProps {
  celebration: Celebration;
  me: User;
  onClose: () => void;
}

function titleOf({ kind, friendName, dueOn }: Celebration, me: User, today: string): string {
  return {
    birthday: `Happy ${dueOn < today ? 'belated ' : ''}birthday, ${firstNameOf(me.name)}!`,
    welcome: 'Your first delivery is done!',
    friend: `${friendName ?? 'A friend'} sent a first parcel!`,
  }[kind];
}

export function CelebrationSheet({
  celebration,
  me,
  onClose,
}: CelebrationSheetProps): ReactElement {
  const navigation = useNavigation();
  const reducedMotion = useReducedMotion();
  const title = titleOf(celebration, me, singaporeDate(useNow(MINUTE)));
  const isBirthday = celebration.kind === 'birthday';
  const outlook = useSpending()?.outlook;
  const balance = `You now have ${countOf(me.pointsBalance, 'point')}${outlook ? `:\n${whatPointsBuy(outlook, me.pointsBalance)}` : ''}.`;
  const canSpend = outlook?.when === 'now';
  useEffect(() => haptic('success'), []);

  function openRewards(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Rewards' }, { pop: true });
  }

  return (
    <Sheet
      visible
      hideTitle
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={canSpend ? 'Spend my points' : 'See my rewards'} onPress={openRewards} />
          <Button label="Later" variant="outline" onPress={onClose} />
        </>
      }
    >
      <View>
        {!reducedMotion && <Confetti />}
        <Spotlight
          icon={isBirthday ? Cake : Gift}
          tone={isBirthday ? 'orange' : 'red'}
          title={title}
          message={isBirthday ? balance : `That is your referral reward.\n${balance}`}
        >
          <Text variant="display" tone="red" align="center">
            +{countOf(celebration.points, 'point')}
          </Text>
        </Spotlight>
      </View>
    </Sheet>
  );
}
