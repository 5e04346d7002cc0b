import { SOCKET_SIGNED_OUT } from '@hantar/core';
import { ANSWER_MS, OPENING_MS, SocketLink } from './socket-link.ts';

const HEARTBEAT_MS = 60_000;
let sockets;
let heard;
let link;

class ScriptedSocket {
  sent = [];
  closed = false;
  constructor() {
    sockets.push(this);
  }
  send(text) {
    this.sent.push(JSON.parse(text));
  }
  close() {
    this.closed = true;
  }
  say(event) {
    this.onmessage({ data: JSON.stringify(event) });
  }
  accept() {
    this.onopen();
    this.say({ type: 'ready', now: 1 });
  }
}

function delayAfterLoss() {
  const before = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - before;
}

beforeEach(() => {
  jest.useFakeTimers();
  global.WebSocket = ScriptedSocket;
  sockets = [];
  heard = { onEvent: jest.fn(), onLost: jest.fn(), onTokenRefused: jest.fn() };
  link = new SocketLink({
    url: 'ws://127.0.0.1/socket',
    token: 'secret',
    pingEveryMs: HEARTBEAT_MS,
    ...heard,
  });
});

afterEach(() => {
  link.close();
  jest.restoreAllMocks();
});

test('the token goes first, and nothing else until the server is ready', () => {
  sockets[0].onopen();
  expect(link.send({ type: 'ping' })).toBe(false);
  sockets[0].say({ type: 'ready', now: 1 });
  expect(link.send({ type: 'ping' })).toBe(true);
  expect(sockets[0].sent).toEqual([{ type: 'auth', token: 'secret' }, { type: 'ping' }]);
});

test('a socket that answers its pings is kept', () => {
  sockets[0].accept();
  for (let beat = 0; beat < 5; beat++) {
    jest.advanceTimersByTime(HEARTBEAT_MS);
    sockets[0].say({ type: 'pong', now: 2 });
  }
  expect(sockets).toHaveLength(1);
  expect(sockets[0].sent.filter(({ type }) => type === 'ping')).toHaveLength(5);
});

test('a silent socket is replaced, and what it says later is ignored', () => {
  sockets[0].accept();
  jest.advanceTimersByTime(HEARTBEAT_MS + ANSWER_MS + 500);
  expect(sockets.map(({ closed }) => closed)).toEqual([true, false]);

  sockets[0].say({ type: 'pong', now: 2 });
  sockets[0].onclose({ code: SOCKET_SIGNED_OUT });
  expect(heard.onEvent).toHaveBeenCalledTimes(1);
  expect(heard.onLost).toHaveBeenCalledTimes(1);
  expect(heard.onTokenRefused).not.toHaveBeenCalled();
});

test('quicker pings find silence sooner, and do not put off the first one’s deadline', () => {
  sockets[0].accept();
  link.pingEvery(4000);
  jest.advanceTimersByTime(4000 + ANSWER_MS - 1);
  expect(heard.onLost).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(heard.onLost).toHaveBeenCalledTimes(1);
});

test('a socket that never opens is replaced', () => {
  jest.advanceTimersByTime(OPENING_MS + 500);
  expect(sockets.map(({ closed }) => closed)).toEqual([true, false]);
});

test('retries back off to a limit, with jitter, and start afresh after a success', () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0);
  expect(Array.from({ length: 7 }, delayAfterLoss)).toEqual([
    250, 500, 1000, 2000, 4000, 7500, 7500,
  ]);
  sockets.at(-1).accept();
  random.mockReturnValue(0.5);
  expect(delayAfterLoss()).toBe(375);
});

test('a refused token ends the link', () => {
  sockets[0].onclose({ code: SOCKET_SIGNED_OUT });
  jest.advanceTimersByTime(10 * HEARTBEAT_MS);
  expect(heard.onTokenRefused).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('messages outside the contract are skipped', () => {
  sockets[0].onmessage({ data: '{' });
  sockets[0].say({ type: 'weather' });
  expect(heard.onEvent).not.toHaveBeenCalled();
});
