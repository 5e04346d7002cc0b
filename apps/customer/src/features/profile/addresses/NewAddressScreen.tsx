import { useState, type ReactElement } from 'react';
import { Page } from '../../../components/Page.tsx';
import { useGoBack } from '../../../components/use-go-back.ts';
import { PlacePicker, type PickedPlace } from '../../places/PlacePicker.tsx';
import { AddressForm } from './AddressForm.tsx';

export function NewAddressScreen(): ReactElement {
  const goBack = useGoBack();
  const [place, setPlace] = useState<PickedPlace>();
  if (place) return <AddressForm place={place} />;
  return (
    <Page title="New address">
      <PlacePicker visible title="New address" onPick={setPlace} onClose={goBack} />
    </Page>
  );
}
