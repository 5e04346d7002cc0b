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
import { keepsAddress, withWords, type PinStart } from './pinned.ts';

interface PinStepProps {
  start: PinStart;
  hasBuildings: boolean;
  onConfirm: (place: PickedPlace) => void;
  onBack: () => void;
}

export function PinStep({ start, hasBuildings, onConfirm, onBack }: PinStepProps): ReactElement {
  const [moved, setMoved] = useState<LatLng>();
  const [insists, setInsists] = useState(false);
  const at = moved ?? start.place ?? start.point;
  const point = at && { lat: at.lat, lng: at.lng };
  // The server also refuses a pin that no driver can reach.
  const nearest = useApi(api.places.nearest, point ? { query: point } : null);
  const keeps = start.place && point && keepsAddress(start.place, point, hasBuildings);
  const isKept = keeps === 'yes' || (keeps === 'maybe' && insists);
  const named = isKept ? start.place : nearest.data && withWords(nearest.data, start.words);
  const keep = { label: 'Keep it', onPress: () => setInsists(true) };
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
          {start.place && !isKept && !nearest.error && (
            <Banner
              kind="warning"
              message={`The pin has left ${start.place.line}, so the address changes too.`}
              action={keeps === 'maybe' ? keep : undefined}
            />
          )}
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
              caption={adviceFor(start, hasBuildings)}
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

function adviceFor({ place }: PinStart, hasBuildings: boolean): string {
  if (!hasBuildings) return 'Near is enough. The driver goes by the address.';
  const advice = 'Move the map to put the pin on the entrance.';
  return place?.approximate ? `This pin is approximate. ${advice}` : advice;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  summary: { minHeight: sizes.row, marginBottom: space.xs },
});
