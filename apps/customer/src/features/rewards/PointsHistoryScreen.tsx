import { api, countOf, formatCount, formatDate, HOUR, type PointsEntry } from '@hantar/core';
import { useLinkTo } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Cake from 'lucide-react-native/icons/cake';
import Gift from 'lucide-react-native/icons/gift';
import History from 'lucide-react-native/icons/history';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { usePullToRefresh } from '../../components/use-pull-to-refresh.ts';
import { useMe } from '../../services/data/account.ts';
import { useNow } from '../../services/server/clock.ts';
import { usePagedApi } from '../../services/data/queries.ts';
import { Divider, EmptyState, IconBadge, Loading, LinkRow, Stack, Text } from '../../ui/index.ts';

const BADGES = {
  delivery: { icon: PackageCheck, tone: 'green' },
  birthday: { icon: Cake, tone: 'orange' },
  referral: { icon: Gift, tone: 'red' },
  scratch: { icon: Sparkles, tone: 'red' },
  redeem: { icon: Ticket, tone: 'neutral' },
  reversal: { icon: Undo2, tone: 'neutral' },
} as const;

export function PointsHistoryScreen(): ReactElement {
  const me = useMe().data;
  const entries = usePagedApi(api.points.list, { query: {} });
  const pull = usePullToRefresh(entries.refetch);
  const now = useNow(HOUR);
  return (
    <Page
      title="Points history"
      caption={
        me &&
        `${countOf(me.pointsBalance, 'point')} · ${formatCount(me.lifetimePoints)} earned in all`
      }
      scroll={false}
      gutter="none"
    >
      <QueryState
        query={entries}
        empty={
          <EmptyState
            icon={History}
            title="No points yet"
            message="Each completed delivery earns points. So do birthdays and the friends you invite."
          />
        }
      >
        {(items) => (
          <FlashList
            {...pull}
            data={items}
            keyExtractor={(entry) => entry.id}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={entries.loadMore}
            ItemSeparatorComponent={Divider}
            ListFooterComponent={entries.isFetchingNextPage ? <Loading /> : null}
            renderItem={({ item }) => <EntryRow entry={item} now={now} />}
          />
        )}
      </QueryState>
    </Page>
  );
}

function EntryRow({ entry, now }: { entry: PointsEntry; now: number }): ReactElement {
  const linkTo = useLinkTo();
  const isCredit = entry.delta > 0;
  return (
    <LinkRow
      leading={<IconBadge {...BADGES[entry.reason]} round />}
      title={entry.title}
      caption={entry.detail}
      onPress={() => linkTo(entry.link)}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="cardTitle" tone={isCredit ? 'green' : 'neutral'} tabular>
            {`${isCredit ? '+' : '−'}${formatCount(Math.abs(entry.delta))}`}
          </Text>
          <Text variant="small">{formatDate(entry.createdAt, now)}</Text>
        </Stack>
      }
    />
  );
}
