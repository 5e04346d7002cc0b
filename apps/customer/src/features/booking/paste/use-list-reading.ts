import { api, type StopListInput } from '@hantar/core';
import { useApiMutation } from '../../../services/data/queries.ts';
import { messageOf } from '../../../services/server/failures.ts';
import { startReview, useColumnChoices } from './store.ts';

interface ListReading {
  /** Has the server read a list, and starts its review. A failure changes nothing. */
  read: (input: StopListInput) => void;
  isReading: boolean;
}

export function useListReading(onFailure: (message: string) => void): ListReading {
  const { mutate, isPending } = useApiMutation(api.stopLists.read, {
    onError: (error) => onFailure(messageOf(error)),
    onSuccess: (list, { body }) => startReview(list, body),
  });
  return {
    read: (input) => mutate({ body: { ...useColumnChoices.getState(), ...input } }),
    isReading: isPending,
  };
}
