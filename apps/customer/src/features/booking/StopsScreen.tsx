import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { Button } from '../../ui/index.ts';
import { changeDraftWithUndo, useDraft } from './draft/store.ts';
import { WaitingRowsNotice } from './paste/WaitingRowsNotice.tsx';
import { StopsPage } from './stops/StopsPage.tsx';

function clear(): void {
  changeDraftWithUndo(useDraft, 'Stops cleared', (current) => ({
    ...current,
    pickup: null,
    drops: [],
    parcels: null,
    vehicle: null,
    plannedDrops: 1,
  }));
}

export function StopsScreen({ navigation }: ScreenProps<'Stops'>): ReactElement {
  const openList = (): void => navigation.navigate('PasteList');
  return (
    <StopsPage
      title="Stops"
      next={{ label: 'Choose a vehicle', onPress: () => navigation.navigate('Vehicle') }}
      notice={<WaitingRowsNotice onReview={openList} />}
      reset={<Button variant="link" label="Clear all stops" onPress={clear} />}
      onPaste={openList}
    />
  );
}
