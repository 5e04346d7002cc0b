/**
 * Phones draw sheets and dialogs in the app's own window, and never in a Modal. iOS refuses to
 * present one while anything else is presented, and can freeze when two are dismissed together.
 * Android gives each a window of its own, and reports the keyboard only from the app's.
 */
import { FiberProvider, useContextBridge } from 'its-fine';
import {
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import type { LayerProps } from './layer-props.ts';

/** Lowest first. */
const useLayers = create<ReadonlyMap<string, LayerProps>>(() => new Map());

/** Shows its children over the whole app, with the contexts of the place where it is written. */
export function Layer({ children, ...layer }: LayerProps): null {
  const id = useId();
  const Contexts = useContextBridge();

  useLayoutEffect(() => {
    const shown = { ...layer, children: <Contexts>{children}</Contexts> };
    useLayers.setState((layers) => new Map(layers).set(id, shown), true);
  });

  useLayoutEffect(() => {
    // Typing must not carry on into a field that is now covered.
    Keyboard.dismiss();
    return () =>
      useLayers.setState((layers) => new Map([...layers].filter(([key]) => key !== id)), true);
  }, [id]);

  return null;
}

/** Mount it once, around the app's screens. */
export function LayerHost({ children }: { children: ReactNode }): ReactElement {
  const layers = [...useLayers()];
  return (
    <FiberProvider>
      {/* Flattening this view while it is not hidden would move every screen to a new parent. */}
      <View collapsable={false} aria-hidden={layers.length > 0} style={styles.screens}>
        {children}
      </View>
      {layers.map(([id, layer], index) => (
        <Shown key={id} {...layer} isCovered={index < layers.length - 1} />
      ))}
    </FiberProvider>
  );
}

function Shown({ onBack, isCovered, children }: LayerProps & { isCovered: boolean }): ReactElement {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    // Android asks the newest listener first, and that is the top layer's.
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, []);

  return (
    <View
      collapsable={false}
      accessibilityViewIsModal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={onBack}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
