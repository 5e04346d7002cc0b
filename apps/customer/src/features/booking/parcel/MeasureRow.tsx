import type { Reading } from '@hantar/core';
import { useId, useState, type ReactElement, type ReactNode } from 'react';
import type { KeyboardTypeOptions } from 'react-native';
import { Row, Stack, Text } from '../../../ui/index.ts';
import { MeasureTile } from './MeasureTile.tsx';

export interface Measure {
  label: string;
  placeholder: string;
  keyboardType: KeyboardTypeOptions;
  /** Its share of the row. */
  flex: number;
  text: string;
  onChangeText: (text: string) => void;
  /** The text in the usual unit, as in "0.8 kg", or why it cannot be read. */
  reading: Reading<string>;
}

/** Whether the reading says anything that the text does not: "800g" is 0.8 kg, but "12kg" is plain. */
function isConverted({ text, reading }: Measure): boolean {
  const numbersIn = (words: string): string => String(words.match(/[\d.,]+/g)?.map(parseFloat));
  return reading.value !== undefined && numbersIn(text) !== numbersIn(reading.value);
}

/** Fields side by side, over their messages. Half-typed text is not yet called a mistake. */
export function MeasureRow({
  measures,
  children,
}: {
  measures: Measure[];
  children?: ReactNode;
}): ReactElement {
  const id = useId();
  const [typingIn, setTypingIn] = useState<string>();
  const fields = measures.map((measure, index) => ({
    ...measure,
    messageId: `${id}-${index}`,
    invalid: Boolean(measure.reading.problem) && typingIn !== measure.label,
    message: isConverted(measure) ? `Read as ${measure.reading.value}.` : measure.reading.problem,
  }));

  return (
    <Stack gap="xs">
      <Row stacks gap="sm" align="stretch">
        {fields.map(({ text, reading: _, messageId, message, ...field }) => (
          <MeasureTile
            {...field}
            key={field.label}
            value={text}
            focused={typingIn === field.label}
            aria-describedby={message && messageId}
            accessibilityHint={message}
            onFocus={() => setTypingIn(field.label)}
            onBlur={() => setTypingIn((label) => (label === field.label ? undefined : label))}
          />
        ))}
        {children}
      </Row>
      {fields.map(({ messageId, message, invalid }) =>
        message ? (
          <Text
            key={messageId}
            id={messageId}
            variant="caption"
            {...(invalid && { tone: 'red', role: 'alert' })}
          >
            {message}
          </Text>
        ) : null,
      )}
    </Stack>
  );
}

export function worded<Value>(
  { value, problem }: Reading<Value>,
  format: (value: Value) => string,
): Reading<string> {
  return value === undefined ? { problem } : { value: format(value) };
}
