import { formatKm, type PlannedRoute } from '@hantar/core';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../../ui/index.ts';
import { useDraft } from '../draft/store.ts';

interface OptimiseSwitchProps {
  on: boolean;
  route: PlannedRoute | undefined;
}

function captionOf({ on, route }: OptimiseSwitchProps): string {
  if (!on || !route) return 'Puts the drop-offs in the shortest order';
  const savedKm = route.enteredKm - route.distanceKm;
  return savedKm > 0
    ? `${formatKm(savedKm)} shorter than your order`
    : 'Your order is already the shortest';
}

export function OptimiseSwitch(props: OptimiseSwitchProps): ReactElement {
  return (
    <SwitchRow
      icon={Route}
      title="Optimise route"
      caption={captionOf(props)}
      value={props.on}
      onChange={(optimise) => useDraft.setState({ optimise })}
    />
  );
}
