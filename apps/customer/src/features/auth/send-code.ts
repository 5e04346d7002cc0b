import { api, isRefusal } from '@hantar/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { call } from '../../services/server/api.ts';

/** Has a code texted to a number. One that was sent a moment ago will do as well. */
export async function sendCode(phone: string): Promise<void> {
  try {
    await call(api.auth.requestCode, { body: { phone } });
  } catch (error) {
    if (!isRefusal(error, 'code_just_sent')) throw error;
  }
}

export function useSendCode(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: sendCode });
}
