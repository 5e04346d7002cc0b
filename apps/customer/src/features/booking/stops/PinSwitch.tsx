import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useMeta } from '../../../services/data/meta.ts';
import { SwitchRow } from '../../../ui/index.ts';

interface PinSwitchProps {
  needsPin: boolean | undefined;
  onChange: (needsPin: true | undefined) => void;
}

/** Where drivers do not ask for PINs, it shows only to let an earlier choice be switched off. */
export function PinSwitch({ needsPin = false, onChange }: PinSwitchProps): ReactElement | null {
  const isOffered = useMeta().data?.features.pins;
  if (!isOffered && !needsPin) return null;
  return (
    <SwitchRow
      icon={KeyRound}
      title="Ask for a PIN"
      caption="The driver hands over only for four digits, which the recipient’s link shows."
      value={needsPin}
      onChange={(isOn) => onChange(isOn || undefined)}
    />
  );
}
