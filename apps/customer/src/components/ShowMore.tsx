import type { ReactElement } from 'react';
import type { PagedResult } from '../services/data/queries.ts';
import { Button } from '../ui/index.ts';

/** The foot of a paged list that shares its screen with other things. */
export function ShowMore({ list }: { list: PagedResult<unknown> }): ReactElement | null {
  if (!list.hasNextPage) return null;
  return (
    <Button
      variant="link"
      label="Show more"
      busy={list.isFetchingNextPage}
      onPress={list.loadMore}
    />
  );
}
