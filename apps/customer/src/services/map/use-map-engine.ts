import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';
import type { MapEngine } from './engine.ts';
import { googleEngine } from './google/engine.tsx';
import { sketchEngine } from './sketch/engine.tsx';

/** Google's map crashes the app when it mounts without a key, so the choice comes first. */
export function useMapEngine(): MapEngine {
  const hasKey = Constants.expoConfig?.extra?.googleMaps?.[Platform.OS] === true;
  // Expo Go is built without this app's key.
  const inExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
  return hasKey && !inExpoGo ? googleEngine : sketchEngine;
}
