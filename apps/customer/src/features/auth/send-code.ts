import { api, isRefusal } from '@hantar/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { call } from '../../services/server/api.ts';
import { serverNow } from '../../services/server/clock.ts';

export interface CodeRequest {
  phone: string;
  sentAt: number;
  /** Nothing was sent, because the number got a code a moment ago. That one may still be entered. */
  wasTooSoon?: boolean;
}

export async function sendCode(phone: string): Promise<CodeRequest> {
  try {
    await call(api.auth.requestCode, { body: { phone } });
    return { phone, sentAt: serverNow(), wasTooSoon: false };
  } catch (error) {
    if (!isRefusal(error, 'code_just_sent')) throw error;
    return { phone, sentAt: serverNow(), wasTooSoon: true };
  }
}

export function useSendCode(): UseMutationResult<CodeRequest, Error, string> {
  return useMutation({ mutationFn: sendCode });
}
