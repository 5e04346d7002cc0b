import {
  api,
  formatCode,
  formatDate,
  formatRoundMoney,
  type Shipment,
  type Voucher,
} from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { usePagedApi } from '../../services/data/queries.ts';
import { EmptyState, MenuGroup, LinkRow, Pill } from '../../ui/index.ts';
import { iconOf } from './catalogue/reward-icons.ts';
import { ShowMore } from '../../components/ShowMore.tsx';

const STATUS_PILLS = {
  active: { label: 'Ready to use', tone: 'green' },
  held: { label: 'Held', tone: 'amber' },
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
        <MenuGroup title="Merchandise">
          {merchandise.map((item) => (
            <ShipmentRow key={item.id} shipment={item} />
          ))}
        </MenuGroup>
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
        {(items) => (
          <MenuGroup title="Vouchers">
            {items.map((item) => (
              <VoucherRow key={item.id} voucher={item} />
            ))}
          </MenuGroup>
        )}
      </QueryState>
      <ShowMore list={vouchers} />
    </Page>
  );
}

function VoucherRow({ voucher }: { voucher: Voucher }): ReactElement {
  const { valueCents, status, heldFor, expiresAt } = voucher;
  const { navigate } = useNavigation();
  const captions = {
    active: `Expires ${formatDate(expiresAt)}`,
    used: heldFor ? `Held for order ${formatCode(heldFor.reference)}` : 'Spent on an order',
    expired: `Expired ${formatDate(expiresAt)}`,
  };
  return (
    <LinkRow
      icon={Ticket}
      title={`${formatRoundMoney(valueCents)} off`}
      caption={captions[status]}
      trailing={<Pill dot {...STATUS_PILLS[heldFor ? 'held' : status]} />}
      onPress={heldFor && (() => navigate('OrderDetail', { orderId: heldFor.orderId }))}
    />
  );
}

function ShipmentRow({ shipment }: { shipment: Shipment }): ReactElement {
  const { id, rewardId, title, status, address, createdAt } = shipment;
  const { navigate } = useNavigation();
  const place = [address?.line, address?.unit].filter(Boolean).join(' ');
  return (
    <LinkRow
      icon={iconOf(rewardId)}
      title={title}
      caption={`${place}\n${status === 'pending' ? 'Tap to edit or cancel' : formatDate(createdAt)}`}
      trailing={<Pill dot {...STATUS_PILLS[status]} />}
      onPress={() => navigate('Shipment', { shipmentId: id })}
    />
  );
}
