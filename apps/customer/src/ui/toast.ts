import { create } from 'zustand';
import type { Action } from './action.ts';

export interface Toast {
  message: string;
  action?: Action;
}

interface ToastState {
  toast: Toast | null;
  /** Mounted hosts, oldest first. The newest shows the toast, so that a modal never covers it. */
  hosts: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hosts: [] }));

/** Shows a short message for a few seconds, in place of any that is showing. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that removes the host again. */
export function addToastHost(id: string): () => void {
  useToastStore.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
  return () =>
    useToastStore.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
}

/** Whether a sheet, a dialog or a picker is over the screen. Each brings a host, on top of the app's own. */
export function useIsOverlayOpen(): boolean {
  return useToastStore(({ hosts }) => hosts.length > 1);
}
