import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/index.ts';
import { haptic } from './haptics';
import { RoundButton } from './RoundButton.tsx';
import { Row } from './Row.tsx';
import { Text } from './Text.tsx';

interface StepperProps {
  /** What is counted. It names the buttons, as in "Increase drop-offs", and is not shown. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const subject = label.toLowerCase();

  function step(by: number): void {
    haptic('selection');
    onChange(value + by);
  }

  return (
    <Row role="group" aria-label={label} gap="xs">
      <RoundButton
        icon={Minus}
        label={`Decrease ${subject}`}
        disabled={value <= min}
        onPress={() => step(-1)}
      />
      <Text variant="price" align="center" tabular aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <RoundButton
        icon={Plus}
        label={`Increase ${subject}`}
        disabled={value >= max}
        onPress={() => step(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: space.xxxl } });
