import { api, isRefusal } from '@hantar/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { call } from '../../services/api.ts';

/** Has a code texted to a number. One that was sent a moment ago will do as well. */
export function useSendCode(): UseMutationResult<void, Error, string> {
  return useMutation({
    async mutationFn(phone) {
      try {
        await call(api.auth.requestCode, { body: { phone } });
      } catch (error) {
        if (!isRefusal(error, 'code_just_sent')) throw error;
      }
    },
  });
}
