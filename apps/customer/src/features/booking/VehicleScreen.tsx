import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { VehiclePage } from './vehicle/VehiclePage.tsx';

export function VehicleScreen({ navigation }: ScreenProps<'Vehicle'>): ReactElement {
  return (
    <VehiclePage next={{ label: 'Get the quote', onPress: () => navigation.navigate('Quote') }} />
  );
}
