import { atTimeOfDay, DAY, formatWeekday, timeOfDay } from '@hantar/core';
import { useId, useState, type CSSProperties, type ReactElement } from 'react';
import { sizes, space, useTheme } from '../theme/index.ts';
import type { DateTimeFieldProps } from './date-time-field-props.ts';
import { FieldFrame } from './FieldFrame.tsx';

const midnightOf = (time: number): number => atTimeOfDay(time, '00:00');

function daysBetween(first: number, last: number): number[] {
  const length = (midnightOf(last) - midnightOf(first)) / DAY + 1;
  return Array.from({ length }, (_, index) => midnightOf(first) + index * DAY);
}

/** The days are a list in words, since a browser's own date field may put the month first. */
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
  // While the time is half typed there is no value, and the day must not be forgotten.
  const [lastDay, setLastDay] = useState(midnightOf(min));
  const day = value === null ? lastDay : midnightOf(value);
  const time = value === null ? '' : timeOfDay(value);

  function choose(nextDay: number, nextTime: string): void {
    setLastDay(nextDay);
    onChange(nextTime ? atTimeOfDay(nextDay, nextTime) : null);
  }

  const part = {
    'aria-invalid': Boolean(text.error),
    'aria-describedby': text.error || text.hint ? messageId : undefined,
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
    style: {
      ...inputStyle,
      color: colors.text,
      background: colors.page,
      colorScheme: dark ? 'dark' : 'light',
    },
  };
  return (
    <FieldFrame {...text} messageId={messageId} focused={focused}>
      <select
        {...part}
        aria-label="Date"
        value={day}
        onChange={(event) => choose(Number(event.target.value), time)}
      >
        {daysBetween(Math.min(min, day), Math.max(max, day)).map((option) => (
          <option key={option} value={option}>
            {formatWeekday(option)}
          </option>
        ))}
      </select>
      <input
        {...part}
        type="time"
        aria-label={text.label}
        value={time}
        onChange={(event) => choose(day, event.target.value)}
      />
    </FieldFrame>
  );
}

const inputStyle: CSSProperties = {
  fontSize: '1rem',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  flex: 1,
  minWidth: 0,
  minHeight: sizes.target,
  margin: `0 ${space.md}px`,
  padding: 0,
  border: 0,
  outline: 0,
};
