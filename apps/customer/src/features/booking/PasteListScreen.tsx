import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { ListEntry } from './paste/ListEntry.tsx';
import { ListReview } from './paste/ListReview.tsx';
import { isUnderReview, usePastedList } from './paste/store.ts';

export function PasteListScreen({ navigation }: ScreenProps<'PasteList'>): ReactElement {
  const hasRows = usePastedList(isUnderReview);
  const leave = (): void => navigation.popTo('Stops');
  return hasRows ? <ListReview onLeave={leave} /> : <ListEntry onLeave={leave} />;
}
