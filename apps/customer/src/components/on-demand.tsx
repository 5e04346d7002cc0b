import { useEffect, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

export interface StandbyProps {
  hasFailed: boolean;
}

export interface Part<Module> {
  /** Fetches the module once, and resolves whether or not it came. */
  load(): Promise<void>;
  /** Stands for one of the module's components, and loads the module when first shown. */
  component<Name extends keyof Module>(name: Name): Module[Name];
}

/**
 * Components that a browser downloads apart from its first load. `Standby` shows meanwhile.
 * React's `lazy` would suspend even for code that has arrived, and then hold its fallback 300 ms.
 */
export function onDemand<Module extends object>(
  importModule: () => Promise<Module>,
  Standby: ComponentType<StandbyProps> = () => null,
): Part<Module> {
  const useLoaded = create<{ module?: Module; hasFailed: boolean }>(() => ({ hasFailed: false }));
  let loading: Promise<void> | undefined;

  function load(): Promise<void> {
    return (loading ??= importModule().then(
      (module) => useLoaded.setState({ module }),
      (error: unknown) => {
        console.warn('A part of the app did not load.', error);
        useLoaded.setState({ hasFailed: true });
      },
    ));
  }

  function component<Name extends keyof Module>(name: Name): Module[Name] {
    function OnDemand(props: object): ReactElement {
      const { module, hasFailed } = useLoaded();
      useEffect(() => void load(), []);
      const Loaded = module?.[name] as ComponentType | undefined;
      return Loaded ? <Loaded {...props} /> : <Standby {...props} hasFailed={hasFailed} />;
    }
    return OnDemand as Module[Name];
  }

  // A phone has all of the app's code already.
  if (Platform.OS !== 'web') void load();
  return { load, component };
}
