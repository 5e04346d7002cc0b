// Gestures need no root in a browser, and importing one would put Reanimated in the first load.
export { Fragment as GestureRoot } from 'react';
