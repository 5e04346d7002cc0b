import { useEffect, type ReactElement } from 'react';
import { useIsOffered } from '../../services/data/meta.ts';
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

/** Where no texts are sent, there is only email and nothing to choose. */
export function MethodSwitch(props: MethodSwitchProps): ReactElement | null {
  const { value, onChange } = props;
  const hasSms = useIsOffered('sms');
  useEffect(() => {
    if (!hasSms && value === 'phone') onChange('email');
  }, [hasSms, value, onChange]);

  if (!hasSms) return null;
  return (
    <Segments tabs label="Use an email address or a phone number" options={OPTIONS} {...props} />
  );
}
