import { isRefusal, isSamePoint, stopName } from '@hantar/core';
import type { ReactElement } from 'react';
import { messageOf } from '../../../services/server/failures.ts';
import { Banner } from '../../../ui/index.ts';
import { stopsOf, type Draft } from '../draft/draft.ts';
import { mergePair, repeatedDrops } from '../draft/merge.ts';
import { changeDraftWithUndo, useDraftStore } from '../draft/store.ts';
import type { RouteEstimate } from '../use-route-estimate.ts';

interface RouteNoticeProps {
  draft: Draft;
  estimate: RouteEstimate;
  onEdit: (stopId: string) => void;
}

/** Why there is no route through the stops, with the way to mend it. */
export function RouteNotice({ draft, estimate, onEdit }: RouteNoticeProps): ReactElement | null {
  const store = useDraftStore();
  const { pickup, drops } = draft;
  const [first] = drops;
  if (pickup && first && isSamePoint(pickup, first)) {
    return (
      <Banner
        kind="warning"
        message={`${stopName(1)} is at the pickup. Change its address, or move it later.`}
        action={{ label: 'Change', onPress: () => onEdit(first.id) }}
      />
    );
  }

  const pair = repeatedDrops(draft);
  if (pair) {
    const seq = drops.indexOf(pair[0]) + 1;
    const merge = (): void =>
      changeDraftWithUndo(store, 'Stops merged', () => ({
        ...draft,
        drops: mergePair(drops, pair),
      }));
    return (
      <Banner
        kind="warning"
        title={`Drop-offs ${seq} and ${seq + 1} are at the same place`}
        message="Merge them into one stop that keeps both units and contacts."
        action={{ label: 'Merge', onPress: merge }}
      />
    );
  }

  const { error } = estimate;
  if (!error) return null;
  const seq = isRefusal(error, 'unserved_stop') ? error.field?.split('.')[1] : undefined;
  const unserved = stopsOf(draft)[Number(seq)];
  const action = unserved
    ? { label: 'Change', onPress: () => onEdit(unserved.id) }
    : { label: 'Try again', onPress: () => void estimate.refetch() };
  return <Banner kind="error" message={messageOf(error)} action={action} />;
}
