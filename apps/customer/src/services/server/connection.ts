import { addNetworkStateListener } from 'expo-network';
import { create } from 'zustand';

const PROBE_INTERVAL_MS = 3000;

interface Connection {
  /**
   * Assumed until the device reports a change. A browser on a machine with no network calls itself
   * offline although it reaches a local server, and a real outage fails the first request anyway.
   */
  hasNetwork: boolean;
  /** Whether the latest request got an answer. */
  serverAnswers: boolean;
}

const useConnection = create<Connection>(() => ({ hasNetwork: true, serverAnswers: true }));

function onlineIn({ hasNetwork, serverAnswers }: Connection): boolean {
  return hasNetwork && serverAnswers;
}

export function useOnline(): boolean {
  return useConnection(onlineIn);
}

export function isOnline(): boolean {
  return onlineIn(useConnection.getState());
}

export function hasNetwork(): boolean {
  return useConnection.getState().hasNetwork;
}

export function onOnlineChange(listener: (online: boolean) => void): () => void {
  return useConnection.subscribe((connection, previous) => {
    if (onlineIn(connection) !== onlineIn(previous)) listener(onlineIn(connection));
  });
}

export function noteServerAnswers(serverAnswers: boolean): void {
  useConnection.setState({ serverAnswers });
}

/** Follows the device's network, and calls `probe` for as long as the server does not answer. */
export function watchConnection(probe: () => void): () => void {
  const network = addNetworkStateListener(({ isConnected }) => {
    // A new network deserves a fresh try, whatever happened on the last one.
    useConnection.setState({ hasNetwork: isConnected !== false, serverAnswers: true });
  });
  const timer = setInterval(() => {
    if (hasNetwork() && !isOnline()) probe();
  }, PROBE_INTERVAL_MS);
  return () => {
    network.remove();
    clearInterval(timer);
  };
}
