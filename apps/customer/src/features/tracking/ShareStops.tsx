import { api, stopName, type Order, type Stop } from '@hantar/core';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { QueryState } from '../../components/QueryState.tsx';
import { StopBadge } from '../../components/StopBadge.tsx';
import { useApi } from '../../services/data/queries.ts';
import { shareText } from '../../services/device/share.ts';
import { Button, ListRow, RoundButton, Sheet, showToast, Text } from '../../ui/index.ts';

async function shareLink(url: string): Promise<void> {
  const outcome = await shareText(`Your parcel is coming with Hantar. Follow it here: ${url}`);
  if (outcome === 'copied') showToast({ message: 'Link copied' });
  if (outcome === 'failed') showToast({ message: `Could not share or copy ${url}` });
}

function LinkRow({ stop, url }: { stop: Stop; url: string }): ReactElement {
  return (
    <ListRow
      leading={<StopBadge seq={stop.seq} status={stop.status} />}
      title={stop.contactName}
      caption={stop.line}
      trailing={
        <Button
          small
          variant="soft"
          label="Share"
          aria-label={`Share ${stopName(stop.seq).toLowerCase()}`}
          onPress={() => void shareLink(url)}
        />
      }
    />
  );
}

/** The links are fetched before any tap, since a browser shares only in direct answer to one. */
function Links({ order }: { order: Order }): ReactElement {
  const links = useApi(api.tracking.links, { params: { id: order.id } });
  return (
    <QueryState query={links}>
      {({ items }) =>
        items.map(({ seq, url }) => {
          const stop = order.stops[seq];
          return stop && <LinkRow key={seq} stop={stop} url={url} />;
        })
      }
    </QueryState>
  );
}

/** A button that opens each drop-off's recipient link. */
export function ShareStops({ order }: { order: Order }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton icon={Share2} label="Share with recipients" onPress={() => setOpen(true)} />
      <Sheet visible={open} onClose={() => setOpen(false)} title="Share tracking">
        <Text tone="secondary">
          Each recipient sees their own arrival time and photo, with no account. A link never shows
          the price, contacts or other stops.
        </Text>
        <Links order={order} />
      </Sheet>
    </>
  );
}
