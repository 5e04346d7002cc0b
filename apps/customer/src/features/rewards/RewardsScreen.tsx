import { countOf, type Reward } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import History from 'lucide-react-native/icons/history';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useMe } from '../../services/data/account.ts';
import { MenuGroup, LinkRow, RoundButton, Row } from '../../ui/index.ts';
import { BirthdayTile } from '../birthday/BirthdayTile.tsx';
import { InviteCard } from '../referral/InviteCard.tsx';
import { Catalogue } from './catalogue/Catalogue.tsx';
import { RedeemDialog } from './catalogue/RedeemDialog.tsx';
import { PointsHero } from './PointsHero.tsx';
import { ScratchCardsTile } from './scratch/ScratchCardsTile.tsx';
import { useVouchers } from './use-vouchers.ts';

export function RewardsScreen(): ReactElement {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<Reward>();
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
            <PointsHero me={me} onRedeem={setChosen} />
            <Row stacks>
              <ScratchCardsTile />
              <BirthdayTile hasBirthday={me.birthday !== null} />
            </Row>
            <InviteCard />
            <Catalogue balance={me.pointsBalance} onChoose={setChosen} />
            {chosen && (
              <RedeemDialog
                reward={chosen}
                balance={me.pointsBalance}
                onClose={() => setChosen(undefined)}
              />
            )}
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
