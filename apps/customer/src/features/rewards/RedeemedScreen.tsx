import { api, formatDate, formatRoundMoney, type Shipment, type Voucher } from '@hantar/core';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { usePagedApi } from '../../services/data/queries.ts';
import { space } from '../../theme/index.ts';
import { EmptyState, MenuGroup, LinkRow, Pill, Text } from '../../ui/index.ts';
import { iconOf } from './catalogue/reward-icons.ts';
import { ShowMore } from '../../components/ShowMore.tsx';

const STATUS_PILLS = {
  active: { label: 'Ready to use', tone: 'green' },
  used: { label: 'Used', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
  pending: { label: 'Being packed', tone: 'amber' },
  sent: { label: 'Sent', tone: 'green' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
} as const;

export function RedeemedScreen(): ReactElement {
  const vouchers = usePagedApi(api.vouchers.list, { query: {} });
  const shipments = usePagedApi(api.rewards.shipments, { query: {} });
  const merchandise = shipments.data ?? [];
  return (
    <Page title="Your rewards" gap="xl">
      {merchandise.length > 0 && (
        <MenuGroup title="Merchandise">{merchandise.map(shipmentRow)}</MenuGroup>
      )}
      <ShowMore list={shipments} />
      <QueryState
        query={vouchers}
        empty={
          <EmptyState
            icon={Ticket}
            title="No vouchers yet"
            message="Redeem points for one in Rewards, then choose it on your quote."
          />
        }
      >
        {(items) => <MenuGroup title="Vouchers">{items.map(voucherRow)}</MenuGroup>}
      </QueryState>
      <ShowMore list={vouchers} />
    </Page>
  );
}

function voucherRow({ id, valueCents, status, expiresAt }: Voucher): ReactElement {
  const captions = {
    active: `Expires ${formatDate(expiresAt)}`,
    used: 'Spent on an order',
    expired: `Expired ${formatDate(expiresAt)}`,
  };
  return (
    <LinkRow
      key={id}
      icon={Ticket}
      title={`${formatRoundMoney(valueCents)} off`}
      caption={captions[status]}
      trailing={<Pill dot {...STATUS_PILLS[status]} />}
    />
  );
}

function shipmentRow({ id, rewardId, title, status, address, createdAt }: Shipment): ReactElement {
  return (
    <View key={id}>
      <LinkRow
        icon={iconOf(rewardId)}
        title={title}
        caption={formatDate(createdAt)}
        trailing={<Pill dot {...STATUS_PILLS[status]} />}
      />
      {address && (
        <Text variant="caption" style={styles.address}>
          To {address.line}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  address: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
