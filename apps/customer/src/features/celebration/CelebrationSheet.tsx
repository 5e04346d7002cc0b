import {
  balanceInWords,
  birthdayGreeting,
  countOf,
  firstNameOf,
  type Celebration,
  type User,
} from '@hantar/core';
import Cake from 'lucide-react-native/icons/cake';
import Gift from 'lucide-react-native/icons/gift';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Spotlight } from '../../components/Spotlight.tsx';
import { Button, haptic, Sheet, Text, useReducedMotion } from '../../ui/index.ts';
import { useToday } from '../birthday/countdown.ts';
import { useSpending } from '../rewards/use-spending.ts';
import { Confetti } from './Confetti.tsx';
import { SpendGift } from './SpendGift.tsx';

interface CelebrationSheetProps {
  celebration: Celebration;
  me: User;
  onClose: () => void;
}

function titleOf({ kind, friendName, dueOn }: Celebration, me: User, today: string): string {
  return {
    birthday: `${birthdayGreeting(dueOn, today)}, ${firstNameOf(me.name)}!`,
    welcome: 'Your first delivery is done!',
    friend: `${friendName ?? 'A friend'} sent a first parcel!`,
  }[kind];
}

export function CelebrationSheet({
  celebration,
  me,
  onClose,
}: CelebrationSheetProps): ReactElement {
  const reducedMotion = useReducedMotion();
  const spending = useSpending();
  const title = titleOf(celebration, me, useToday());
  const isBirthday = celebration.kind === 'birthday';
  const balance = balanceInWords((spending ?? me).pointsBalance, spending?.outlook);
  useEffect(() => haptic('success'), []);

  return (
    <Sheet
      visible
      hideTitle
      title={title}
      onClose={onClose}
      footer={
        <>
          <SpendGift
            celebration={celebration}
            redeemable={spending?.redeemable ?? []}
            onLeave={onClose}
          />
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
          message={isBirthday ? balance : `That is your referral reward. ${balance}`}
        >
          <Text variant="display" tone="red" align="center">
            +{countOf(celebration.points, 'point')}
          </Text>
        </Spotlight>
      </View>
    </Sheet>
  );
}
