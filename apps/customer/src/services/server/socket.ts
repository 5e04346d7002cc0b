import { SOCKET_PATH, type ClientEvent, type ServerEvent } from '@hantar/core';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { tokenRefused } from './api.ts';
import { isOnline, onOnlineChange } from './connection.ts';
import { serverAddress } from './server-address';
import { useSession } from '../session/session.ts';
import { SocketLink } from './socket-link.ts';

type EventType = ServerEvent['type'];
export type EventOf<T extends EventType> = Extract<ServerEvent, { type: T }>;

const PING_MS = 10_000;
/** With the wait for its answer and one probe of the server, silence shows within 14 seconds. */
const CLOSE_WATCH_PING_MS = 4000;

const listeners = new Set<(event: ServerEvent) => void>();
let link: SocketLink | undefined;
let closeWatchers = 0;

function isOfType<T extends EventType>(event: ServerEvent, type: T): event is EventOf<T> {
  return event.type === type;
}

/** Listens until the returned function is called. `ready` comes on every connection. */
export function onEvent<T extends EventType>(
  type: T,
  handle: (event: EventOf<T>) => void,
): () => void {
  const listener = (event: ServerEvent): void => {
    if (isOfType(event, type)) handle(event);
  };
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useSocketEvent<T extends EventType>(
  type: T,
  handle: (event: EventOf<T>) => void,
): void {
  const handleLatest = useEffectEvent(handle);
  useEffect(() => onEvent(type, (event) => handleLatest(event)), [type]);
}

/** False when there is no ready socket. Nothing is queued: send again on `ready`. */
export function send(event: ClientEvent): boolean {
  return link?.send(event) ?? false;
}

function pingInterval(): number {
  return closeWatchers > 0 ? CLOSE_WATCH_PING_MS : PING_MS;
}

function countCloseWatchers(change: number): void {
  closeWatchers += change;
  link?.pingEvery(pingInterval());
}

/** For a screen on which a dead connection would pass for nothing happening. */
export function useCloseWatch(): void {
  useEffect(() => {
    countCloseWatchers(1);
    return () => countCloseWatchers(-1);
  }, []);
}

function disconnect(): void {
  link?.close();
  link = undefined;
}

/** Holds a socket open for as long as someone is signed in and the app is online. */
export function keepSocketOpen(onLost: () => void): () => void {
  function reconnect(): void {
    disconnect();
    const { token } = useSession.getState();
    if (!token || !isOnline()) return;
    link = new SocketLink({
      url: serverAddress().replace(/^http/, 'ws') + SOCKET_PATH,
      token,
      pingEveryMs: pingInterval(),
      onEvent: (event) => listeners.forEach((listener) => listener(event)),
      onLost,
      onTokenRefused: () => void tokenRefused(token),
    });
  }

  const stopFollowingToken = useSession.subscribe(({ token }, previous) => {
    if (token !== previous.token) reconnect();
  });
  const stopFollowingNetwork = onOnlineChange(reconnect);
  // iOS suspends a socket in the background, and may report its death much later.
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') reconnect();
  });

  return () => {
    stopFollowingToken();
    stopFollowingNetwork();
    foreground.remove();
    disconnect();
  };
}
