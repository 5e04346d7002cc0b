import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { makeStyles, radius, sizes, typography, useFontScale } from '../theme/index.ts';
import { BareInput } from './BareInput.tsx';
import { haptic } from './haptics';
import { RoundButton } from './RoundButton.tsx';
import { Row } from './Row.tsx';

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
  const width = sizes.target * Math.max(1, useFontScale());
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  // The field may be empty on the way to another number, which the value cannot be.
  const [isEmptied, setEmptied] = useState(false);

  function type(text: string): void {
    const typed = Number(text.replace(/\D/g, ''));
    setEmptied(typed === 0);
    if (typed > 0) onChange(Math.max(min, Math.min(typed, max)));
  }

  function step(by: number): void {
    haptic('selection');
    setEmptied(false);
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
      <Row style={[{ width }, focused && styles.focused]}>
        <BareInput
          selectTextOnFocus
          aria-label={`Number of ${subject}`}
          inputMode="numeric"
          value={isEmptied ? '' : String(value)}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setEmptied(false);
          }}
          style={styles.value}
        />
      </Row>
      <RoundButton
        icon={Plus}
        label={`Increase ${subject}`}
        disabled={value >= max}
        onPress={() => step(1)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  focused: { borderRadius: radius.thumbnail, boxShadow: `inset 0 0 0 2px ${colors.text}` },
  value: {
    minHeight: sizes.target,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: 'center',
    fontSize: typography.price.fontSize,
    fontWeight: typography.price.fontWeight,
  },
}));
