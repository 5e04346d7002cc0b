import type { TestCustomer, TestDemo } from '@hantar/testing';
import type { BrowserContext } from '@playwright/test';

type StorageState = Awaited<ReturnType<BrowserContext['storageState']>>;

/** What the app's session and token services store for a customer who has signed in. */
export function signedInState(demo: Pick<TestDemo, 'url'>, account: TestCustomer): StorageState {
  const localStorage = [
    { name: 'hantar.token', value: account.token },
    { name: 'hantar/user-id', value: JSON.stringify(account.user.id) },
  ];
  return { cookies: [], origins: [{ origin: demo.url, localStorage }] };
}
