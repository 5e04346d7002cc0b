// Takes the place of Modal. The app presents none, but a library that it uses might.

import { useLayoutEffect } from 'react';

let isPresenting = false;

export default function Modal({ visible = true, children }) {
  useLayoutEffect(() => {
    if (!visible) return undefined;
    if (isPresenting) throw new Error('iOS presents one Modal at a time.');
    isPresenting = true;
    return () => void (isPresenting = false);
  }, [visible]);
  return visible ? children : null;
}
