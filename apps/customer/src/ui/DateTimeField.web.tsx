import { inSingapore } from '@hantar/core';
import { useId, useState, type CSSProperties, type ReactElement } from 'react';
import { space, useTheme } from '../theme/index.ts';
import type { DateTimeFieldProps } from './date-time-field-props.ts';
import { FieldFrame } from './FieldFrame.tsx';

// The input has no time zone of its own: it holds a wall-clock time.
function toWallClock(time: number): string {
  return inSingapore(time).format('YYYY-MM-DDTHH:mm');
}

function fromWallClock(wallClock: string): number | null {
  const time = Date.parse(`${wallClock}+08:00`);
  return Number.isNaN(time) ? null : time;
}

export function DateTimeField({
  value,
  onChange,
  min,
  max,
  ...text
}: DateTimeFieldProps): ReactElement {
  const { colors, dark } = useTheme();
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...text} messageId={messageId} focused={focused}>
      <input
        type="datetime-local"
        aria-label={text.label}
        aria-invalid={Boolean(text.error)}
        aria-describedby={text.error || text.hint ? messageId : undefined}
        value={value === null ? '' : toWallClock(value)}
        min={toWallClock(min)}
        max={toWallClock(max)}
        onChange={(event) => onChange(fromWallClock(event.target.value))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...inputStyle, color: colors.text, colorScheme: dark ? 'dark' : 'light' }}
      />
    </FieldFrame>
  );
}

const inputStyle: CSSProperties = {
  fontSize: '1rem',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  flex: 1,
  minWidth: 0,
  padding: space.md,
  border: 0,
  outline: 0,
  background: 'none',
};
