import type { ReactElement } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- A browser stacks them safely.
import { Modal } from 'react-native';
import type { LayerProps } from './layer-props.ts';

export { Fragment as LayerHost } from 'react';

export function Layer({ label, onBack, children }: LayerProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onBack}>
      {children}
    </Modal>
  );
}
