import type { ReactElement } from 'react';
import type { ChangeStepProps } from '../../app/routes.ts';
import { Banner } from '../../ui/index.ts';
import { BookingPage } from '../booking/BookingPage.tsx';
import { deliveriesOf, parcelsOf } from '../booking/draft/draft.ts';
import { useDraftStore, useDraftWhileFocused, type Amending } from '../booking/draft/store.ts';
import { ParcelEntry } from '../booking/parcel/ParcelEntry.tsx';
import { StepFooter } from '../booking/StepFooter.tsx';
import { useDraftOffers } from '../booking/vehicle/use-draft-offers.ts';
import { VehiclePage } from '../booking/vehicle/VehiclePage.tsx';

export function VehicleStep(props: ChangeStepProps<'Vehicle'> & Amending): ReactElement {
  const { navigation, order, scope } = props;
  const store = useDraftStore();
  const draft = useDraftWhileFocused();
  const comparison = useDraftOffers(draft, undefined);
  const next = { label: 'Review the change', onPress: () => navigation.navigate('Review') };
  if (scope === 'everything') return <VehiclePage next={next} />;

  const misfit = comparison?.offers.find(({ vehicle }) => vehicle === order.vehicle)?.misfit;
  return (
    <BookingPage
      title="Your parcels"
      footer={<StepFooter {...next} obstacle={misfit ?? comparison?.problem} />}
    >
      <Banner kind="info" message="This order has a driver, so its vehicle and time stay." />
      <ParcelEntry
        parcels={parcelsOf(draft)}
        drops={deliveriesOf(draft).length}
        onChange={(parcels) => store.setState({ parcels })}
      />
    </BookingPage>
  );
}
