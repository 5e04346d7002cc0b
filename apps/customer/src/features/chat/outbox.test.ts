import AsyncStorage from '@react-native-async-storage/async-storage';
import { beginSession, endSession, restoreSession } from '../../services/session/session.ts';
import { keepChatFlowing, queueMessage, sendAgain, useOutbox } from './outbox.ts';

const mockListeners = new Map();
const mockSent = [];
jest.mock('../../services/server/socket.ts', () => ({
  send: (event) => mockSent.push(event) > 0,
  onEvent(type, handle) {
    mockListeners.set(type, handle);
    return () => mockListeners.delete(type);
  },
}));

const sentBodies = () => mockSent.map(({ body }) => body);
const refuse = (code) =>
  mockListeners.get('refused')({ code, message: 'No.', clientId: mockSent.at(-1).clientId });
const acknowledge = () =>
  mockListeners.get('chat:message')({ message: { ...mockSent.at(-1), senderRole: 'customer' } });

const onRefused = jest.fn();
let stop;
beforeEach(async () => {
  await AsyncStorage.clear();
  await restoreSession();
  beginSession('aisha', 'secret');
  jest.useFakeTimers();
  mockSent.length = 0;
  onRefused.mockClear();
  stop = keepChatFlowing(onRefused);
  for (const body of ['first', 'second']) queueMessage({ threadId: 'support', body });
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('a message is repeated under one id until it is answered, and holds back the next', () => {
  refuse('rate_limited');
  jest.runOnlyPendingTimers();
  mockListeners.get('ready')();
  expect(mockSent).toEqual([mockSent[0], mockSent[0], mockSent[0]]);

  acknowledge();
  acknowledge();
  jest.runOnlyPendingTimers();
  expect(sentBodies()).toEqual(['first', 'first', 'first', 'second']);
  expect(useOutbox.getState()).toEqual([]);
});

test('a refused message is reported, and kept aside until the customer sends it again', () => {
  refuse('thread_closed');
  acknowledge();
  jest.runOnlyPendingTimers();
  const unsent = useOutbox.getState();
  expect(unsent).toMatchObject([{ body: 'first', refusal: 'No.' }]);
  expect(onRefused.mock.calls).toEqual([unsent]);

  sendAgain(unsent[0]);
  expect(sentBodies()).toEqual(['first', 'second', 'first']);
});

test('signing out drops the queue', () => {
  endSession();
  beginSession('ben', 'other');
  mockListeners.get('ready')();
  jest.runOnlyPendingTimers();
  expect(sentBodies()).toEqual(['first']);
});
