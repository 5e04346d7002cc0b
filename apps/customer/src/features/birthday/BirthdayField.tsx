import {
  BIRTHDAY_POINTS,
  birthdayField,
  formatPlainDate,
  futureBirthdayProblem,
  singaporeDate,
} from '@hantar/core';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { serverNow } from '../../services/server/clock.ts';
import { FormField } from '../../ui/index.ts';

interface BirthdayFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label?: string;
  onSubmitEditing?: () => void;
}

function hintFor(text: unknown): string {
  const birthday = birthdayField.safeParse(text).data;
  if (!birthday) return `Day first. It earns ${BIRTHDAY_POINTS} points each year.`;
  return (
    futureBirthdayProblem(birthday, singaporeDate(serverNow())) ??
    `That is ${formatPlainDate(birthday)}.`
  );
}

/**
 * Takes a birthday in any spelling, and reads it back in words. A birthday is set once, so the form
 * has those words confirmed before it saves one.
 */
export function BirthdayField<Values extends FieldValues, Output>({
  label = 'Birthday (optional)',
  ...field
}: BirthdayFieldProps<Values, Output>): ReactElement {
  const text: unknown = useWatch({ control: field.control, name: field.name });
  return (
    <FormField
      {...field}
      label={label}
      hint={hintFor(text)}
      placeholder="DD/MM/YYYY"
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
    />
  );
}
