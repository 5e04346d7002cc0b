import { api, type ScratchCard } from '@hantar/core';
import { useApi } from '../../../services/data/queries.ts';

/** The cards still to be scratched, starting with the one that expires first. */
export function useUnscratchedCards(): ScratchCard[] {
  const page = useApi(api.scratchCards.list, { query: { limit: 100 } }).data;
  return [...(page?.items ?? [])].reverse();
}
