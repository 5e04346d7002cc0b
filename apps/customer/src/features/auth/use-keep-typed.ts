import { useEffect } from 'react';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import { typedSchema, useTyped } from './visitor.ts';

/** Copies a form's entries to `useTyped` as they change. */
export function useKeepTyped<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
): void {
  const values = useWatch({ control });
  useEffect(() => {
    useTyped.setState((typed) => typedSchema.parse({ ...typed, ...values }));
  }, [values]);
}
