import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useIsDemo } from '../../../services/data/meta.ts';
import { Card, IconBadge, ListRow } from '../../../ui/index.ts';
import type { StopSeed } from '../draft/new-stop.ts';
import { fillDraft } from '../start-booking.ts';

const PICKUP: StopSeed = {
  line: 'AMK Hub',
  lat: 1.3693,
  lng: 103.8484,
  postalCode: '569933',
  unit: '#01-05',
  contactName: 'Shop counter',
  contactPhone: '+6581234500',
};

const DROP: StopSeed = {
  line: 'Sengkang MRT',
  lat: 1.3917,
  lng: 103.8955,
  contactName: 'Sample recipient',
  contactPhone: '+6581234501',
  note: 'Meet at Exit A',
};

/** Fills in a trip with one tap. Only the demo offers it. */
export function SampleTripCard(): ReactElement | null {
  if (!useIsDemo()) return null;
  return (
    <Card
      variant="inset"
      padding="md"
      onPress={() => fillDraft({ route: { pickup: PICKUP, drops: [DROP] } })}
    >
      <ListRow
        leading={<IconBadge icon={WandSparkles} tone="orange" />}
        title="Try a sample trip"
        caption={`${PICKUP.line} to ${DROP.line}, with contacts`}
      />
    </Card>
  );
}
