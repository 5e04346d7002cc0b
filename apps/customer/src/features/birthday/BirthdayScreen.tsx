import {
  api,
  BIRTHDAY_POINTS,
  formatPlainDate,
  isLeapDay,
  worthOf,
  yearOf,
  type BirthdayStatus,
} from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Cake from 'lucide-react-native/icons/cake';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useApi } from '../../services/data/queries.ts';
import { Card, ListRow, MenuGroup, LinkRow, Pill } from '../../ui/index.ts';
import { Spotlight } from '../../components/Spotlight.tsx';
import { Terms } from '../../components/Terms.tsx';
import { AddBirthday } from './AddBirthday.tsx';
import { countdownTo, useToday, wasPaidToday } from './countdown.ts';

const TERMS = [
  {
    icon: AlarmClock,
    topic: 'It arrives by itself',
    text: 'The points are added at midnight, Singapore time, even if you do not open the app. A birthday saved on the day pays at once.',
  },
  {
    icon: Repeat,
    topic: 'Once a year',
    text: 'A birthday that passed before you saved it pays from next year. If you delete your account and rejoin, the next bonus is at least 365 days after the last.',
  },
];

export function BirthdayScreen(): ReactElement {
  return (
    <Page title="Birthday bonus" gap="lg">
      <QueryState query={useApi(api.birthday.status)}>
        {({ birthday, nextBonusOn, bonuses }) => (
          <>
            {birthday && nextBonusOn ? (
              <Countdown status={{ birthday, nextBonusOn, bonuses }} />
            ) : (
              <AddBirthday />
            )}
            <Terms title="How it works" terms={TERMS} />
          </>
        )}
      </QueryState>
    </Page>
  );
}

type Settled = BirthdayStatus & { birthday: string; nextBonusOn: string };

function Countdown({ status }: { status: Settled }): ReactElement {
  const { birthday, nextBonusOn, bonuses } = status;
  const navigation = useNavigation();
  const today = useToday();
  const next = `next bonus, worth ${worthOf(BIRTHDAY_POINTS)},\narrives on ${formatPlainDate(nextBonusOn)}.`;
  const headline = wasPaidToday(status, today)
    ? { title: 'Happy birthday!', message: `Today’s points are in your balance.\nThe ${next}` }
    : {
        title: `${BIRTHDAY_POINTS} points ${countdownTo(nextBonusOn, today)}`,
        message: `Your ${next}`,
      };

  return (
    <>
      <Spotlight icon={Cake} tone="orange" {...headline} />
      {isLeapDay(birthday) && (
        <Card tone="orange">
          <ListRow
            icon={CalendarDays}
            title="A leap-day birthday"
            caption="You never miss out. In a year with no 29 February, your bonus arrives on the 28th."
          />
        </Card>
      )}
      <MenuGroup title="Your birthday">
        <LinkRow icon={Lock} title={formatPlainDate(birthday)} />
        <LinkRow
          icon={MessageCircle}
          title="Wrong date? Ask support"
          onPress={() => navigation.navigate('Chat', { threadId: 'support' })}
        />
      </MenuGroup>
      {bonuses.length > 0 && (
        <MenuGroup title="Past bonuses">
          {bonuses.map(({ dueOn, points }) => (
            <LinkRow
              key={dueOn}
              title={`${yearOf(dueOn)} bonus`}
              caption={formatPlainDate(dueOn)}
              trailing={<Pill dot tone="green" label={`+${points}`} />}
            />
          ))}
        </MenuGroup>
      )}
    </>
  );
}
