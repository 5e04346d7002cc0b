import { lazy, Suspense, type ReactElement } from 'react';
import { Foil, type FoilProps } from './Foil.tsx';

/** What shows until the gesture libraries arrive, or if they never do. The Reveal button needs neither. */
function StillFoil({ isCleared }: FoilProps): ReactElement | null {
  return isCleared ? null : <Foil />;
}

const LoadedFoil = lazy(() =>
  import('./GestureFoil.tsx').then(
    ({ GestureFoil }) => ({ default: GestureFoil }),
    () => ({ default: StillFoil }),
  ),
);

export function ScratchFoil(props: FoilProps): ReactElement {
  return (
    <Suspense fallback={<StillFoil {...props} />}>
      <LoadedFoil {...props} />
    </Suspense>
  );
}
