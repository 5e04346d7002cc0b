import { api, isRefusal, type LatLng } from '@hantar/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Page } from '../../../components/Page.tsx';
import { PinMap } from '../../../components/PinMap.tsx';
import { messageOf } from '../../../services/server/failures.ts';
import { useApi } from '../../../services/data/queries.ts';
import { sizes, space } from '../../../theme/index.ts';
import { Banner, Button, Footer, IconBadge, ListRow } from '../../../ui/index.ts';
import type { PickedPlace } from '../picked-place.ts';

/** A place keeps its name wherever its pin goes. A bare pin takes that of the nearest address. */
export interface PinStart {
  place?: PickedPlace;
  point?: LatLng;
}

interface PinStepProps {
  start: PinStart;
  onConfirm: (place: PickedPlace) => void;
  onBack: () => void;
}

export function PinStep({ start, onConfirm, onBack }: PinStepProps): ReactElement {
  const [moved, setMoved] = useState<LatLng>();
  const at = moved ?? start.place ?? start.point;
  const point = at && { lat: at.lat, lng: at.lng };
  // The server also refuses a pin that no driver can reach.
  const nearest = useApi(api.places.nearest, point ? { query: point } : null);
  const named = start.place ?? nearest.data;
  const retry = { label: 'Try again', onPress: () => void nearest.refetch() };

  function confirm(): void {
    if (named) onConfirm({ ...named, ...point, approximate: false });
  }

  return (
    <Page
      title={start.place ? 'Confirm the pin' : 'Choose on the map'}
      onBack={onBack}
      offlineNote="Checking a pin needs a connection."
      scroll={false}
      gutter="none"
      footer={
        <Footer>
          {nearest.error ? (
            <Banner
              kind="error"
              message={messageOf(nearest.error)}
              action={isRefusal(nearest.error, 'unserved_stop') ? undefined : retry}
            />
          ) : (
            <ListRow
              leading={<IconBadge icon={MapPin} tone="red" />}
              title={named?.line ?? (point ? 'Finding the address…' : 'Where is it?')}
              caption={
                start.place?.approximate
                  ? 'This pin is approximate. Move the map to put it on the entrance.'
                  : 'Move the map to put the pin on the entrance.'
              }
              style={styles.summary}
            />
          )}
          <Button label="Confirm this pin" disabled={!nearest.isSuccess} onPress={confirm} />
        </Footer>
      }
    >
      <PinMap point={point} onChange={setMoved} style={styles.map} />
    </Page>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  summary: { minHeight: sizes.row, marginBottom: space.xs },
});
