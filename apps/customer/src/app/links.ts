import { PAYMENT_RETURN_LINK } from '@hantar/core';
import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { continueAfterSignIn } from '../services/session/after-sign-in.ts';
import type { ChangeSteps, Routes, TabRoutes } from './routes.ts';
import { screenNames, screens } from './screens.ts';

const LINK_HOST = process.env.EXPO_PUBLIC_LINK_HOST;

const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Home: '',
  Orders: 'orders',
  Rewards: 'rewards',
  Profile: 'profile',
};

const CHANGE_PATHS: Record<keyof ChangeSteps, string> = {
  Stops: '',
  StopDetails: 'stops/:stopId',
  Vehicle: 'vehicle',
  Review: 'review',
};

const PATHS = {
  ...Object.fromEntries(screenNames.map((name) => [name, screens[name].path])),
  Tabs: { screens: TAB_PATHS },
  ChangeOrder: { path: screens.ChangeOrder.path, screens: CHANGE_PATHS },
};

/** The first screen lies under every linked one, so that Back has somewhere to go. */
function configFor(signedIn: boolean): { initialRouteName: keyof Routes; screens: typeof PATHS } {
  return { initialRouteName: signedIn ? 'Tabs' : 'Welcome', screens: PATHS };
}

/**
 * The stack that a path opens. A path that is unknown, or meant for visitors only, leads to the
 * first screen. One that needs an account leads to Sign in, and is opened afterwards.
 */
export function stackFor(path: string, signedIn: boolean): PartialState<NavigationState> {
  const config = configFor(signedIn);
  const start = { routes: [{ name: config.initialRouteName }] };
  const linked = getStateFromPath<Routes>(path, config);
  const target = linked?.routes.at(-1);
  const name = screenNames.find((candidate) => candidate === target?.name);
  if (!linked || !name) return start;

  const { audience } = screens[name];
  if (audience === 'signedOut' && signedIn) return start;
  if (audience !== 'signedIn' || signedIn) return linked;
  if (target?.state?.routes[0]?.name === 'Home') return start;
  continueAfterSignIn(path);
  return signInStack();
}

export function signInStack(): PartialState<NavigationState> {
  return { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };
}

export function linkingFor(signedIn: boolean): LinkingOptions<Routes> {
  return {
    prefixes: [createURL('/'), ...(LINK_HOST ? [`https://${LINK_HOST}`] : [])],
    // It only closes the processor's page, over a screen that is waiting for that.
    filter: (url) => !url.startsWith(PAYMENT_RETURN_LINK),
    config: configFor(signedIn),
    getStateFromPath: (path) => stackFor(path, signedIn),
  };
}
