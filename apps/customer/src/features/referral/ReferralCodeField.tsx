import { formatCode, isRefusal, parseReferralCode, REFERRAL_WORTH } from '@hantar/core';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field } from '../../ui/index.ts';
import { keepPendingCode, usePendingCode } from './pending-code.ts';
import { useCodeTrial, useInvitation } from './use-invitation.ts';

interface ReferralCodeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label?: string;
  onSubmitEditing?: () => void;
}

const MISSHAPEN = 'A code has 8 letters and digits, such as R4TK 9WPD. Check it, or leave it out.';

/**
 * Takes a code or a pasted invitation, and says whose it is. It fills itself in from the code that
 * the device kept, and keeps what is typed.
 */
export function ReferralCodeField<Values extends FieldValues, Output>({
  control,
  name,
  label = 'Referral code (optional)',
  onSubmitEditing,
}: ReferralCodeFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { text } = usePendingCode();
  const invitation = useInvitation(text);
  const obstacle = useCodeTrial(text).data?.obstacle;

  const tellForm = useEffectEvent(() => {
    if (text !== (value ?? '')) onChange(text);
  });
  useEffect(() => tellForm(), [text]);

  function type(typed: string): void {
    const code = parseReferralCode(typed);
    keepPendingCode(code ? formatCode(code) : typed);
  }

  const isMisshapen = fieldState.isTouched && text.trim() !== '' && !parseReferralCode(text);
  const refusal = isRefusal(invitation.error, 'unknown_code') ? invitation.error : obstacle;
  const reward = `${REFERRAL_WORTH} after your first delivery`;
  return (
    <Field
      ref={ref}
      label={label}
      value={text}
      onChangeText={type}
      onBlur={onBlur}
      onSubmitEditing={onSubmitEditing}
      error={fieldState.error?.message ?? (isMisshapen ? MISSHAPEN : refusal?.message)}
      hint={
        invitation.data
          ? `Invited by ${invitation.data.inviterName}. You each get ${reward}.`
          : `A friend’s code or link gets you ${reward}.`
      }
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
