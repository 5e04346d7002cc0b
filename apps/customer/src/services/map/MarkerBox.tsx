import type { Pixel } from '@hantar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MarkerProps } from './engine.ts';

/** A marker's content, named, turned and centred on a position within its parent. */
export function MarkerBox({
  x,
  y,
  width,
  height,
  label,
  ...props
}: MarkerProps & Pixel): ReactElement {
  return (
    <View
      accessible={label !== undefined}
      role={label === undefined ? undefined : 'img'}
      aria-label={label}
      aria-hidden={label === undefined}
      testID={props.testID}
      style={{
        position: 'absolute',
        left: x - width / 2,
        top: y - height / 2,
        width,
        height,
        zIndex: props.layer,
        pointerEvents: 'none',
      }}
    >
      <View style={{ flex: 1, transform: [{ rotate: `${props.rotation ?? 0}deg` }] }}>
        {props.children}
      </View>
    </View>
  );
}
