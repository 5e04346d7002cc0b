import type { ReactElement } from 'react';
import { OnDarkContext } from '../theme/index.ts';
import { Layer } from './Layer';
import type { LayerProps } from './layer-props.ts';
import { ToastHost } from './ToastHost.tsx';

/** The one way to put something over the screens. It is open for as long as it is mounted. */
export function Cover({ children, ...layer }: LayerProps): ReactElement {
  return (
    <Layer {...layer}>
      <OnDarkContext value={false}>
        {children}
        <ToastHost />
      </OnDarkContext>
    </Layer>
  );
}
