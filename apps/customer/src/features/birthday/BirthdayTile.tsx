import {
  api,
  BIRTHDAY_POINTS,
  formatDate,
  startOfDate,
  worthOf,
  type BirthdayStatus,
} from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import { useState, type ReactElement } from 'react';
import { useApi } from '../../services/data/queries.ts';
import { ActionTile, Sheet } from '../../ui/index.ts';
import { AddBirthday } from './AddBirthday.tsx';
import { countdownTo, useToday, wasPaidToday } from './countdown.ts';

function captionOf(status: BirthdayStatus | undefined, today: string): string {
  if (!status?.nextBonusOn) return `${BIRTHDAY_POINTS} points a year`;
  if (wasPaidToday(status, today)) return `${BIRTHDAY_POINTS} points added today`;
  const date = formatDate(startOfDate(status.nextBonusOn), startOfDate(today));
  return `${BIRTHDAY_POINTS} points on ${date}, ${countdownTo(status.nextBonusOn, today)}`;
}

/** Counts down to the bonus, or asks for the birthday while there is none. */
export function BirthdayTile({ hasBirthday }: { hasBirthday: boolean }): ReactElement {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const caption = captionOf(useApi(api.birthday.status).data, useToday());
  const tile = hasBirthday
    ? { title: 'Birthday bonus', caption, onPress: () => navigation.navigate('Birthday') }
    : {
        title: 'Add your birthday',
        caption: `Get ${worthOf(BIRTHDAY_POINTS)} in points every year`,
        onPress: () => setAsking(true),
      };
  return (
    <>
      <ActionTile icon={Cake} tone="orange" {...tile} />
      <Sheet
        visible={isAsking && !hasBirthday}
        title="When is your birthday?"
        onClose={() => setAsking(false)}
      >
        <AddBirthday />
      </Sheet>
    </>
  );
}
