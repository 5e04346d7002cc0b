import { countOf } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import History from 'lucide-react-native/icons/history';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useMe } from '../../services/data/account.ts';
import { MenuGroup, LinkRow, RoundButton, Row } from '../../ui/index.ts';
import { BirthdayPrompt } from '../birthday/BirthdayPrompt.tsx';
import { BirthdayTile } from '../birthday/BirthdayTile.tsx';
import { InviteCard } from '../referral/InviteCard.tsx';
import { Catalogue } from './catalogue/Catalogue.tsx';
import { ScratchCardsTile } from './scratch/ScratchCardsTile.tsx';
import { TierHero } from './TierHero.tsx';
import { useVouchers } from './use-vouchers.ts';

export function RewardsScreen(): ReactElement {
  const navigation = useNavigation();
  const vouchers = useVouchers().data?.items.length ?? 0;
  return (
    <Page
      root
      title="Rewards"
      offlineNote="Redeeming and scratching need a connection."
      actions={
        <RoundButton
          icon={History}
          label="Points history"
          onPress={() => navigation.navigate('PointsHistory')}
        />
      }
    >
      <QueryState query={useMe()}>
        {(me) => (
          <>
            <TierHero me={me} />
            {me.birthday === null && <BirthdayPrompt />}
            <Row stacks>
              <ScratchCardsTile />
              <BirthdayTile />
            </Row>
            <InviteCard code={me.referralCode} />
            <Catalogue me={me} />
            <MenuGroup>
              <LinkRow
                icon={Ticket}
                title="Your rewards"
                caption={
                  vouchers > 0
                    ? `${countOf(vouchers, 'voucher')} ready to use`
                    : 'What you have redeemed'
                }
                onPress={() => navigation.navigate('Redeemed')}
              />
              <LinkRow
                icon={BookOpen}
                title="How rewards work"
                caption="Tiers, scratch card odds and rules"
                onPress={() => navigation.navigate('RewardRules')}
              />
            </MenuGroup>
          </>
        )}
      </QueryState>
    </Page>
  );
}
