import { REFERRAL_WORTH } from '@hantar/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { space, useTheme } from '../../theme/index.ts';
import { Hero, Text } from '../../ui/index.ts';

const TICKET = { width: 132, height: 84 };
const OUTLINE =
  'M12 0h108a12 12 0 0 1 12 12v21a9 9 0 0 0 0 18v21a12 12 0 0 1-12 12H12A12 12 0 0 1 0 72V51a9 9 0 0 0 0-18V12A12 12 0 0 1 12 0z';

interface GiftHeroProps {
  /** Who gets the second ticket. The first is the reader's. */
  other: string;
  title: string;
  message: string;
}

/** The referral reward, drawn as a ticket for each side. */
export function GiftHero({ other, title, message }: GiftHeroProps): ReactElement {
  return (
    <Hero>
      <View aria-hidden style={styles.pair}>
        <Ticket holder="You" tone="red" rotate="-7deg" />
        <Ticket holder={other} tone="neutral" rotate="6deg" />
      </View>
      <Text variant="title" heading align="center">
        {title}
      </Text>
      <Text tone="strong" align="center">
        {message}
      </Text>
    </Hero>
  );
}

interface TicketProps {
  holder: string;
  tone: 'red' | 'neutral';
  rotate: `${number}deg`;
}

function Ticket({ holder, tone, rotate }: TicketProps): ReactElement {
  const { fill, onFill } = useTheme().colors[tone];
  const print = { color: onFill, allowFontScaling: false, numberOfLines: 1 };
  return (
    <View style={[styles.ticket, { transform: [{ rotate }] }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg {...TICKET}>
          <Path d={OUTLINE} fill={fill} />
        </Svg>
      </View>
      <Text {...print} variant="overline">
        {holder}
      </Text>
      <Text {...print} variant="display">
        {REFERRAL_WORTH}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  ticket: {
    ...TICKET,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -space.xs,
    paddingHorizontal: space.md,
  },
});
