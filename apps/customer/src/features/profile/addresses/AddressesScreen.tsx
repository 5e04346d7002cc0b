import { api, MAX_ADDRESSES } from '@hantar/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../app/routes.ts';
import { Page } from '../../../components/Page.tsx';
import { QueryState } from '../../../components/QueryState.tsx';
import { useOnline } from '../../../services/server/connection.ts';
import { useApi } from '../../../services/data/queries.ts';
import { Button, EmptyState, Footer, MenuGroup, Text } from '../../../ui/index.ts';
import { AddressRow } from './AddressRow.tsx';

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>): ReactElement {
  const online = useOnline();
  const addresses = useApi(api.addresses.list);
  const isFull = (addresses.data?.items.length ?? 0) >= MAX_ADDRESSES;

  return (
    <Page
      title="Addresses"
      offlineNote="Changes need a connection."
      footer={
        <Footer>
          {isFull && (
            <Text variant="caption" align="center">
              {`You have saved all ${MAX_ADDRESSES}. Delete one to make room.`}
            </Text>
          )}
          <Button
            icon={Plus}
            label="Add an address"
            disabled={!online || isFull}
            onPress={() => navigation.navigate('NewAddress')}
          />
        </Footer>
      }
    >
      <QueryState
        query={addresses}
        empty={
          <EmptyState
            icon={MapPin}
            title="No saved addresses"
            message="Save your home, shop or a regular customer, and fill in a stop with one tap."
          />
        }
      >
        {({ items }) => (
          <>
            <Text variant="caption">Starred addresses come first when you choose a stop.</Text>
            <MenuGroup>
              {items.map((address) => (
                <AddressRow
                  key={address.id}
                  address={address}
                  onPress={() => navigation.navigate('EditAddress', { addressId: address.id })}
                />
              ))}
            </MenuGroup>
          </>
        )}
      </QueryState>
    </Page>
  );
}
