import type { ReactElement, ReactNode } from 'react';
import { Row } from './Row.tsx';
import { Stack } from './Stack.tsx';

interface ChoiceGroupProps {
  /** The group's spoken name. */
  label: string;
  /** Lays the choices side by side, wrapping. */
  horizontal?: boolean;
  children: ReactNode;
}

export function ChoiceGroup({ label, horizontal, children }: ChoiceGroupProps): ReactElement {
  const group = { role: 'radiogroup', 'aria-label': label, gap: 'sm', children } as const;
  return horizontal ? <Row {...group} wrap /> : <Stack {...group} />;
}
