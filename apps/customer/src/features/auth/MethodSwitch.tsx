import type { ReactElement } from 'react';
import { Segments } from '../../ui/index.ts';
import type { Method } from './visitor.ts';

const OPTIONS = [
  { value: 'email', label: 'Email' },
  { value: 'phone', label: 'Phone' },
] as const;

interface MethodSwitchProps {
  value: Method;
  onChange: (method: Method) => void;
}

export function MethodSwitch(props: MethodSwitchProps): ReactElement {
  return (
    <Segments tabs label="Use an email address or a phone number" options={OPTIONS} {...props} />
  );
}
