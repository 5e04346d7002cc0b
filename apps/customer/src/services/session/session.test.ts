import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { beginSession, endSession, expireSession, restoreSession, useSession } from './session.ts';
import { createStoredStore } from './stored-store.ts';
import { readToken } from '../device/token';

const noteStore = (name, scope) =>
  createStoredStore({ name, scope, schema: z.object({ note: z.string() }), initial: { note: '' } });
const draft = noteStore('draft', 'user');
const invite = noteStore('invite', 'device');
const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeEach(async () => {
  await AsyncStorage.clear();
  await restoreSession();
  beginSession('aisha', 'first-token');
  draft.setState({ note: 'Gate B' });
  invite.setState({ note: 'K7M2' });
});

test('a restart keeps the user signed in, with their stores', async () => {
  await restoreSession();
  expect(useSession.getState()).toMatchObject({ userId: 'aisha', token: 'first-token' });
  expect(draft.getState().note).toBe('Gate B');
});

test('a store made after the start is filled at once', () => {
  expect(noteStore('draft', 'user').getState().note).toBe('Gate B');
});

test('a reinstall starts signed out although the keychain kept the token', async () => {
  await AsyncStorage.clear();
  await restoreSession();
  expect(useSession.getState()).toMatchObject({ restored: true, userId: null, token: null });
  expect(await readToken()).toBeNull();
});

test("signing out erases the user's stores and keeps the device's", async () => {
  endSession();
  expect(await everythingStored()).not.toContain('Gate B');
  beginSession('aisha', 'second-token');
  expect(draft.getState().note).toBe('');
  expect(invite.getState().note).toBe('K7M2');
});

test('an expired session hides the stores until the same user returns', async () => {
  expireSession('first-token');
  expect(useSession.getState()).toMatchObject({ userId: null, expired: true });
  expect(draft.getState().note).toBe('');
  await restoreSession();
  beginSession('aisha', 'second-token');
  expect(draft.getState().note).toBe('Gate B');
});

test('another user signing in erases what an expired session left', async () => {
  expireSession('first-token');
  beginSession('ben', 'second-token');
  expect(draft.getState().note).toBe('');
  expect(await everythingStored()).not.toContain('Gate B');
});

test('the refusal of an earlier token leaves the newer session alone', () => {
  beginSession('aisha', 'second-token');
  expireSession('first-token');
  expect(useSession.getState().token).toBe('second-token');
});

test.each(['{"note":', '{"note":7}'])('stored state %s gives way to the initial', async (text) => {
  await AsyncStorage.setItem('hantar/user/aisha/draft', text);
  await restoreSession();
  expect(draft.getState()).toEqual({ note: '' });
});
