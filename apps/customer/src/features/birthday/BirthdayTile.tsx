import { api, BIRTHDAY_POINTS, formatDate, startOfDate, type BirthdayStatus } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import type { ReactElement } from 'react';
import { useApi } from '../../services/data/queries.ts';
import { ActionTile } from '../../ui/index.ts';
import { countdownTo, useToday, wasPaidToday } from './countdown.ts';

function captionOf(status: BirthdayStatus | undefined, today: string): string {
  if (!status?.nextBonusOn) return `${BIRTHDAY_POINTS} points a year`;
  if (wasPaidToday(status, today)) return `${BIRTHDAY_POINTS} points added today`;
  const date = formatDate(startOfDate(status.nextBonusOn), startOfDate(today));
  return `${BIRTHDAY_POINTS} points on ${date}, ${countdownTo(status.nextBonusOn, today)}`;
}

export function BirthdayTile(): ReactElement {
  const navigation = useNavigation();
  return (
    <ActionTile
      icon={Cake}
      tone="orange"
      title="Birthday bonus"
      caption={captionOf(useApi(api.birthday.status).data, useToday())}
      onPress={() => navigation.navigate('Birthday')}
    />
  );
}
