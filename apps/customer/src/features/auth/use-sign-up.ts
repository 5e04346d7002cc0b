import { api, isRefusal, mobileField, newcomerFields, type Session } from '@hantar/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';
import { signIn } from '../../services/data/account.ts';
import { dropDestinationUnder } from '../../services/session/after-sign-in.ts';
import { call } from '../../services/server/api.ts';
import { sendCode } from './send-code.ts';
import { keepSentCode, useSentCode } from './visitor.ts';

export const signUpFields = z.discriminatedUnion('method', [
  api.auth.signUp.body.extend({ method: z.literal('email') }),
  newcomerFields.extend({ method: z.literal('phone'), phone: mobileField }),
]);
export type SignUpDetails = z.output<typeof signUpFields>;

type Outcome = 'signed_in' | 'code_sent';

/** Sign up has already offered an invitation's code, so its page has nothing more to say. */
export function signInNewcomer(session: Session): void {
  dropDestinationUnder('/invite/');
  signIn(session);
}

async function signUp(details: SignUpDetails): Promise<Outcome> {
  if (details.method === 'email') {
    signInNewcomer(await call(api.auth.signUp, { body: details }));
    return 'signed_in';
  }

  const { sent } = useSentCode.getState();
  if (sent?.accepted && sent.phone === details.phone) {
    try {
      signInNewcomer(
        await call(api.auth.verifyCode, { body: { ...details, code: sent.accepted.code } }),
      );
      return 'signed_in';
    } catch (error) {
      // A code that has lapsed meanwhile is replaced below.
      if (!isRefusal(error) || error.field !== 'code') throw error;
    }
  }
  await sendCode(details.phone);
  keepSentCode(details.phone, details);
  return 'code_sent';
}

/** Creates the account, or has a code sent when a phone number has yet to be proved. */
export function useSignUp(): UseMutationResult<Outcome, Error, SignUpDetails> {
  return useMutation({ mutationFn: signUp });
}
