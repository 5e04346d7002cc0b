import { isRefusal } from '@hantar/core';

/** The field that a refusal is about, if the form has it. */
export function refusedField<Field extends string>(
  error: unknown,
  fields: readonly Field[],
): Field | undefined {
  return fields.find((field) => isRefusal(error) && error.field === field);
}
