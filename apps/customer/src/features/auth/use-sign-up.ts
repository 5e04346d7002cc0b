import {
  api,
  isRefusal,
  mobileField,
  newcomerFields,
  type Newcomer,
  type Session,
} from '@hantar/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';
import { signIn } from '../../services/data/account.ts';
import { dropDestinationUnder } from '../../services/session/after-sign-in.ts';
import { call } from '../../services/server/api.ts';
import { showToast } from '../../ui/index.ts';
import { noteExistingAccount } from './ExistingAccountNotice.tsx';
import { sendCode } from './send-code.ts';
import { keepSentCode, useSentCode } from './visitor.ts';

export const signUpFields = z.discriminatedUnion('method', [
  api.auth.signUp.body.extend({ method: z.literal('email') }),
  newcomerFields.extend({ method: z.literal('phone'), phone: mobileField }),
]);
export type SignUpDetails = z.output<typeof signUpFields>;

type Outcome = 'signed_in' | 'code_sent';

/** Sign up has already offered an invitation's code, so its page has nothing more to say. */
function signInNewcomer(session: Session): void {
  dropDestinationUnder('/invite/');
  signIn(session);
}

/** Signs in to the number's account or, if it has none, makes one from the newcomer's details. */
export async function enterByPhone(
  proof: { phone: string; code: string },
  newcomer?: Newcomer,
): Promise<void> {
  const session = await call(api.auth.verifyCode, { body: { ...newcomer, ...proof } });
  if (session.isNewAccount) return signInNewcomer(session);
  signIn(session);
  if (newcomer) noteExistingAccount(session.user, newcomer);
}

async function signUp(details: SignUpDetails): Promise<Outcome> {
  if (details.method === 'email') {
    signInNewcomer(await call(api.auth.signUp, { body: details }));
    showToast({
      message: `To get receipts, open the link that we are sending to ${details.email}.`,
    });
    return 'signed_in';
  }

  const { sent } = useSentCode.getState();
  if (sent?.accepted && sent.phone === details.phone) {
    try {
      await enterByPhone({ phone: sent.phone, code: sent.accepted.code }, details);
      return 'signed_in';
    } catch (error) {
      // A code that has lapsed meanwhile is replaced below.
      if (!isRefusal(error) || error.field !== 'code') throw error;
    }
  }
  keepSentCode(await sendCode(details.phone), details);
  return 'code_sent';
}

/** Creates the account, or has a code sent when a phone number has yet to be proved. */
export function useSignUp(): UseMutationResult<Outcome, Error, SignUpDetails> {
  return useMutation({ mutationFn: signUp });
}
