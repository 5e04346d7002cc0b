import type { ReactElement } from 'react';
import { useMeta } from '../../services/data/meta.ts';
import { Text } from '../../ui/index.ts';

/** Shows only while the server runs on the starter map. */
export function ApproximateNote(): ReactElement | null {
  if (useMeta().data?.map.kind !== 'starter') return null;
  return <Text variant="small">Distances are approximate on this map.</Text>;
}
