import { api, type Address } from '@hantar/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../app/routes.ts';
import { Page } from '../../../components/Page.tsx';
import { QueryState } from '../../../components/QueryState.tsx';
import { useApi } from '../../../services/data/queries.ts';
import { EmptyState } from '../../../ui/index.ts';
import { placeOf } from '../../places/saved-address.ts';
import { AddressForm } from './AddressForm.tsx';

export function EditAddressScreen({ route }: ScreenProps<'EditAddress'>): ReactElement {
  const { addressId } = route.params;
  const addresses = useApi(api.addresses.list);
  const listed = addresses.data?.items.find(({ id }) => id === addressId);
  // Held, so that the form outlasts the address's removal from the list.
  const [opened, setOpened] = useState<Address>();
  if (listed && opened?.id !== addressId) setOpened(listed);

  if (opened?.id === addressId) {
    return <AddressForm key={addressId} saved={opened} place={placeOf(opened)} />;
  }
  return (
    <Page title="Edit address">
      <QueryState query={addresses}>
        {() => (
          <EmptyState icon={SearchX} title="Not found" message="This address is no longer saved." />
        )}
      </QueryState>
    </Page>
  );
}
