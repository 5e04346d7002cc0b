import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { ListEntry } from './paste/ListEntry.tsx';
import { ListReview } from './paste/ListReview.tsx';
import { usePastedList } from './paste/store.ts';

export function PasteListScreen({ navigation }: ScreenProps<'PasteList'>): ReactElement {
  const hasRows = usePastedList(({ rows }) => rows.length > 0);
  const leave = (): void => navigation.popTo('Stops');
  return hasRows ? <ListReview onLeave={leave} /> : <ListEntry onLeave={leave} />;
}
