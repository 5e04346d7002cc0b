import {
  api,
  codeIn,
  proofTokenIn,
  resetTokenIn,
  sandboxApi,
  type InputOf,
  type SentMessage,
} from '@hantar/core';
import { TestCustomer } from './customer.ts';
import type { TestDemo } from './test-demo.ts';

type Details = Omit<InputOf<typeof api.auth.verifyCode>['body'], 'phone' | 'code'>;

/** What the outbox holds for an address or number, newest first. */
export async function sentTo(demo: TestDemo, to: string): Promise<SentMessage[]> {
  return (await demo.call(sandboxApi.outbox, { query: { to } })).items;
}

async function findInLatest(
  demo: TestDemo,
  to: string,
  find: (text: string) => string | undefined,
): Promise<string> {
  const [found] = (await sentTo(demo, to)).flatMap(({ text }) => find(text) ?? []);
  if (found === undefined) throw new Error(`The outbox has no such message for ${to}.`);
  return found;
}

export function latestProofToken(demo: TestDemo, email: string): Promise<string> {
  return findInLatest(demo, email, proofTokenIn);
}

/** Follows the link that went to the address waiting to be confirmed, and gives that address. */
export async function proveEmail(demo: TestDemo, customer: TestCustomer): Promise<string> {
  const user = await customer.me();
  const email = user.pendingEmail ?? user.email ?? '';
  await customer.call(api.auth.proveEmail, {
    body: { token: await latestProofToken(demo, email) },
  });
  return email;
}

export function latestCode(demo: TestDemo, phone: string): Promise<string> {
  return findInLatest(demo, phone, codeIn);
}

/** Asks for a code and reads it from the outbox. A number gets one a minute, by the demo's clock. */
export async function requestCode(demo: TestDemo, phone: string): Promise<string> {
  await demo.call(api.auth.requestCode, { body: { phone } });
  return latestCode(demo, phone);
}

export async function requestResetToken(demo: TestDemo, email: string): Promise<string> {
  await demo.call(api.auth.requestReset, { body: { email } });
  return findInLatest(demo, email, resetTokenIn);
}

/** Signs in instead, if the number has an account. */
export async function signUpByPhone(
  demo: TestDemo,
  phone: string,
  details?: Details,
): Promise<TestCustomer> {
  const body = { name: 'Test Customer', ...details, phone, code: await requestCode(demo, phone) };
  return new TestCustomer(demo.url, await demo.call(api.auth.verifyCode, { body }));
}
