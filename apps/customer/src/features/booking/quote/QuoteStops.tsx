import { countOf, type StopDetails } from '@hantar/core';
import { useState, type ReactElement } from 'react';
import { StopBadge } from '../../../components/StopBadge.tsx';
import { Button, ListRow, Sheet, Stack } from '../../../ui/index.ts';
import { contactCaption } from '../../../components/captions.ts';

/** The route's two ends, with the stops between them one tap away. */
export function QuoteStops({ stops }: { stops: StopDetails[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const last = stops.length - 1;
  const via = last > 1 && (
    <Button
      variant="link"
      label={`via ${countOf(last - 1, 'stop')}`}
      onPress={() => setOpen(true)}
    />
  );
  return (
    <Stack gap="sm">
      {[0, last].map((seq) => (
        <ListRow
          key={seq}
          leading={<StopBadge seq={seq} />}
          title={stops[seq]?.line ?? ''}
          trailing={seq === last && via}
        />
      ))}
      <Sheet visible={open} title="The route" onClose={() => setOpen(false)}>
        {stops.map((stop, seq) => (
          <ListRow
            key={seq}
            leading={<StopBadge seq={seq} />}
            title={stop.line}
            caption={contactCaption(stop)}
          />
        ))}
      </Sheet>
    </Stack>
  );
}
